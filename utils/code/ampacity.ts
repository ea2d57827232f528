import { atMost, certain, exceeds } from '@/utils/arithmetic';
import type { Cited, Nec } from './editions';
import { ALL_SIZES, BUILDING_SIZES, type Metal, type WireSize } from './wire';

export type RatingC = 60 | 75 | 90;

// The ampacity table has a row for every listed size, in the same order.
const ROW_OF = new Map(ALL_SIZES.map((size, index) => [size, index]));

/** The table's cell. Every building size has one in each column. */
export const tableAmps = (nec: Nec, size: WireSize, metal: Metal, column: RatingC) =>
  certain(nec.tables.ampacity.rows[certain(ROW_OF.get(size))]?.[`${metal}${column}`]);

export const citedAmps = (nec: Nec, size: WireSize, metal: Metal, column: RatingC): Cited => ({
  value: tableAmps(nec, size, metal, column),
  citation: `${nec.tables.ampacity.citation}, ${column} °C`,
  row: {
    table: metal === 'cu' ? 'ampacityCu' : 'ampacityAl',
    index: BUILDING_SIZES[metal].indexOf(size),
  },
});

export const lowerRating = (a: RatingC, b: RatingC) => (b < a ? b : a);

/** The column that 110.14(C)(1) gives unmarked terminals on a circuit of these amps. */
export const assumedTerminationC = (amps: number): RatingC => (exceeds(amps, 100) ? 75 : 60);

export type Installation = {
  material: Metal;
  insulationC: RatingC;
  terminationC: RatingC;
  /** Heat factor × wire-count factor. */
  factor: number;
  sets: number;
};

/** What all the sets carry together: derated along the run, never derated at the terminals. */
export function ampacityOf(nec: Nec, size: WireSize, installed: Installation) {
  const { material, insulationC, terminationC, factor, sets } = installed;
  const adjustedAmps = sets * tableAmps(nec, size, material, insulationC) * factor;
  const terminationAmps =
    sets * tableAmps(nec, size, material, lowerRating(terminationC, insulationC));
  return { adjustedAmps, terminationAmps, ampacityAmps: Math.min(adjustedAmps, terminationAmps) };
}

/** The smallest single wire whose 75 °C ampacity covers these amps. */
export const smallestCarrying = (nec: Nec, metal: Metal, amps: number) =>
  BUILDING_SIZES[metal].find((size) => atMost(amps, tableAmps(nec, size, metal, 75)));
