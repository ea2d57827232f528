import { StyleSheet, View, type ViewProps } from 'react-native';
import { Tap, type TapProps } from './Button';
import { Text } from './Text';
import { type Color, layout, useColors } from './theme';

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: 12, overflow: 'hidden' },
  line: { borderTopWidth: 1, marginTop: -1 },
  listRow: { minHeight: 58 },
  aside: { maxWidth: '35%' },
});

export function Card({ style, ...props }: ViewProps) {
  const { surface, line } = useColors();
  return (
    <View
      {...props}
      style={[styles.card, { backgroundColor: surface, borderColor: line }, style]}
    />
  );
}

/** One ruled line of a card. */
export function Line({ fill, style, ...props }: ViewProps & { fill?: Color }) {
  const colors = useColors();
  return (
    <View
      {...props}
      style={[
        layout.cell,
        styles.line,
        {
          borderColor: colors.line,
          backgroundColor: fill && colors[fill],
        },
        style,
      ]}
    />
  );
}

export function ListRow({
  title,
  subtitle,
  aside,
  isCurrent,
  ...props
}: TapProps & { title: string; subtitle?: string; aside?: string; isCurrent?: boolean }) {
  return (
    <Tap aria-current={isCurrent || undefined} {...props}>
      <Line fill={isCurrent ? 'tint' : undefined} style={[layout.row, styles.listRow]}>
        <View style={layout.fill}>
          <Text variant="strong">{title}</Text>
          {!!subtitle && <Text variant="small">{subtitle}</Text>}
        </View>
        {!!aside && (
          <Text variant="small" style={styles.aside}>
            {aside}
          </Text>
        )}
      </Line>
    </Tap>
  );
}
