import type { Entry, Reference } from '@/types/reference';
import { tableAmps } from '@/utils/code/ampacity';
import {
  CONDUIT_LABELS,
  ENT_BORE,
  fillLimitPercent,
  NIPPLE_PERCENT,
  WIRE_LABELS,
} from '@/utils/code/conduit';
import type { Nec } from '@/utils/code/editions';
import { smallConductorLimit } from '@/utils/code/overcurrent';
import { BUILDING_SIZES } from '@/utils/code/wire';
import { formatNumber, NO_VALUE, show } from '@/utils/format/quantity';
import { METAL_NAMES, sizeName } from '@/utils/format/wire';
import { joined } from '@/utils/format/words';

const METALS = ['cu', 'al'] as const;
const FILLS = [
  ['1 wire', fillLimitPercent(1)],
  ['2 wires', fillLimitPercent(2)],
  ['Over 2', fillLimitPercent(3)],
  ['Nipple', NIPPLE_PERCENT],
] as const;
const RACEWAYS = { pvc: 'PVC', aluminum: 'aluminum', steel: 'steel' };

const fixed = (n: number, decimals: number) => formatNumber(n, decimals, { fixed: true });

const byType = <Row extends { type: string }>(
  { rows, citation }: { rows: Row[]; citation: string },
  titleOf: (type: string) => string,
  entryOf: (row: Row) => Entry,
) =>
  [...new Set(rows.map(({ type }) => type))].map((type) => ({
    title: titleOf(type),
    citation,
    entries: rows.filter((row) => row.type === type).map(entryOf),
  }));

export const conduitReference = ({ tables, rules }: Nec): Reference => ({
  notes: [
    'Areas are in square inches. The allowed areas are worked from the whole area, and may differ from the book’s in the last digit.',
    ...(rules.entBoreUnconfirmed ? [ENT_BORE] : []),
  ],
  sections: byType(
    tables.conduit,
    (type) => CONDUIT_LABELS[type] ?? type,
    ({ type, tradeSize, metricDesignator, insideDiameterIn, totalAreaIn2 }) => ({
      title: `${tradeSize} in ${type}`,
      subtitle: `Bore ${fixed(insideDiameterIn, 3)} in, whole area ${fixed(totalAreaIn2, 3)} in², metric ${metricDesignator}`,
      facts: FILLS.map(([label, percent]) => [
        `${label}, ${percent}%`,
        fixed((totalAreaIn2 * percent) / 100, 3),
      ]),
    }),
  ),
});

const ampacities = (nec: Nec) =>
  METALS.map((metal) => ({
    title: `Ampacity, ${METAL_NAMES[metal]}`,
    citation: nec.tables.ampacity.citation,
    entries: BUILDING_SIZES[metal].map((size): Entry => {
      const limit = smallConductorLimit(nec, size, metal);
      return {
        title: sizeName(size),
        subtitle: limit
          ? `Breaker or fuse ${limit} A at most (${nec.tables.smallConductorLimit.citation})`
          : undefined,
        facts: ([60, 75, 90] as const).map((column) => [
          `${column} °C`,
          show(tableAmps(nec, size, metal, column), 'amps'),
        ]),
      };
    }),
  }));

const areas = ({ tables }: Nec) =>
  [tables.wireArea, tables.compactWireArea].flatMap((table) =>
    byType(
      table,
      (type) => `Area of ${WIRE_LABELS[type]}`,
      ({ size, diameterIn, areaIn2 }) => ({
        title: sizeName(size),
        facts: [
          ['Diameter', `${fixed(diameterIn, 3)} in`],
          ['Area', `${fixed(areaIn2, 4)} in²`],
        ],
      }),
    ),
  );

const properties = ({ tables: { conductorProperties } }: Nec) => ({
  title: 'Bare conductors and dc resistance',
  citation: conductorProperties.citation,
  entries: conductorProperties.rows.map((row): Entry => ({
    title: `${sizeName(row.size)}, ${row.strands === 1 ? 'solid' : `${row.strands} strands`}`,
    subtitle: joined([
      show(row.circularMils, 'cmil'),
      `${fixed(row.diameterIn, 3)} in across`,
      `${fixed(row.areaIn2, 3)} in²`,
    ]),
    facts: [
      ['Copper', `${row.cuOhmsPerKft}`],
      ['Coated copper', `${row.cuCoatedOhmsPerKft}`],
      ['Aluminum', `${row.alOhmsPerKft}`],
    ],
  })),
});

const impedances = ({ tables: { impedance } }: Nec) =>
  (['pvc', 'aluminum', 'steel'] as const).map((raceway) => ({
    title: `AC impedance in ${RACEWAYS[raceway]} conduit`,
    citation: impedance.citation,
    entries: impedance.rows.map(({ size, x, r, z085 }): Entry => ({
      title: sizeName(size),
      facts: [
        ['X', `${x[raceway]}`],
        ['R, Cu', `${r.cu[raceway]}`],
        ['R, Al', `${r.al?.[raceway] ?? NO_VALUE}`],
        ['Z, Cu', `${z085.cu[raceway]}`],
        ['Z, Al', `${z085.al?.[raceway] ?? NO_VALUE}`],
      ],
    })),
  }));

export const wireReference = (nec: Nec): Reference => ({
  notes: [
    'Ampacities are before derating: 30 °C and up to three wires.',
    'Resistance and impedance are in ohms per 1,000 ft at 75 °C. Table 8 is dc. Z is at power factor 0.85.',
  ],
  sections: [...ampacities(nec), ...areas(nec), properties(nec), ...impedances(nec)],
});
