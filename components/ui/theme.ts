import { createContext, use } from 'react';
import { PixelRatio, Platform, StyleSheet, useWindowDimensions } from 'react-native';

const light = {
  ground: '#F4F3EF',
  surface: '#FFFFFF',
  well: '#E5E4DF',
  line: '#DEDDD8',
  border: '#858A90',
  ink: '#15181C',
  muted: '#555B63',
  accent: '#0B6B3A',
  tint: '#E0F0E6',
  answer: '#0B6B3A',
  cautionFill: '#8A4B00',
  failFill: '#A3231B',
  onAnswer: '#FFFFFF',
  warning: '#FFF1D6',
  danger: '#B3261E',
  earth: '#EFE6D8',
};
export const PALETTES = {
  light,
  dark: {
    ...light,
    ground: '#111316',
    surface: '#1C1F24',
    well: '#2C3037',
    line: '#33373E',
    border: '#7A8088',
    ink: '#F1F2F4',
    muted: '#AAB0B8',
    accent: '#62D394',
    tint: '#173626',
    warning: '#3D2E0E',
    danger: '#FF9A90',
    earth: '#322A1E',
  },
};
export type Color = keyof typeof light;

export const Palette = createContext(light);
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
