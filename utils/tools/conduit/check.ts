import { atMost, certain, sumBy } from '@/utils/arithmetic';
import { fillLimitPercent, NIPPLE_PERCENT, wireArea } from '@/utils/code/conduit';
import type { Nec } from '@/utils/code/editions';
import { sizeName } from '@/utils/format/wire';
import type { ConduitChoice, WireChoice } from './conduitFields';

type Circle = { areaIn2: number; diameterIn: number; name: string; citation?: string };
export type Bore = Circle & { type: string; tradeSize?: string };
export type Wires = Circle & { count: number; isCable: boolean };

/** Same-size wires round up from 0.8 of a wire. */
export const NOTE_7_ALLOWANCE = 0.2;

const ofArea = (areaIn2: number) => ({ areaIn2, diameterIn: Math.sqrt((4 * areaIn2) / Math.PI) });

export const boresOf = (nec: Nec, type: string) =>
  nec.tables.conduit.rows
    .filter((row) => row.type === type)
    .map((row) => ({
      ...row,
      name: `${row.tradeSize} in ${type}`,
      areaIn2: row.totalAreaIn2,
      diameterIn: row.insideDiameterIn,
      citation: nec.tables.conduit.citation,
    }));

export const boreOf = (
  nec: Nec,
  { conduitType, tradeSize, conduitAreaIn2 }: ConduitChoice,
): Bore =>
  conduitAreaIn2 === undefined
    ? certain(boresOf(nec, conduitType).find((bore) => bore.tradeSize === tradeSize))
    : { ...ofArea(conduitAreaIn2), type: conduitType, name: 'the custom conduit' };

export function wiresOf(nec: Nec, wire: WireChoice, count: number): Wires {
  const { wireType, size, diameterIn, areaIn2 } = wire;
  if (diameterIn !== undefined) {
    const circle = { diameterIn, areaIn2: (Math.PI * diameterIn ** 2) / 4 };
    return { ...circle, count, isCable: true, name: 'cable', citation: nec.cite.fillCable };
  }
  if (areaIn2 !== undefined)
    return { ...ofArea(areaIn2), count, isCable: false, name: 'custom wire' };
  const row = certain(wireArea(nec, wireType, certain(size)));
  return {
    ...row,
    count,
    isCable: false,
    name: `${sizeName(row.size)} ${wireType.replace('-', ' ')}`,
  };
}

/** What the check needs to know of the wires, whatever conduit they go in. */
export function bundleOf(rows: Wires[]) {
  const [widest = 0, next = 0] = rows
    .flatMap(({ diameterIn, count }) => (count > 1 ? [diameterIn, diameterIn] : diameterIn))
    .sort((a, b) => b - a);
  const eachIn2 = certain(rows[0]).areaIn2;
  return {
    rows,
    eachIn2,
    count: sumBy(rows, (row) => row.count),
    areaIn2: sumBy(rows, (row) => row.count * row.areaIn2),
    diametersIn: sumBy(rows, (row) => row.count * row.diameterIn),
    sideBySideIn: widest + next,
    mayRoundUp: rows.every((row) => !row.isCable && atMost(Math.abs(row.areaIn2 - eachIn2), 0)),
  };
}

/** The one check behind all three conduit tools. */
export function checkFill(bore: Bore, bundle: ReturnType<typeof bundleOf>, isNipple: boolean) {
  const limitPercent = isNipple ? NIPPLE_PERCENT : fillLimitPercent(bundle.count);
  const allowedAreaIn2 = (bore.areaIn2 * limitPercent) / 100;
  const isWithinLimit = atMost(bundle.areaIn2, allowedAreaIn2);
  const areaPasses =
    isWithinLimit ||
    (bundle.mayRoundUp && atMost(bundle.count, allowedAreaIn2 / bundle.eachIn2 + NOTE_7_ALLOWANCE));
  const values = {
    fits: areaPasses && atMost(bundle.sideBySideIn, bore.diameterIn),
    wireCount: bundle.count,
    wireAreaIn2: bundle.areaIn2,
    conduitAreaIn2: bore.areaIn2,
    limitPercent,
    allowedAreaIn2,
    fillPercent: (100 * bundle.areaIn2) / bore.areaIn2,
    jamRatio: bundle.count === 3 ? bore.diameterIn / (bundle.diametersIn / 3) : null,
  };
  return { bore, bundle, isNipple, isWithinLimit, areaPasses, values };
}

export type Check = ReturnType<typeof checkFill>;
