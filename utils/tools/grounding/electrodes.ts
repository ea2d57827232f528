import type { Option } from '@/types/field';
import type { ElectrodeType } from '@/types/figure';
import type { Inputs } from '@/types/outcome';
import type { Nec, Section } from '@/utils/code/editions';
import { type Metal, sizesBetween, type WireSize } from '@/utils/code/wire';
import { choice } from '@/utils/form/fields';
import { METALS, sizeOptions } from '../wireFields';
import type { Worksheet } from '../worksheet';
import { noteAluminum } from './supply';

type ElectrodeKind = { name: string; label: string; help?: string; limit?: Section };

/** Those with a `limit` lie in the earth, and cap the wire run to them alone. */
export const ELECTRODES: Record<ElectrodeType, ElectrodeKind> = {
  rod: { name: 'Rod', label: 'Ground rod', help: 'Or a driven pipe or plate', limit: 'rodLimit' },
  water: { name: 'Water pipe', label: 'Metal water pipe' },
  concrete: { name: 'Concrete', label: 'Concrete-encased (Ufer)', limit: 'concreteLimit' },
  steel: { name: 'Steel', label: 'Building steel' },
  ring: { name: 'Ring', label: 'Ground ring', limit: 'ringLimit' },
  other: { name: 'Electrode', label: 'Any electrode', help: 'Takes the full size' },
};

export const ELECTRODE_OPTIONS = (Object.keys(ELECTRODES) as ElectrodeType[]).map(
  (value): Option<ElectrodeType> => ({
    value,
    label: ELECTRODES[value].label,
    help: ELECTRODES[value].help,
  }),
);

/** "Water pipe", or "Rod 2" where there are several of a kind. */
export function electrodeName(electrodes: readonly Inputs[], index: number) {
  const type = ELECTRODE_OPTIONS.find(({ value }) => value === electrodes[index]?.type)?.value;
  const { name } = ELECTRODES[type ?? 'other'];
  const isAlike = (electrode: Inputs) => electrode.type === type;
  const position = electrodes.slice(0, index + 1).filter(isAlike).length;
  return electrodes.filter(isAlike).length > 1 ? `${name} ${position}` : name;
}

export const limitCitation = (type: ElectrodeType, nec: Nec) =>
  nec.cite[ELECTRODES[type].limit ?? 'serviceGec'];

export const ringSizeField = (typeField: string) =>
  choice('Ring wire size', sizeOptions(sizesBetween('2')), {
    help: '2 AWG or larger',
    when: (siblings) => siblings[typeField] === 'ring',
  });

export const gecMaterialField = choice('GEC metal', METALS, {
  default: 'cu',
  help: 'The wire being sized',
});

export const electrodeField = choice('Electrode', ELECTRODE_OPTIONS, {
  default: 'other',
  help: 'What the wire runs to',
});

export const sourceField = choice(
  'Grounding a',
  [
    { value: 'service', label: 'Service' },
    { value: 'derived', label: 'Transformer or generator' },
    { value: 'building', label: 'Separate building' },
  ],
  { default: 'service', more: true, help: 'Where the supply wires come from' },
);

export type Run = {
  size: WireSize;
  material: Metal;
  /** The electrodes at its ends. */
  touches: readonly ElectrodeType[];
  /** The section by which an electrode's cap cut its size, if one did. */
  cutBy?: string;
};

/** The notes that all three electrode tools share. */
export function noteRuns(runs: readonly Run[], nec: Nec, work: Worksheet) {
  if (
    runs.some((run) => run.material === 'al' && run.touches.some((type) => ELECTRODES[type].limit))
  )
    work.warn(
      'aluminum-at-earth',
      'An aluminum wire would end at an electrode in the earth. Use copper for that run.',
      nec.cite.aluminumAtEarth,
    );
  if (runs.some((run) => run.size === '8'))
    work.warn(
      'needs-raceway',
      '8 AWG needs conduit or armor. 6 AWG may run exposed if it is fastened and safe from damage.',
      nec.cite.gecProtection,
    );
  const caps = new Set(runs.flatMap((run) => run.cutBy ?? []));
  if (caps.size > 0)
    work.inform(
      'electrode-limit',
      'A wire that serves only a rod, concrete-encased electrode or ring needs to be no larger than shown.',
      [...caps].join(', '),
    );
  noteAluminum(
    runs.map((run) => run.material),
    nec,
    work,
  );
}
