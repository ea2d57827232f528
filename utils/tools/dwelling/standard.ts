import type { Answer } from '@/types/outcome';
import { exceeds } from '@/utils/arithmetic';
import type { Nec } from '@/utils/code/editions';
import { defineTool } from '../define';
import { scratchSheet, type Worksheet } from '../worksheet';
import { type Building, writeApartments, writeHouse } from './building';
import { NEUTRAL_SHARE } from './cooking';
import { buildingFields, houseFields, LOAD_TIPS } from './dwellingFields';
import { countOf, hasOwnTable, type Load } from './loads';
import { sizeService } from './service';
import { standardLoad } from './standardMethod';
import { divisorOf, isThreePhase } from './system';
import { inTiers, listLines, totalOf } from './terms';

const FULL_NEUTRAL_AMPS = 200;
const NEUTRAL_TIERS = [
  { upTo: FULL_NEUTRAL_AMPS, percent: 100 },
  { upTo: null, percent: 70 },
];

const isOneDwelling = ({ units }: Building) => countOf(units) === 1;

export function standardService<Name extends string>(
  building: Building,
  field: Name,
  nec: Nec,
  work: Worksheet<NoInfer<Name>>,
) {
  const { lines, legAmps } = standardLoad(building, nec, work);
  const demand = {
    lines,
    legAmps: isOneDwelling(building) ? legAmps() : undefined,
    method: 'standard',
    reference: nec.cite.standardMethod,
  };
  return sizeService(demand, building, field, nec, work);
}

const onNeutral = (loads: Load[]) =>
  loads.filter(({ volts, kind }) => volts === 120 || hasOwnTable(kind));

function withNeutral(service: Answer, building: Building, nec: Nec, work: Worksheet): Answer {
  const { cite } = nec;
  const { lines: neutralLines, legAmps } = standardLoad(
    { ...building, loads: onNeutral(building.loads), houseLoads: onNeutral(building.houseLoads) },
    nec,
    {
      ...scratchSheet(work),
      step: (label, ...figure) => work.step(`Neutral · ${label}`, ...figure),
    },
    NEUTRAL_SHARE,
  );
  const neutralVa = work.step('Neutral load', totalOf(neutralLines), 'va', cite.neutralLoad);
  const unreducedAmps = neutralVa / divisorOf(building.system).volts;
  const reduce = (what: string, amps: number) =>
    inTiers(work, what, [amps, 'loadAmps'], NEUTRAL_TIERS, cite.neutralOver200);
  const neutralAmps = reduce('Neutral current', unreducedAmps);
  const neutralLegAmps = isOneDwelling(building)
    ? reduce('With the 120 V loads on their legs', legAmps())
    : undefined;

  work.inform(
    'neutral-minimum',
    'A service neutral must also be as large as the code’s least size for it: see Bonding jumpers.',
    cite.serviceNeutral,
  );
  if (exceeds(unreducedAmps, FULL_NEUTRAL_AMPS))
    work.inform('over-200', 'Neutral current past 200 A counts at 70%.', cite.neutralOver200);
  if (isThreePhase(building.system))
    work.warn(
      'wye-neutral',
      'On 208Y/120 V, take no reduction for nonlinear loads, or on a unit’s 3-wire feeder.',
      cite.neutralUnreduced,
    );

  return {
    values: {
      ...service.values,
      neutralLines,
      neutralVa,
      unreducedAmps,
      neutralAmps,
      ...(neutralLegAmps !== undefined && { neutralLegAmps }),
    },
    answer: `${work.show(neutralLegAmps ?? neutralAmps, 'loadAmps')} neutral`,
    detail: `${work.show(neutralVa, 'va')} neutral load`,
    why: `Size the neutral wire for this. The ${building.system} V service is ${service.answer}, for ${service.detail}.`,
    reference: cite.neutralLoad,
    listing: listLines('Neutral load by line', neutralLines, work),
  };
}

const NEUTRAL_TIPS = ['The optional method uses this same neutral.', ...LOAD_TIPS];

export const dwellingStandard = defineTool({
  tips: LOAD_TIPS,
  fields: houseFields,
  compute: (house, nec, work) => standardService(writeHouse(house, nec, work), 'loads', nec, work),
});

export const dwellingNeutral = defineTool({
  tips: NEUTRAL_TIPS,
  fields: houseFields,
  compute(house, nec, work) {
    const building = writeHouse(house, nec, work);
    return withNeutral(standardService(building, 'loads', nec, work), building, nec, work);
  },
});

export const multifamilyStandard = defineTool({
  tips: LOAD_TIPS,
  fields: buildingFields,
  compute: (apartments, nec, work) =>
    standardService(writeApartments(apartments, nec, work), 'units', nec, work),
});

export const multifamilyNeutral = defineTool({
  tips: NEUTRAL_TIPS,
  fields: buildingFields,
  compute(apartments, nec, work) {
    const building = writeApartments(apartments, nec, work);
    return withNeutral(standardService(building, 'units', nec, work), building, nec, work);
  },
});
