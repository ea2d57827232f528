import { View, type ViewProps } from 'react-native';
import { Tap, type TapProps } from './Button';
import { Text } from './Text';
import { type Color, layout, useColors } from './theme';

export function Card(props: ViewProps) {
  const { surface, line } = useColors();
  return (
    <View
      {...props}
      style={{
        backgroundColor: surface,
        borderColor: line,
        borderWidth: 1,
        borderRadius: 12,
        overflow: 'hidden',
      }}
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
        {
          borderTopWidth: 1,
          marginTop: -1,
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
}: TapProps & { title: string; subtitle: string; aside?: string; isCurrent?: boolean }) {
  return (
    <Tap {...props}>
      <Line fill={isCurrent ? 'tint' : undefined} style={[layout.row, { minHeight: 58 }]}>
        <View style={layout.fill}>
          <Text variant="strong">{title}</Text>
          <Text variant="small">{subtitle}</Text>
        </View>
        <Text variant="small">{aside}</Text>
      </Line>
    </Tap>
  );
}
