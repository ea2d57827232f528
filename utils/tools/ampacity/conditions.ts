import { atMost, certain, exceeds } from '@/utils/arithmetic';
import type { Nec } from '@/utils/code/editions';
import { choice, count, type Input, quantity, toggle } from '@/utils/form/fields';
import { showShare } from '@/utils/format/quantity';
import { plural } from '@/utils/format/words';
import { ambientField, tempUnitField } from '../temperatureFields';
import { ratingOptions } from '../wireFields';
import type { Worksheet } from '../worksheet';

export const insulationField = choice('Insulation', ratingOptions([60, 75, 90]), {
  default: 75,
  wide: true,
  help: '90: THHN, THWN-2, XHHW-2, NM. 75: THWN, THW, wet XHHW. 60: TW, UF',
});

export const conditionFields = {
  ambient: ambientField,
  tempUnit: tempUnitField,
  conductorCount: count('Current-carrying wires', {
    default: 3,
    help: 'In one raceway or cable, grounds left out',
  }),
  roofHeightIn: quantity('Height above a sunlit roof', 'inches', {
    optional: true,
    min: 0,
    more: true,
    blankLabel: 'Not on a roof',
    help: 'To the underside. 0 is on the roof',
  }),
  xhhw2: toggle('XHHW-2 wire', { more: true, help: 'Exempt from the rooftop adder in 2014' }),
};

export const CONDITION_TIPS = [
  'Counting wires: leave out grounds, and a neutral that carries only unbalance. Count the neutral of a 2-wire circuit, of two phases of a wye, or of a mostly nonlinear load. 2014 counts spares too. For a nipple up to 24 in, enter 3.',
  'NM cable derates from 90 °C but is held to 60 °C terminals (334.80). So is indoor SE cable; in 2014, only where it lies in thermal insulation (338.10(B)(4)(a)).',
];

type Conditions = Input<typeof conditionFields & { insulationC: typeof insulationField }>;
type Work = Worksheet<'ambient' | 'xhhw2'>;

function rooftopAdder({ roofHeightIn, tempUnit, xhhw2 }: Conditions, nec: Nec, work: Work) {
  const { rows, citation } = nec.tables.rooftopAdder;
  const row = rows.find(({ maxHeightIn }) => atMost(roofHeightIn ?? Infinity, maxHeightIn));
  if (!row) return 0;
  if (xhhw2 && nec.rules.xhhw2ExemptOnRoofs) {
    work.inform('xhhw2-exempt', 'XHHW-2 takes no rooftop adder in this edition.', citation);
    return 0;
  }
  const adder = work.step('Added for a sunlit roof', row[`add${tempUnit}`], tempUnit, citation);
  work.inform(
    'rooftop-adder',
    `Sun on the roof adds ${work.show(adder, tempUnit)} to the outdoor temperature.`,
    citation,
  );
  return adder;
}

function heatFactor(degrees: number, { tempUnit, insulationC }: Conditions, nec: Nec, work: Work) {
  const { rows, citation } = nec.tables.ambientCorrection;
  const shown = work.show(degrees, tempUnit);
  const factor =
    rows.find((row) => atMost(degrees, row[`max${tempUnit}`]))?.[`f${insulationC}`] ??
    work.refuse(
      'ambient',
      `At the wire this is ${shown}: too hot for ${insulationC} °C insulation`,
    );
  work.line(`Temperature factor at ${shown}`, factor.toFixed(2), citation);
  if (exceeds(rows[0]?.[`min${tempUnit}`] ?? -Infinity, degrees))
    work.inform(
      'ambient-below-table',
      'This is colder than the table goes, so its coldest row was used, which is the safe side.',
      citation,
    );
  return factor;
}

/** The factors for heat and for wire count, written up. */
export function derate(conditions: Conditions, nec: Nec, work: Work) {
  const { ambient, conductorCount, insulationC, xhhw2 } = conditions;
  if (xhhw2 && insulationC !== 90) work.refuse('xhhw2', 'XHHW-2 is 90 °C wire: choose 90 °C');

  const roofAdder = rooftopAdder(conditions, nec, work);
  const effectiveAmbient = ambient + roofAdder;
  const ambientFactor = heatFactor(effectiveAmbient, conditions, nec, work);

  const { rows, citation } = nec.tables.countAdjustment;
  const { factor: countFactor } = certain(
    rows.find(({ maxCount }) => conductorCount <= (maxCount ?? Infinity)),
  );
  work.line(`Factor for ${plural(conductorCount, 'wire')}`, showShare(countFactor), citation);

  const totalFactor = ambientFactor * countFactor;
  return { roofAdder, effectiveAmbient, ambientFactor, countFactor, totalFactor };
}

export const describeFactors = (factors: { ambientFactor: number; countFactor: number }) =>
  `${factors.ambientFactor.toFixed(2)} × ${showShare(factors.countFactor)}`;
