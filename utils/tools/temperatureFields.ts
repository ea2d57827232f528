import type { Inputs } from '@/types/outcome';
import type { TempUnit } from '@/types/settings';
import { choice, labelled, quantity } from '@/utils/form/fields';
import { numberIn } from '@/utils/form/number';
import { convertedTo, USUAL_AMBIENT } from '@/utils/format/temperature';

const unitOf = ({ tempUnit }: Inputs): TempUnit => (tempUnit === 'F' ? 'F' : 'C');

export const TEMP_UNITS = labelled({ C: '°C', F: '°F' });

export const ambientField = quantity('Ambient', unitOf, {
  default: (siblings) => USUAL_AMBIENT[unitOf(siblings)],
  min: -60,
  setting: 'ambientDefault',
  help: 'The air around the run',
});

export const tempUnitField = choice('Temperature unit', TEMP_UNITS, {
  default: 'C',
  setting: 'tempUnit',
  carry(next, siblings) {
    const [from, to] = [unitOf(siblings), unitOf({ tempUnit: next })];
    const ambient = numberIn(siblings.ambient, from);
    return ambient === undefined || from === to ? {} : { ambient: convertedTo(to, ambient) };
  },
});
