import { exceeds, sumBy } from '@/utils/arithmetic';
import { rowForCount } from '@/utils/code/demand';
import type { Nec } from '@/utils/code/editions';
import { onPage } from '@/utils/form/fields';
import { defineTool } from '../define';
import { scratchSheet, type Worksheet } from '../worksheet';
import { type Building, writeApartments, writeHouse } from './building';
import { SMALLEST_COOKING_VA } from './cooking';
import { buildingFields, continuousInGeneral, houseFields, LOAD_TIPS } from './dwellingFields';
import {
  countOf,
  HEAT_AND_COOLING,
  largestMotorVa,
  type LoadKind,
  nameplateVa,
  ofKind,
  seasonsOf,
} from './loads';
import { sizeService } from './service';
import { standardService } from './standard';
import { standardLoad } from './standardMethod';
import { continuousVa, houseVa, inTiers, MOTOR_SHARE, shareOf, totalOf } from './terms';

const GENERAL_TIERS = [
  { upTo: 10_000, percent: 100 },
  { upTo: null, percent: 40 },
];
const ASSUMED_COOKING_VA = 8000;

/** What takes the demand factor apart from heating and cooling, and the continuous load that does not. */
function yearRoundLoad({ generalVa, loads }: Building, pools: boolean, nec: Nec, work: Worksheet) {
  if (ofKind(loads, 'continuous').length > 0)
    work.warn(
      'continuous-optional',
      pools
        ? 'Continuous loads take the demand factor, as the text reads. They draw full current for hours, so many inspectors want 125%.'
        : 'Continuous loads are counted at 125%, outside the demand factor. Read literally, the text allows less: see More options.',
      nec.cite.continuousFeeder,
    );
  const kinds: LoadKind[] = ['cooking', 'dryer', 'appliance', 'other'];
  if (pools) kinds.push('continuous');
  return {
    pooledVa: generalVa + nameplateVa(ofKind(loads, ...kinds)),
    continuous: pools ? 0 : continuousVa(loads, nec, work),
  };
}

function heatingOrCooling({ loads, heatPumpLockout }: Building, nec: Nec, work: Worksheet) {
  const cite = nec.cite.optionalHeatCool;
  const term = (what: string, share: number, ...kinds: LoadKind[]) =>
    shareOf(work, what, nameplateVa(ofKind(loads, ...kinds)), share, cite);

  const coolingVa = term('Cooling', 1, 'cooling', 'heat-pump');
  const [pump, backup] = [
    term('Heat pump', 1, 'heat-pump'),
    term('Backup heat', 0.65, 'backup-heat'),
  ];
  const heaters = countOf(ofKind(loads, 'heat'));
  const heating = [
    heatPumpLockout ? Math.max(pump, backup) : pump + backup,
    term(`Electric heat, ${heaters} controlled`, heaters >= 4 ? 0.4 : 0.65, 'heat'),
    term('Storage heat', 1, 'storage-heat'),
  ].filter((va) => va > 0);
  if (heating.length > 1)
    work.inform('mixed-heat', 'The heating systems are added, as all run on a cold night.', cite);

  const va = Math.max(coolingVa, sumBy(heating, Number));
  return va > 0 ? work.step('The larger of heating and cooling', va, 'va', cite) : 0;
}

export const dwellingOptional = defineTool({
  moreHint: 'EV charger reading',
  tips: LOAD_TIPS,
  fields: { ...houseFields, ...onPage('Appliances', { continuousInGeneral }) },

  compute(house, nec, work) {
    const building = writeHouse(house, nec, work);
    const { pooledVa, continuous } = yearRoundLoad(building, house.continuousInGeneral, nec, work);
    const cite = nec.cite.optionalGeneral;
    const connectedVa = work.step('General load and appliances', pooledVa, 'va', cite);
    const lines = {
      general: inTiers(work, 'Their demand', [connectedVa, 'va'], GENERAL_TIERS, cite),
      heatCool: heatingOrCooling(building, nec, work),
      continuous,
    };
    const lineNames = { general: 'General load and appliances' };
    const demand = { lines, lineNames, method: 'optional', reference: nec.cite.optionalMethod };
    const service = sizeService(demand, building, 'loads', nec, work);
    return { ...service, values: { ...service.values, connectedVa } };
  },
});

