import type { Nec } from './editions';
import bare from './tables/bare-wire-area.json';
import compact from './tables/compact-wire-area.json';
import conduit from './tables/conduit.json';
import insulated from './tables/wire-area.json';
import type { WireSize } from './wire';

export const CONDUIT_LABELS: Record<string, string> = conduit.labels;
export const WIRE_LABELS: Record<string, string> = {
  ...insulated.labels,
  ...compact.labels,
  ...bare.labels,
};

function sizesByType<Row extends { type: string }>(rows: Row[], sizeOf: (row: Row) => string) {
  const listed = new Set(rows.map((row) => `${row.type} ${sizeOf(row)}`));
  return (type: unknown, size: string) => typeof type === 'string' && listed.has(`${type} ${size}`);
}

export const isListedConduit = sizesByType(conduit.rows, (row) => row.tradeSize);
export const isListedWire = sizesByType(
  [...insulated.rows, ...compact.rows, ...bare.rows],
  (row) => row.size,
);

export function wireArea({ tables }: Nec, type: string, size: WireSize) {
  for (const { rows, citation } of [tables.wireArea, tables.compactWireArea, tables.bareWireArea]) {
    const row = rows.find((each) => each.size === size && each.type === type);
    if (row) return { ...row, citation };
  }
}

export const NIPPLE_PERCENT = 60;
export const fillLimitPercent = (wireCount: number) => [53, 31][wireCount - 1] ?? 40;

export const ENT_BORE =
  'ENT is figured on the smaller bore of earlier editions. This edition’s book may allow a little more.';
