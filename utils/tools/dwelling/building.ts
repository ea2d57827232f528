import { sumBy } from '@/utils/arithmetic';
import type { Nec } from '@/utils/code/editions';
import { joined, plural } from '@/utils/format/words';
import type { Worksheet } from '../worksheet';
import type { Apartments, House } from './dwellingFields';
import { describeLoad, loadName, warnIfNotVa } from './loadFields';
import { countOf, type Load } from './loads';
import type { System } from './system';

const VA_PER_FT2 = 3;
const VA_PER_CIRCUIT = 1500;

export type Unit = { count: number; generalVa: number; loads: Load[] };

/** A house or an apartment building, with every unit's loads pooled. */
export type Building = {
  units: Unit[];
  generalVa: number;
  loads: Load[];
  houseLoads: Load[];
  system: System;
  heatPumpLockout: boolean;
};

function writeLoads(loads: Load[], where: string | undefined, work: Worksheet) {
  warnIfNotVa(
    loads.map(({ ratingVa }) => ratingVa),
    work,
  );
  for (const load of loads) {
    const label = `${joined([where, loadName(load)])}: ${describeLoad(load)}`;
    work.step(label, load.ratingVa * load.count, 'va', 'Nameplate');
  }
}

function writeUnit(
  unit: Apartments['units'][number],
  where: string | undefined,
  nec: Nec,
  work: Worksheet,
) {
  const { areaFt2, smallApplianceCircuits, laundryCircuits, count, loads } = unit;
  const circuits = smallApplianceCircuits + laundryCircuits;
  const sum = `${work.show(areaFt2, 'ft2')} × ${VA_PER_FT2} VA + ${circuits} circuits × ${work.show(VA_PER_CIRCUIT, 'va')}`;
  const generalVa = VA_PER_FT2 * areaFt2 + VA_PER_CIRCUIT * circuits;
  const what = where ? `${where} (${plural(count, 'unit')}), general load of one` : 'General load';
  work.step(`${what}: ${sum}`, generalVa, 'va', nec.cite.generalLoad);
  writeLoads(loads, where, work);
  if (laundryCircuits === 0)
    work.warn(
      'no-laundry',
      'A dwelling may go without a laundry circuit only under the code’s exceptions.',
      nec.cite.laundryCircuit,
    );
  return { count, generalVa, loads };
}

const pooled = (units: Unit[]) => ({
  units,
  generalVa: sumBy(units, (unit) => unit.count * unit.generalVa),
  loads: units.flatMap((unit) =>
    unit.loads.map((load) => ({ ...load, count: load.count * unit.count })),
  ),
});

export const writeHouse = (house: House, nec: Nec, work: Worksheet): Building => ({
  ...pooled([writeUnit({ ...house, count: 1 }, undefined, nec, work)]),
  houseLoads: [],
  system: '120/240',
  heatPumpLockout: house.heatPumpLockout,
});

export function writeApartments(
  { units, houseLoads, system, heatPumpLockout }: Apartments,
  nec: Nec,
  work: Worksheet<'units'>,
): Building {
  if (countOf(units) < 2)
    work.refuse('units', 'Enter 2 or more units, or use the one-family tools');
  const written = units.map((unit, index) => writeUnit(unit, `Type ${index + 1}`, nec, work));
  writeLoads(houseLoads, 'House', work);
  if (houseLoads.length === 0)
    work.warn(
      'no-house-load',
      'No house loads are entered. Most buildings have hall and outdoor lighting at least.',
      nec.cite.otherLoads,
    );
  return { ...pooled(written), houseLoads, system, heatPumpLockout };
}
