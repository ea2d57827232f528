import type { Option } from '@/types/field';
import type { Inputs } from '@/types/outcome';
import { isSmaller, type Metal, sizesBetween, type WireSize } from '@/utils/code/wire';
import { choice, count, folded, type Input, named, quantity } from '@/utils/form/fields';
import { isBlank } from '@/utils/form/resolve';
import { METALS, notBuildingWire, ratingOptions, SIZES } from '../wireFields';
import { MAX_AMPS } from './supply';

export type CircuitKind =
  'general' | 'motor' | 'motor-instantaneous' | 'tap' | 'cord' | 'fixture-wire';

export const FIXED_WIRING: Option<CircuitKind>[] = [
  { value: 'general', label: 'Branch or feeder' },
  { value: 'motor', label: 'Motor or A/C' },
  { value: 'motor-instantaneous', label: 'Motor on an instantaneous-trip breaker' },
  { value: 'tap', label: 'Feeder tap', help: 'Enter the breaker ahead of the feeder' },
];

export const CORDS: Option<CircuitKind>[] = [
  { value: 'cord', label: 'Flexible cord' },
  { value: 'fixture-wire', label: 'Fixture wire' },
];

const SMALL_CORD_SIZES = sizesBetween('18', '10');

const isCord = ({ circuit }: Inputs) => circuit === 'cord' || circuit === 'fixture-wire';
const isMotor = ({ circuit }: Inputs) => circuit === 'motor' || circuit === 'motor-instantaneous';

/** Its ground matches its hot wires, so no device is needed. */
export const isSmallCord = (circuit: Inputs) =>
  isCord(circuit) && SMALL_CORD_SIZES.some((size) => size === circuit.circuitSize);

export const notCopperInCord = (metal: Metal, circuit: Inputs) =>
  metal === 'al' && isCord(circuit) ? 'Cords and fixture wires are copper' : undefined;

function hotWireProblem(size: WireSize, circuit: Inputs) {
  if (!isCord(circuit)) return notBuildingWire('circuitMaterial')(size, circuit);
  const isTooLarge = circuit.circuit === 'fixture-wire' && isSmaller('10', size);
  return isTooLarge ? 'Fixture wire stops at 10 AWG' : undefined;
}

export const deviceField = quantity('Breaker or fuse', 'amps', {
  max: MAX_AMPS,
  help: 'The one ahead of the wires',
  when: (circuit) => circuit.circuit !== 'motor-instantaneous' && !isSmallCord(circuit),
});

export const hotWireFields = {
  circuitSize: choice('Hot wire', SIZES, {
    optional: (circuit) => !isCord(circuit),
    help: 'As installed',
    rejects: hotWireProblem,
  }),
  circuitMaterial: choice('Hot wire metal', METALS, {
    default: 'cu',
    help: 'Al includes copper-clad',
    rejects: notCopperInCord,
  }),
  terminationC: choice(
    'Wiring',
    [
      { value: 75, label: '75 °C terminals' },
      { value: 60, label: '60 °C, NM or UF' },
    ],
    { default: 75, help: 'Conduit or MC on 75 °C lugs, or Romex, UF and 60 °C lugs' },
  ),
};

export const racewaysField = count('Conduits or cables', {
  optional: true,
  more: true,
  blankLabel: 'Auto',
  help: 'Auto is one for each set',
});

export const circuitOptionFields = (kinds: readonly Option<CircuitKind>[]) =>
  folded({
    circuit: choice('Circuit', kinds, {
      default: 'general',
      wide: true,
      help: 'What the wires feed',
    }),
    motorFlcAmps: quantity('Motor full-load amps', 'amps', {
      optional: ({ circuit }) => circuit === 'motor',
      max: MAX_AMPS,
      help: 'From the code’s tables',
      when: isMotor,
    }),
    fusePercent: choice(
      'Time-delay fuse limit',
      named([175, 150], (percent) => `${percent}%`),
      {
        default: 175,
        help: '150% for wound-rotor or dc',
        when: ({ circuit }) => circuit === 'motor-instantaneous',
      },
    ),
    sets: count('Wires per phase', { default: 1, help: 'Parallel sets' }),
    raceways: racewaysField,
    loadAmps: quantity('Ampacity needed', 'amps', {
      optional: true,
      max: MAX_AMPS,
      wide: true,
      help: '125% included. A/C: the MCA. Tap: the least 240.21(B) allows',
    }),
    insulationC: choice('Insulation', ratingOptions([60, 75, 90]), {
      default: 90,
      help: 'THHN and NM-B are 90 °C',
    }),
    deratingPercent: quantity('Derating', 'percent', {
      default: 100,
      max: 100,
      help: 'Heat × wire-count factor',
    }),
    minimumSize: choice('Size before upsizing', SIZES, {
      optional: true,
      blankLabel: 'Auto',
      help: 'Auto works it out',
      rejects: notBuildingWire('circuitMaterial'),
    }),
    minimumSets: count('Sets before upsizing', {
      optional: true,
      blankLabel: 'Same',
      help: 'If not as installed',
      when: ({ minimumSize }) => !isBlank(minimumSize),
    }),
  });

export type Circuit = Input<
  { deviceAmps: typeof deviceField } & typeof hotWireFields & ReturnType<typeof circuitOptionFields>
>;
