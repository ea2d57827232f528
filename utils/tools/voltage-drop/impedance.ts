import type { Inputs } from '@/types/outcome';
import { certain, maxBy } from '@/utils/arithmetic';
import type { Nec } from '@/utils/code/editions';
import table9 from '@/utils/code/tables/impedance.json';
import type { Metal, WireSize } from '@/utils/code/wire';
import { choice, type Input, labelled, quantity } from '@/utils/form/fields';
import { shortWireName } from '@/utils/format/wire';
import { defineTool } from '../define';
import { materialField, SIZES } from '../wireFields';
import type { Worksheet } from '../worksheet';

/** Auto takes whichever of these gives the larger impedance. */
const AUTO_POWER_FACTORS = [1, 0.85];

export const impedanceFields = {
  conduit: choice('Raceway', labelled({ pvc: 'PVC', aluminum: 'Aluminum', steel: 'Steel' }), {
    default: 'steel',
    wide: true,
    help: 'Cable and direct burial count as PVC',
  }),
  powerFactor: quantity('Power factor', 'plain', {
    optional: true,
    max: 1,
    blankLabel: 'Auto',
    blankWord: 'auto',
    help: 'Auto is the worse of 1 and 0.85',
  }),
};

export type Circuit = Input<typeof impedanceFields> & { material: Metal };

const sizesIn = (rows: Nec['tables']['impedance']['rows'], metal: unknown) =>
  rows.filter(({ r }) => (metal === 'al' ? r.al : r.cu)).map(({ size }) => size);

export const table9Sizes = (nec: Nec, metal: Metal) => sizesIn(nec.tables.impedance.rows, metal);

export const notInTable9 = (size: WireSize, { material }: Inputs) =>
  sizesIn(table9.rows, material).includes(size)
    ? undefined
    : 'Table 9 lacks this size. The drop tools take a custom Z for it';

export function impedanceOf(nec: Nec, size: WireSize, { material, conduit, powerFactor }: Circuit) {
  const row = certain(nec.tables.impedance.rows.find((each) => each.size === size));
  const [r, x] = [certain(row.r[material])[conduit], row.x[conduit]];
  const zAt = (factor: number) => r * factor + x * Math.sqrt(1 - factor ** 2);
  const powerFactorUsed = powerFactor ?? maxBy(AUTO_POWER_FACTORS, zAt);
  return {
    rOhmsPerKft: r,
    xOhmsPerKft: x,
    tableZ085OhmsPerKft: certain(row.z085[material])[conduit],
    powerFactorUsed,
    zOhmsPerKft: zAt(powerFactorUsed),
  };
}

export function writeImpedance(size: WireSize, circuit: Circuit, nec: Nec, work: Worksheet) {
  const values = impedanceOf(nec, size, circuit);
  const { citation } = nec.tables.impedance;
  const wire = shortWireName(size, circuit.material);
  work.step(`Resistance of ${wire}`, values.rOhmsPerKft, 'ohmsPerKft', citation);
  work.step('Reactance', values.xOhmsPerKft, 'ohmsPerKft', citation);
  const label = `Effective Z at power factor ${work.show(values.powerFactorUsed, 'plain')}`;
  work.step(label, values.zOhmsPerKft, 'ohmsPerKft', nec.cite.effectiveZ);
  if (circuit.powerFactor === undefined)
    work.inform(
      'power-factor-auto',
      `Power factor ${values.powerFactorUsed} was used, the worse of 1 and 0.85 for this wire. Enter the real figure if it is under 0.85.`,
      nec.cite.effectiveZ,
    );
  return values;
}

export const impedance = defineTool({
  fields: {
    size: choice('Wire size', SIZES, { rejects: notInTable9 }),
    material: materialField,
    ...impedanceFields,
  },

  compute({ size, ...circuit }, nec, work) {
    const values = writeImpedance(size, circuit, nec, work);
    const { citation } = nec.tables.impedance;
    work.step('Z at 0.85, as printed', values.tableZ085OhmsPerKft, 'ohmsPerKft', citation);
    return {
      values,
      answer: work.show(values.zOhmsPerKft, 'ohmsPerKft'),
      detail: `effective Z at power factor ${work.show(values.powerFactorUsed, 'plain')}`,
      why: 'R × pf + X × √(1 − pf²), in ohms to neutral per 1,000 ft at 75 °C.',
      reference: citation,
    };
  },
});
