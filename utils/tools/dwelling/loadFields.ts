import type { RowsOptions } from '@/types/field';
import type { Inputs } from '@/types/outcome';
import { choice, count, named, quantity, rows, text, toggle } from '@/utils/form/fields';
import { numberIn } from '@/utils/form/number';
import { resolve } from '@/utils/form/resolve';
import { show, showExactly } from '@/utils/format/quantity';
import { times } from '@/utils/format/wire';
import { joined } from '@/utils/format/words';
import type { Worksheet } from '../worksheet';
import { hasOwnTable, LOAD_KINDS, type LoadKind } from './loads';

/** A 20 A, 120 V circuit carries no more, so anything larger is taken as 240 V. */
const LARGEST_120_V_VA = 2400;

export const ALL_KINDS = Object.keys(LOAD_KINDS) as LoadKind[];

export const ratingField = quantity('Nameplate', 'va', {
  max: 1_000_000,
  help: 'Of one. 12 kW is 12000',
});

/** Nameplates are printed in kW and amps, and those figures are all smaller than this. */
const LEAST_LIKELY_VA = 100;

export function warnIfNotVa(ratingsVa: number[], work: Worksheet) {
  const small = ratingsVa.find((va) => va < LEAST_LIKELY_VA);
  if (small !== undefined)
    work.warn(
      'small-rating',
      `A load of only ${showExactly(small, 'va')} was counted. If that is kW, multiply by 1,000. If it is amps, multiply by the volts.`,
    );
}

export const howManyField = count('How many', { default: 1 });

const loadRow = (kinds: LoadKind[]) => ({
  ratingVa: ratingField,
  count: {
    ...howManyField,
    help: ({ kind }: Inputs) => (kind === 'heat' ? 'Separately controlled. A furnace is one' : ''),
  },
  kind: choice(
    'Kind',
    kinds.map((value) => ({ value, ...LOAD_KINDS[value] })),
  ),
  name: text('Load name'),
  volts: choice(
    'Volts',
    named([120, 240], (volts) => `${volts} V`),
    {
      default: ({ ratingVa }) => ((numberIn(ratingVa, 'va') ?? 0) > LARGEST_120_V_VA ? 240 : 120),
      when: ({ kind }) => !hasOwnTable(kind),
      help: '240 V if it has no neutral',
    },
  ),
  motor: toggle('Motor', {
    default: ({ kind }) => kind === 'cooling' || kind === 'heat-pump',
    when: ({ kind }) => !hasOwnTable(kind) && kind !== 'continuous',
    help: 'Off if the rating is from the MCA',
  }),
});

const ANY_LOAD = loadRow(ALL_KINDS);

export function loadName({ name, kind }: Inputs) {
  const known = ALL_KINDS.find((each) => each === kind);
  return (typeof name === 'string' && name.trim()) || (known ? LOAD_KINDS[known].label : 'Load');
}

/** "2 × 1,500 VA, 120 V, motor". */
export function describeLoad({ kind, ratingVa, count, volts, motor }: Inputs) {
  return joined([
    times(numberIn(count, 'plain') ?? 1) + show(numberIn(ratingVa, 'va'), 'va'),
    hasOwnTable(kind) ? '120/240 V' : `${String(volts)} V`,
    motor === true && 'motor',
  ]);
}

/** `presets` name the buttons, each adding a load of its kind whose rating is left to type. */
export const loadRows = (
  label: string,
  kinds: LoadKind[],
  presets: Record<string, { kind: LoadKind } & Inputs>,
  options: Partial<RowsOptions>,
) =>
  rows(label, loadRow(kinds), {
    noun: 'load',
    quickAdd: Object.entries(presets).map(([name, row]) => ({
      label: name,
      row: () => ({ name, ...row }),
    })),
    nameOf: (loads, index) => loadName(loads[index] ?? {}),
    summaryOf: (row) => describeLoad(resolve(ANY_LOAD, row).answers),
    ...options,
  });
