import { atMost, roundHalfUp, sumBy } from '@/utils/arithmetic';
import { rowForCount } from '@/utils/code/demand';
import type { Nec } from '@/utils/code/editions';
import { joined } from '@/utils/format/words';
import type { Worksheet } from '../worksheet';
import { countOf, nameplateVa, type Rated } from './loads';

export const SMALLEST_COOKING_VA = 1750;
export const LARGEST_COLUMN_B_VA = 8750;
const SMALLEST_COLUMN_B_VA = 3500;
const COLUMN_C_VA = 12_000;
const LARGEST_COOKING_VA = 27_000;

/** The share of range and dryer demand that the neutral carries. */
export const NEUTRAL_SHARE = 0.7;

/** On three phases, twice the count between any two is looked up, and the result is × 1.5. */
export function spread(count: number, isOnThreePhases: boolean) {
  const counted = isOnThreePhases ? 2 * Math.ceil(count / 3) : count;
  return isOnThreePhases
    ? { counted, factor: 1.5, words: ` × 1.5 (${count} on three phases)` }
    : { counted, factor: 1, words: '' };
}

export const noteEvenPhases = (nec: Nec, work: Worksheet) =>
  work.inform(
    'even-phases',
    'Ranges and dryers are taken as spread evenly over the three phases.',
    `${nec.cite.dryers}, ${nec.cite.cooking}`,
  );

function columns(isOnThreePhases: boolean, nec: Nec, work: Worksheet) {
  const { rows } = nec.tables.cookingDemand;
  function byPercent(column: 'a' | 'b', group: Rated[]) {
    if (group.length === 0) return [];
    const { counted, factor, words } = spread(countOf(group), isOnThreePhases);
    const va = (nameplateVa(group) / countOf(group)) * counted;
    const percent = rowForCount(rows, counted)[`${column}Percent`];
    const label = `Column ${column.toUpperCase()} for ${counted}: ${work.show(va, 'va')} × ${percent}%${words}`;
    return [{ label, va: (va * percent * factor) / 100 }];
  }
  function byColumnC(group: Rated[]) {
    if (group.length === 0) return [];
    const { counted, factor, words } = spread(countOf(group), isOnThreePhases);
    const raisedVa = sumBy(group, (each) => each.count * Math.max(each.ratingVa, COLUMN_C_VA));
    const extraPercent = 5 * roundHalfUp((raisedVa / countOf(group) - COLUMN_C_VA) / 1000);
    const { cKw, cKwEach } = rowForCount(rows, counted);
    const va = 1000 * (cKw + cKwEach * counted);
    const sum = joined(
      [work.show(va, 'va'), extraPercent > 0 && `${extraPercent}% for size`],
      ' + ',
    );
    const label = `Column C for ${counted}: ${sum}${words}`;
    return [{ label, va: (va * (100 + extraPercent) * factor) / 100 }];
  }
  return { byPercent, byColumnC };
}

const totalOf = (terms: { va: number }[]) => sumBy(terms, ({ va }) => va);

/** Table 220.55. `tableVa` is the demand of what it covers, and `outsideVa` the rest at nameplate. */
export function cookingDemand(appliances: Rated[], threePhase: boolean, nec: Nec, work: Worksheet) {
  const { citation } = nec.tables.cookingDemand;
  const isCovered = ({ ratingVa }: Rated) =>
    ratingVa > SMALLEST_COOKING_VA && ratingVa <= LARGEST_COOKING_VA;
  const covered = appliances.filter(isCovered);
  const outsideVa = nameplateVa(appliances.filter((each) => !isCovered(each)));
  if (outsideVa > 0) {
    work.step('Cooking outside the table, at nameplate', outsideVa, 'va', nec.cite.cooking);
    work.inform(
      'cooking-nameplate',
      'The table covers over 1,750 VA up to 27,000 VA. Other cooking is counted in full.',
      nec.cite.cooking,
    );
  }
  if (covered.length === 0) return { outsideVa, tableVa: 0, method: 'nameplate' as const };

  const isOnThreePhases = threePhase && countOf(covered) >= 2;
  if (isOnThreePhases) noteEvenPhases(nec, work);
  const { byPercent, byColumnC } = columns(isOnThreePhases, nec, work);
  const small = covered.filter(({ ratingVa }) => ratingVa <= LARGEST_COLUMN_B_VA);
  const together = byColumnC(covered);
  const split = [
    ...byPercent(
      'a',
      small.filter(({ ratingVa }) => ratingVa < SMALLEST_COLUMN_B_VA),
    ),
    ...byPercent(
      'b',
      small.filter(({ ratingVa }) => ratingVa >= SMALLEST_COLUMN_B_VA),
    ),
    ...byColumnC(covered.filter(({ ratingVa }) => ratingVa > LARGEST_COLUMN_B_VA)),
  ];

  const isMixed = small.length > 0 && covered.some(({ ratingVa }) => ratingVa > COLUMN_C_VA);
  if (isMixed)
    work.inform(
      'mixed-cooking',
      'Small appliances were figured apart from ranges over 12,000 VA. Some inspectors allow averaging them all by Note 2.',
      citation,
    );
  const isSplit = isMixed || !atMost(totalOf(together), totalOf(split));
  const terms = isSplit ? split : together;
  for (const { label, va } of terms)
    work.step(`Cooking, ${label}`, va, 'va', isSplit ? `${citation}, Note 3` : citation);
  const method = isSplit ? ('note-3' as const) : ('column-c' as const);
  return { outsideVa, tableVa: totalOf(terms), method };
}
