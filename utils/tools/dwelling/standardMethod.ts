import { maxBy } from '@/utils/arithmetic';
import { rowForCount } from '@/utils/code/demand';
import type { Nec } from '@/utils/code/editions';
import type { Worksheet } from '../worksheet';
import type { Building } from './building';
import { cookingDemand, noteEvenPhases, spread } from './cooking';
import {
  countOf,
  hasOwnTable,
  largestMotorVa,
  type Load,
  nameplateVa,
  ofKind,
  seasonsOf,
} from './loads';
import { isThreePhase } from './system';
import { continuousVa, houseVa, inTiers, MOTOR_SHARE, shareOf, totalOf } from './terms';

const SMALLEST_DRYER_VA = 5000;

function dryerDemand(dryers: Load[], threePhase: boolean, nec: Nec, work: Worksheet) {
  const count = countOf(dryers);
  if (count === 0) return 0;
  if (dryers.some(({ ratingVa }) => ratingVa < SMALLEST_DRYER_VA))
    work.inform('dryer-minimum', 'A dryer counts for at least 5,000 VA.', nec.cite.dryers);
  const isOnThreePhases = threePhase && count >= 2;
  if (isOnThreePhases) noteEvenPhases(nec, work);

  const raised = dryers.map((dryer) => ({
    ...dryer,
    ratingVa: Math.max(dryer.ratingVa, SMALLEST_DRYER_VA),
  }));
  const { counted, factor, words } = spread(count, isOnThreePhases);
  const va = (nameplateVa(raised) / count) * counted;
  const { rows, citation } = nec.tables.dryerDemand;
  const { percent } = rowForCount(rows, counted);
  const label = `Dryers, ${counted} counted: ${work.show(va, 'va')} × ${percent}%${words}`;
  return work.step(label, (va * percent * factor) / 100, 'va', citation);
}

/** How far apart two legs end up when each 120 V load, largest first, goes on the lighter. */
function imbalanceVa(loads: Load[]) {
  let difference = 0;
  const oneLeg = loads.filter(({ volts, kind }) => volts === 120 && !hasOwnTable(kind));
  for (const { ratingVa, count } of oneLeg.sort((a, b) => b.ratingVa - a.ratingVa))
    for (let placed = 0; placed < count; placed++) difference = Math.abs(difference - ratingVa);
  return difference;
}

/** Article 220, Part III. The neutral runs it with a smaller `tableShare` of ranges and dryers. */
export function standardLoad(building: Building, nec: Nec, work: Worksheet, tableShare = 1) {
  const { generalVa, loads, houseLoads, heatPumpLockout } = building;
  const { cite, tables } = nec;
  const threePhase = isThreePhase(building.system);
  const reduced = (what: string, va: number) =>
    tableShare === 1 ? va : shareOf(work, what, va, tableShare, cite.neutralCooking);

  const tiers = tables.lightingDemand.rows.map(({ upToVa, percent }) => ({
    upTo: upToVa,
    percent,
  }));
  const general = inTiers(
    work,
    'General demand',
    [generalVa, 'va'],
    tiers,
    tables.lightingDemand.citation,
  );
  const fixed = ofKind(loads, 'appliance');
  const fixedShare = countOf(fixed) >= 4 ? 0.75 : 1;
  const what = `Fixed appliances, ${countOf(fixed)} counted`;
  const appliances = shareOf(work, what, nameplateVa(fixed), fixedShare, cite.fastenedAppliances);
  const dryers = reduced('Dryers', dryerDemand(ofKind(loads, 'dryer'), threePhase, nec, work));
  const { outsideVa, tableVa } = cookingDemand(ofKind(loads, 'cooking'), threePhase, nec, work);
  const yearRound = {
    general,
    appliances,
    dryers,
    cooking: outsideVa + reduced('Cooking', tableVa),
    continuous: continuousVa(loads, nec, work),
    other: shareOf(work, 'Other loads', nameplateVa(ofKind(loads, 'other')), 1, cite.otherLoads),
    ...(countOf(building.units) > 1 && { house: houseVa(houseLoads, nec, work) }),
  };

  const alwaysOn = [...ofKind(loads, 'appliance', 'continuous', 'other'), ...houseLoads];
  const seasons = seasonsOf(loads, heatPumpLockout).map((season) => {
    const running = [...alwaysOn, ...season.loads];
    const [va, motorVa] = [nameplateVa(season.loads), largestMotorVa(running)];
    return { name: season.name, running, va, motorVa, addedVa: va + MOTOR_SHARE * motorVa };
  });
  const worst = maxBy(seasons, ({ addedVa }) => addedVa);
  for (const season of seasons)
    if (season.va > 0)
      work.step(
        `${season.name}, ${season === worst ? 'which governs' : 'left out'}`,
        season.va,
        'va',
        cite.seasonalLoad,
      );
  const motor = shareOf(work, 'Largest motor', worst.motorVa, MOTOR_SHARE, cite.largestMotor);
  if (seasons.every(({ motorVa }) => motorVa === 0))
    work.inform(
      'no-motor',
      'No load is marked as a motor. The largest one, often a disposer or A/C, adds 25%.',
      cite.largestMotor,
    );

  return {
    lines: { ...yearRound, heatCool: worst.va, motor },
    /** The heavier leg of a 120/240 V service, in its worst season. */
    legAmps: () =>
      Math.max(
        ...seasons.map(
          ({ addedVa, running }) => totalOf(yearRound) + addedVa + imbalanceVa(running),
        ),
      ) / 240,
  };
}
