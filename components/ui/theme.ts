import { createContext, use } from 'react';
import { PixelRatio, Platform, StyleSheet, useWindowDimensions } from 'react-native';
import { PALETTES } from './palettes';

export type { Color } from './palettes';

export const Palette = createContext(PALETTES.light);
export const useColors = () => use(Palette);
export const useIsWide = () => useWindowDimensions().width >= 768;

/** A font size. Phones scale points by the user's text size; a browser scales only rems. */
export const font = (points: number) =>
  Platform.OS === 'web' ? (`${points / 16}rem` as unknown as number) : points;

/** A width that must hold text, so it grows with it. */
export const textRoom = (points: number) => font(points * PixelRatio.getFontScale());

export const TARGET = 48;
export const layout = StyleSheet.create({
  fill: { flex: 1 },
  // As a flex box, a browser's scroller lays its whole content out again at every key.
  scroller: {
    flex: 1,
    ...Platform.select<object>({ web: { display: 'block', contain: 'strict' } }),
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  centered: { textAlign: 'center', maxWidth: '100%' },
  column: { width: '100%', maxWidth: 720 },
  stack: { gap: 12 },
  page: { padding: 16, paddingTop: 4, gap: 12 },
  cell: { paddingHorizontal: 14, paddingVertical: 8 },
  target: { minHeight: TARGET, minWidth: TARGET, alignItems: 'center', justifyContent: 'center' },
  control: {
    minHeight: TARGET,
    borderWidth: 1,
    borderRadius: 10,
    flexDirection: 'row',
    alignItems: 'center',
  },
});
