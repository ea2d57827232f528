import type { ShownTable } from '@/types/outcome';
import { tableAmps } from '@/utils/code/ampacity';
import type { Nec } from '@/utils/code/editions';
import { BUILDING_SIZES, type Metal } from '@/utils/code/wire';
import { METAL_NAMES, sizeName } from '@/utils/format/wire';

export type TextTable = { title: string; columns: string[]; rows: string[][] };

const bySupply = ({ citation, rows }: Nec['tables']['gec' | 'bondingJumper']): TextTable => ({
  title: citation,
  columns: ['Cu supply', 'Al supply', 'Copper', 'Aluminum'],
  rows: rows.map((row) => [row.supplyCu, row.supplyAl, row.cu ?? '12.5%', row.al ?? '12.5%']),
});

const ampacities = (nec: Nec, metal: Metal): TextTable => ({
  title: `${nec.tables.ampacity.citation}, ${METAL_NAMES[metal]}`,
  columns: ['Size', '60 °C', '75 °C', '90 °C'],
  rows: BUILDING_SIZES[metal].map((size) => [
    sizeName(size),
    ...([60, 75, 90] as const).map((column) => `${tableAmps(nec, size, metal, column)} A`),
  ]),
});

export const SHOWN_TABLES: Record<ShownTable, (nec: Nec) => TextTable> = {
  gec: (nec) => bySupply(nec.tables.gec),
  bondingJumper: (nec) => bySupply(nec.tables.bondingJumper),
  egc: ({ tables: { egc } }) => ({
    title: egc.citation,
    columns: ['Device up to', 'Copper', 'Aluminum'],
    rows: egc.rows.map((row) => [`${row.maxAmps} A`, row.cu, row.al]),
  }),
  ampacityCu: (nec) => ampacities(nec, 'cu'),
  ampacityAl: (nec) => ampacities(nec, 'al'),
};