function assumedCookingVa({ units }: Building, nec: Nec, work: Worksheet) {
  const without = units.filter(
    ({ loads }) => !ofKind(loads, 'cooking').some(({ ratingVa }) => ratingVa > SMALLEST_COOKING_VA),
  );
  if (without.length === 0) return 0;
  const cite = nec.cite.multifamilyCooking;
  work.inform(
    'cooking-assumed',
    'Each unit without electric cooking had 8,000 VA added. The lower of this and the standard method is then allowed.',
    cite,
  );
  const count = countOf(without);
  return work.step(`Cooking assumed: ${count} × 8,000 VA`, count * ASSUMED_COOKING_VA, 'va', cite);
}

export const multifamilyOptional = defineTool({
  moreHint: 'EV charger reading',
  tips: LOAD_TIPS,
  fields: { ...buildingFields, ...onPage('Service', { continuousInGeneral }) },

  compute(apartments, nec, work) {
    const { cite } = nec;
    const unitCount = countOf(apartments.units);
    if (unitCount < 3) work.refuse('units', 'This method needs 3 or more units. Use Standard');
    const unheated = apartments.units.findIndex(
      ({ loads }) => ofKind(loads, ...HEAT_AND_COOLING).length === 0,
    );
    if (unheated >= 0)
      work.refuse(
        `units.${unheated}.loads`,
        'This method needs electric heat or A/C in every unit',
      );

    const building = writeApartments(apartments, nec, work);
    const { units, houseLoads, heatPumpLockout } = building;
    const { pooledVa, continuous } = yearRoundLoad(
      building,
      apartments.continuousInGeneral,
      nec,
      work,
    );
    work.step('General load and appliances, all units', pooledVa, 'va', cite.multifamilyConnected);
    const seasonalVa = sumBy(
      units,
      ({ count, loads }) =>
        count *
        Math.max(...seasonsOf(loads, heatPumpLockout).map((each) => nameplateVa(each.loads))),
    );
    work.step('Each unit’s larger of heat and A/C', seasonalVa, 'va', cite.multifamilyConnected);
    const assumedVa = assumedCookingVa(building, nec, work);
    const connectedVa = pooledVa + seasonalVa + assumedVa;

    const { rows, citation } = nec.tables.multifamilyDemand;
    const demandPercent = rowForCount(rows, unitCount).percent;
    const lines = {
      units: shareOf(
        work,
        `Demand of ${unitCount} units`,
        connectedVa,
        demandPercent / 100,
        citation,
      ),
      continuous,
      house: houseVa(houseLoads, nec, work),
      motor: shareOf(
        work,
        'Largest house motor',
        largestMotorVa(houseLoads),
        MOTOR_SHARE,
        cite.largestMotor,
      ),
    };
    const optionalVa = totalOf(lines);
    work.inform(
      'one-feeder',
      'No unit may be supplied by two feeders.',
      cite.multifamilyConditions,
    );

    const isStandardLower =
      assumedVa > 0 &&
      exceeds(optionalVa, totalOf(standardLoad(building, nec, scratchSheet(work)).lines));
    if (isStandardLower)
      work.step(
        'Optional total, above the standard one below',
        optionalVa,
        'va',
        cite.multifamilyCooking,
      );
    const method = isStandardLower ? 'standard' : 'optional';
    const service = isStandardLower
      ? standardService(building, 'units', nec, work)
      : sizeService({ lines, method, reference: citation }, building, 'units', nec, work);
    return {
      ...service,
      values: { ...service.values, connectedVa, demandPercent, optionalVa, method },
    };
  },
});
