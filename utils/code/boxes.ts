import { certain, roundDown } from '@/utils/arithmetic';
import type { Nec } from './editions';
import type { WireSize } from './wire';

export const allowanceFor = (nec: Nec, size: WireSize) =>
  certain(nec.tables.boxFillAllowance.rows.find((row) => row.size === size));

export const wiresThatFit = (nec: Nec, volumeIn3: number, size: WireSize) =>
  roundDown(volumeIn3 / allowanceFor(nec, size).volumeIn3);

/** The one cell where the printed table disagrees with its own volume. */
export const MISPRINT = {
  box: 'round-4x1-1/4',
  size: '8',
  text: 'For 8 AWG in the 4 × 1-1/4 round box the book prints 5. Five need 15 in³ and the box has 12.5, so 4 is given.',
};
