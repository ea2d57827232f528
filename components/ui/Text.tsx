import { StyleSheet, Text as NativeText, type TextProps } from 'react-native';
import { type Color, useColors } from './theme';

const styles = StyleSheet.create({
  answer: { fontSize: 32, fontWeight: '700' },
  title: { fontSize: 19, fontWeight: '700' },
  strong: { fontSize: 16, fontWeight: '600' },
  label: { fontSize: 15, fontWeight: '600' },
  body: { fontSize: 15 },
  small: { fontSize: 13 },
});

export function Text({
  variant = 'body',
  color,
  style,
  ...props
}: TextProps & { variant?: keyof typeof styles; color?: Color }) {
  const ink = useColors()[color ?? (variant === 'small' ? 'muted' : 'ink')];
  return <NativeText style={[styles[variant], { color: ink }, style]} {...props} />;
}
