import { StyleSheet, View, type ViewProps } from 'react-native';
import { Tap, type TapProps } from './Button';
import { Text } from './Text';
import { type Color, layout, textRoom, useColors } from './theme';

export const ROW_HEIGHT = 58;

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: 12, overflow: 'hidden' },
  line: { borderTopWidth: 1, marginTop: -1 },
  listRow: { minHeight: ROW_HEIGHT, flexWrap: 'wrap', alignContent: 'center', rowGap: 0 },
  names: { flexGrow: 1, flexShrink: 1, flexBasis: textRoom(128) },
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
          borderTopColor: colors.line,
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
  const { line, tint } = useColors();
  return (
    <Tap
      aria-current={isCurrent || undefined}
      {...props}
      style={[
        layout.cell,
        layout.row,
        styles.line,
        styles.listRow,
        { borderTopColor: line },
        isCurrent && { backgroundColor: tint },
      ]}
    >
      <View style={styles.names}>
        <Text variant="strong">{title}</Text>
        {!!subtitle && <Text variant="small">{subtitle}</Text>}
      </View>
      {!!aside && <Text variant="small">{aside}</Text>}
    </Tap>
  );
}
