import { sumBy } from '@/utils/arithmetic';
import { CONTINUOUS_FACTOR, type Tier, tiered } from '@/utils/code/demand';
import type { Nec } from '@/utils/code/editions';
import { showShare } from '@/utils/format/quantity';
import type { Worksheet } from '../worksheet';
import { type Load, nameplateVa, ofKind } from './loads';

/** What the largest motor adds, as a share of its rating. */
export const MOTOR_SHARE = 0.25;

const LINE_NAMES: Record<string, string> = {
  general: 'General load',
  units: 'Dwelling units',
  appliances: 'Fixed appliances',
  dryers: 'Dryers',
  cooking: 'Cooking',
  continuous: 'Continuous loads',
  other: 'Other loads',
  house: 'House loads',
  heatCool: 'Heating or cooling',
  motor: 'Largest motor',
};

export type Lines = Record<string, number>;
export const totalOf = (lines: Lines) => sumBy(Object.values(lines), Number);

export const listLines = (
  title: string,
  lines: Lines,
  work: Worksheet,
  names?: Record<string, string>,
) => ({
  title,
  lines: [
    ...Object.entries(lines)
      .filter(([, va]) => va > 0)
      .map(([key, va]) => ({
        label: names?.[key] ?? LINE_NAMES[key] ?? key,
        value: work.show(va, 'va'),
      })),
    { label: 'Total', value: work.show(totalOf(lines), 'va') },
  ],
});

/** Writes "Dryers: 5,000 VA × 100%", unless there is no such load. */
export const shareOf = (work: Worksheet, what: string, va: number, share: number, cite: string) =>
  va > 0
    ? work.step(`${what}: ${work.show(va, 'va')} × ${showShare(share)}`, va * share, 'va', cite)
    : 0;

export function inTiers(
  work: Worksheet,
  what: string,
  [total, unit]: [number, 'va' | 'loadAmps'],
  tiers: Tier[],
  citation: string,
) {
  const { demand, slices } = tiered(total, tiers);
  const sum = slices.map(({ amount, percent }) => `${work.show(amount, unit)} × ${percent}%`);
  return work.step(`${what}: ${sum.join(' + ')}`, demand, unit, citation);
}

export const continuousVa = (loads: Load[], nec: Nec, work: Worksheet, what = 'Continuous loads') =>
  shareOf(
    work,
    what,
    nameplateVa(ofKind(loads, 'continuous')),
    CONTINUOUS_FACTOR,
    nec.cite.continuousFeeder,
  );

export const houseVa = (loads: Load[], nec: Nec, work: Worksheet) =>
  continuousVa(loads, nec, work, 'Continuous house loads') +
  shareOf(work, 'Other house loads', nameplateVa(ofKind(loads, 'other')), 1, nec.cite.otherLoads);
