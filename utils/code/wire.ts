import { atMost, certain } from '@/utils/arithmetic';
import properties from './tables/conductor-properties.json';

export type Metal = 'cu' | 'al';

/** "14", "1/0" or "250"; 250 and up are kcmil. */
export type WireSize = string;

/** Areas run to millions of circular mils, so their dust is coarser than other figures'. */
export const AREA_SLACK = 1e-6;

const AREAS = new Map(properties.rows.map((row) => [row.size, row.circularMils]));

/** Every listed size, smallest first. */
export const ALL_SIZES: readonly WireSize[] = [...AREAS.keys()];

/** Circular mils. Table 250.122 names 1200 kcmil, which has an area but is not a listed size. */
export const areaOf = (size: WireSize) => AREAS.get(size) ?? Number(size) * 1000;

export const isSmaller = (size: WireSize, than: WireSize) => areaOf(size) < areaOf(than);
export const smallerOf = (a: WireSize, b: WireSize) => (isSmaller(b, a) ? b : a);
export const largerOf = (a: WireSize, b: WireSize) => (isSmaller(a, b) ? b : a);
export const largestOf = (sizes: readonly WireSize[]) => sizes.reduce(largerOf);
export const isKcmil = (size: WireSize) => !isSmaller(size, '250');

export const sizesBetween = (smallest: WireSize, largest: WireSize = '2000') =>
  ALL_SIZES.filter((size) => !isSmaller(size, smallest) && !isSmaller(largest, size));

export const SMALLEST_PARALLEL = '1/0';
export const BUILDING_SIZES = { cu: sizesBetween('14'), al: sizesBetween('12') };
const PARALLEL_SIZES = sizesBetween(SMALLEST_PARALLEL);

/** The sizes that may be run in this many sets, smallest first. */
export const sizesFor = (metal: Metal, sets: number) =>
  sets > 1 ? PARALLEL_SIZES : BUILDING_SIZES[metal];

export const tooSmallToParallel = (size: WireSize, sets: number) =>
  sets > 1 && isSmaller(size, SMALLEST_PARALLEL);

/** The smallest size with at least this area; undefined past the largest. */
export const roundUp = (circularMils: number): WireSize | undefined =>
  ALL_SIZES.find((size) => atMost(circularMils, areaOf(size), AREA_SLACK));

/** A table's size as one that can be bought. */
export const listedSize = (size: WireSize) => certain(roundUp(areaOf(size)));

export const sizeBelow = (size: WireSize) => ALL_SIZES[ALL_SIZES.indexOf(size) - 1];
