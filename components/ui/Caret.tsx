import { StyleSheet, View } from 'react-native';
import { type Color, useColors } from './theme';

const styles = StyleSheet.create({
  down: { borderWidth: 5, borderTopWidth: 6, borderBottomWidth: 0, borderColor: 'transparent' },
  up: { transform: [{ scaleY: -1 }] },
});

/** Drawn, because a glyph sends the text engine looking through every font for it. */
export function Caret({ color, isUp }: { color: Color; isUp?: boolean }) {
  const borderTopColor = useColors()[color];
  return <View style={[styles.down, isUp && styles.up, { borderTopColor }]} />;
}
