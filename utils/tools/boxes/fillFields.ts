import { choice, count, folded, type Input, named, rows, toggle } from '@/utils/form/fields';
import { SIZES } from '../wireFields';
import { AUTO, NONE, ringField, tooLargeForBox } from './boxFields';

const size = choice('Wire size', SIZES, { rejects: tooLargeForBox });

const groundSize = (label: string, help: string) =>
  choice(label, [AUTO, NONE, ...SIZES], { default: 'auto', help, rejects: tooLargeForBox });

export const fillFields = {
  useCables: toggle('Count cables', { help: 'Such as 12/2 with ground' }),
  cables: rows(
    'Cables',
    {
      size,
      count: count('How many cables'),
      conductors: choice('Insulated wires', named([2, 3, 4]), { default: 2 }),
      groundSize: groundSize('Its ground', 'Auto is as in NM cable'),
    },
    { noun: 'cable', starters: 1, when: ({ useCables }) => useCables === true },
  ),
  wires: rows(
    'Wires',
    { size, count: count('How many') },
    { noun: 'wire', starters: 1, help: 'Hots and neutrals. Leave out grounds and pigtails' },
  ),
  devices: rows(
    'Devices',
    {
      count: count('How many yokes', { help: 'A duplex is one' }),
      size: choice('Largest wire on it', [AUTO, ...SIZES], {
        default: 'auto',
        rejects: tooLargeForBox,
      }),
      gangs: choice('Gangs wide', named([1, 2, 3, 4]), { default: 1, wide: true, more: true }),
    },
    { noun: 'device', help: 'Switches and receptacles' },
  ),
  groundSize: groundSize('Largest loose ground', 'Auto matches the largest wire'),
  clamps: toggle('Clamps inside the box', { help: 'Any number count once' }),
  ...folded({
    supportFittings: choice('Support fittings', named([0, 1, 2]), {
      default: 0,
      help: 'Kinds present: stud, hickey',
    }),
    isolatedGroundSize: choice('Isolated ground', [NONE, ...SIZES], {
      default: 'none',
      rejects: tooLargeForBox,
    }),
    ringVolumeIn3: ringField,
  }),
};

export type BoxContents = Input<typeof fillFields>;

export const FILL_TIPS = [
  'A wire that is spliced, ends in the box or passes through counts once. An unbroken loop of 12 in or more counts twice. Pigtails, wire nuts and outside connectors are free.',
  'From a domed canopy, its ground and up to four fixture wires under 14 AWG may be left out.',
  'Plastic boxes go by their marking. A square box needs a ring or raised cover to hold a device.',
  'In 2014, a listed clamp assembly with built-in terminations takes no clamp allowance.',
];
