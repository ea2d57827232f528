import { isKcmil, type Metal, type WireSize } from '@/utils/code/wire';

export const METAL_SYMBOLS = { cu: 'Cu', al: 'Al' };
export const METAL_NAMES = { cu: 'copper', al: 'aluminum' };

export const times = (count: number) => (count > 1 ? `${count} × ` : '');

/** "6 AWG", "3/0 AWG", "500 kcmil". */
export const sizeName = (size: WireSize) => `${size} ${isKcmil(size) ? 'kcmil' : 'AWG'}`;

/** "6 AWG copper". */
export const wireName = (size: WireSize, metal: Metal) => `${sizeName(size)} ${METAL_NAMES[metal]}`;

/** "6 AWG Cu", or "3 × 500 kcmil Cu". */
export const shortWireName = (size: WireSize, metal: Metal, count = 1) =>
  `${times(count)}${sizeName(size)} ${METAL_SYMBOLS[metal]}`;

/** "6 AWG copper", or "3 × 500 kcmil copper". */
export const setsName = (size: WireSize, metal: Metal, sets: number) =>
  times(sets) + wireName(size, metal);
