import type { Inputs } from '@/types/outcome';
import { choice, folded, type Input, named, quantity } from '@/utils/form/fields';
import { isBlank } from '@/utils/form/resolve';
import { materialField, ratingOptions, setsField, SIZES } from '../wireFields';
import { impedanceFields, notInTable9 } from './impedance';

const hasCustomZ = ({ customZOhmsPerKft }: Inputs) => !isBlank(customZOhmsPerKft);

export const sourceVolts = quantity('Source volts', 'volts', { min: 1, max: 1000 });

export const supplyFields = {
  sourceVolts: { ...sourceVolts, help: 'Line to line for three phase' },
  phase: choice(
    'Phase',
    named([1, 3], (phase) => `${phase}-phase`),
    { default: 1 },
  ),
};

export const wireFields = {
  size: choice('Wire size', SIZES, {
    optional: hasCustomZ,
    rejects: (size, siblings) => (hasCustomZ(siblings) ? undefined : notInTable9(size, siblings)),
  }),
  material: materialField,
};

export const lengthFt = quantity('Length', 'feet', { max: 10_000, help: 'One way' });
export const maxDropPercent = quantity('Drop allowed', 'percent', { default: 3, max: 50 });

export const runOptions = folded({
  ...impedanceFields,
  sets: setsField,
  terminationC: choice('Terminals', ratingOptions([60, 75]), {
    optional: true,
    blankLabel: 'Auto',
    blankWord: 'auto',
    help: 'For the ampacity check',
  }),
});

export const customZOhmsPerKft = quantity('Custom Z', 'ohmsPerKft', {
  optional: true,
  more: true,
  help: 'Of one wire, in place of Table 9',
});

export type Run = Input<typeof supplyFields & typeof wireFields & typeof runOptions> & {
  customZOhmsPerKft?: number;
};

export const DROP_TIPS = [
  'A 120 V or 277 V circuit off a three-phase panel is 1-phase.',
  'Other calculators may use K = 12.9, Table 8, or resistance at 20 °C, and so give a lower drop. The work shows the Z used here.',
];
