import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { Text } from './Text';
import { type Color, layout, useColors } from './theme';

export type TapProps = Omit<PressableProps, 'style'> & { style?: StyleProp<ViewStyle> };

export function Tap({ style, ...props }: TapProps) {
  const { onPress, role = 'button' } = props;
  // The web build presses only buttons with Space.
  const keys = role !== 'button' && {
    onKeyDown(event: Parameters<NonNullable<typeof onPress>>[0] & { key: string }) {
      if (event.key !== ' ') return;
      event.preventDefault();
      onPress?.(event);
    },
  };
  return (
    <Pressable
      role={role}
      {...props}
      {...keys}
      style={({ pressed }) => [style, (pressed || props.disabled) && { opacity: 0.55 }]}
    />
  );
}

const LOOKS = {
  primary: { fill: 'ink', ink: 'surface' },
  outline: { fill: 'surface', ink: 'ink' },
  key: { fill: 'well', ink: 'ink' },
  link: { ink: 'accent' },
  danger: { fill: 'failFill', ink: 'onAnswer' },
  dangerLink: { ink: 'danger' },
} as const;

export function Button({
  label,
  look = 'outline',
  style,
  ...props
}: TapProps & { label: string; look?: keyof typeof LOOKS }) {
  const colors = useColors();
  const { fill, ink }: { fill?: Color; ink: Color } = LOOKS[look];
  const frame = fill && { backgroundColor: colors[fill], borderRadius: 10, paddingHorizontal: 8 };
  return (
    <Tap
      style={[
        layout.target,
        frame,
        look === 'outline' && { borderWidth: 1, borderColor: colors.border },
        style,
      ]}
      {...props}
    >
      <Text variant="strong" color={ink} style={layout.centered}>
        {label}
      </Text>
    </Tap>
  );
}
