import type { ElectrodeType } from '@/types/figure';
import { atMost, certain, sumBy } from '@/utils/arithmetic';
import type { Cited, Nec } from './editions';
import { AREA_SLACK, areaOf, type Metal, smallerOf, type WireSize } from './wire';

/** One run of supply wires; `count` is the wires in one phase. */
export type WireRow = { size: WireSize; material: Metal; count: number };
export type Electrode = { type: ElectrodeType; ringSize?: WireSize };

/** Where Table 250.66 ends. Several other rules start or stop there too. */
export const LARGEST_GEC = { cu: '3/0', al: '250' };

export const phaseArea = (rows: readonly WireRow[]) =>
  sumBy(rows, (row) => areaOf(row.size) * row.count);

export const mixesMetals = (rows: readonly WireRow[]) =>
  new Set(rows.map((row) => row.material)).size > 1;

type SupplyTable = 'gec' | 'bondingJumper';

function supplyRow<T extends SupplyTable>(nec: Nec, table: T, areaCmil: number, metal: Metal) {
  const { rows, citation } = nec.tables[table];
  const limit = metal === 'cu' ? 'maxCuCmil' : 'maxAlCmil';
  const index = rows.findIndex((row) => atMost(areaCmil, row[limit] ?? Infinity, AREA_SLACK));
  const sizes: Nec['tables'][T]['rows'][number] = certain(rows[index]);
  return { sizes, source: { citation, row: { table, index } } };
}

/** Mixed metals are read against the copper limits, which give the larger answer. */
export function lookUpSupply<T extends SupplyTable>(nec: Nec, table: T, rows: readonly WireRow[]) {
  const areaCmil = phaseArea(rows);
  const metal = rows.every((row) => row.material === 'al') ? 'al' : 'cu';
  return { areaCmil, ...supplyRow(nec, table, areaCmil, metal) };
}

export const lastGecRow = (nec: Nec) => supplyRow(nec, 'gec', Infinity, 'cu');

/** The most that an electrode asks of the wire run to it alone. */
export function electrodeCap({ type, ringSize }: Electrode, metal: Metal): WireSize | undefined {
  if (type === 'rod') return metal === 'cu' ? '6' : '4';
  if (metal === 'al') return undefined;
  if (type === 'concrete') return '4';
  return type === 'ring' ? ringSize : undefined;
}

export const limited = (size: WireSize, electrode: Electrode, metal: Metal) =>
  smallerOf(size, electrodeCap(electrode, metal) ?? size);

export function egcTableSize(nec: Nec, deviceAmps: number, metal: Metal): Cited<WireSize> {
  const { rows, citation } = nec.tables.egc;
  const index = rows.findIndex((row) => atMost(deviceAmps, row.maxAmps));
  return { value: certain(rows[index])[metal], citation, row: { table: 'egc', index } };
}
