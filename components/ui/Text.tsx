import { memo } from 'react';
import { StyleSheet, Text as NativeText, type TextProps } from 'react-native';
import { type Color, font, useColors } from './theme';

const styles = StyleSheet.create({
  answer: { fontSize: font(32), fontWeight: '700' },
  title: { fontSize: font(19), fontWeight: '700' },
  strong: { fontSize: font(16), fontWeight: '600' },
  label: { fontSize: font(15), fontWeight: '600' },
  body: { fontSize: font(15) },
  small: { fontSize: font(13) },
});

export const Text = memo(function Text({
  variant = 'body',
  color,
  style,
  ...props
}: TextProps & { variant?: keyof typeof styles; color?: Color }) {
  const ink = useColors()[color ?? (variant === 'small' ? 'muted' : 'ink')];
  return <NativeText style={[styles[variant], { color: ink }, style]} {...props} />;
});
