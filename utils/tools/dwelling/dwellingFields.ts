import type { RowsOptions } from '@/types/field';
import { count, type Input, onPage, quantity, rows, toggle } from '@/utils/form/fields';
import { numberIn } from '@/utils/form/number';
import { rowsIn } from '@/utils/form/resolve';
import { show } from '@/utils/format/quantity';
import { plural } from '@/utils/format/words';
import { ALL_KINDS, loadRows } from './loadFields';
import { HEAT_AND_COOLING } from './loads';
import { systemField } from './system';

const floorFields = {
  areaFt2: quantity('Floor area', 'ft2', {
    max: 100_000,
    wide: true,
    help: 'Outside measure. Leave out the garage, open porches and space that cannot be finished',
  }),
  smallApplianceCircuits: count('Small-appliance circuits', { default: 2, min: 2, max: 50 }),
  laundryCircuits: count('Laundry circuits', { default: 1, min: 0, max: 50 }),
};

const unitLoads = (options: Partial<RowsOptions>) =>
  loadRows(
    'Loads',
    ALL_KINDS,
    {
      Range: { kind: 'cooking' },
      Cooktop: { kind: 'cooking' },
      Oven: { kind: 'cooking' },
      Dryer: { kind: 'dryer' },
      'Water heater': { kind: 'appliance' },
      Dishwasher: { kind: 'appliance' },
      Disposer: { kind: 'appliance', motor: true },
      Appliance: { kind: 'appliance' },
      'EV charger': { kind: 'continuous' },
      Other: { kind: 'other' },
      'A/C': { kind: 'cooling' },
      'Heat pump': { kind: 'heat-pump' },
      'Backup heat': { kind: 'backup-heat' },
      Heat: { kind: 'heat' },
      'Storage heat': { kind: 'storage-heat' },
    },
    { help: 'Electric only. Gas appliances and the washer get no row', ...options },
  );

const heatPumpLockout = toggle('Heat pump lockout', {
  help: 'The compressor and backup heat cannot run together',
});

/** Only the optional methods ask this. */
export const continuousInGeneral = toggle('Demand factor on continuous loads', {
  more: true,
  help: 'Off counts an EV charger at 125%, the safer reading',
});

export const houseFields = {
  ...onPage('Home', {
    ...floorFields,
    areaFt2: { ...floorFields.areaFt2, label: 'Floor area, 120/240 V house' },
  }),
  loads: unitLoads({
    pageOf({ kind }) {
      if (kind === 'cooking') return 'Cooking';
      return HEAT_AND_COOLING.some((each) => each === kind) ? 'Heat, A/C' : 'Appliances';
    },
  }),
  ...onPage('Heat, A/C', { heatPumpLockout }),
};

export const buildingFields = {
  ...onPage('Units', {
    units: rows(
      'Unit types',
      {
        count: count('Units of this type', { default: 1, max: 500, wide: true }),
        ...floorFields,
        loads: unitLoads({}),
      },
      {
        noun: 'unit type',
        min: 1,
        help: 'Describe one unit of each type',
        summaryOf: ({ count = 1, areaFt2, loads }) =>
          `${String(count)} × ${show(numberIn(areaFt2, 'ft2'), 'ft2')}, ${plural(rowsIn(loads).length, 'load')}`,
      },
    ),
  }),
  ...onPage('House loads', {
    houseLoads: loadRows(
      'House loads',
      ['continuous', 'other'],
      {
        Lighting: { kind: 'continuous' },
        'EV charger': { kind: 'continuous' },
        Elevator: { kind: 'other', motor: true },
        Laundry: { kind: 'other' },
        Other: { kind: 'other' },
      },
      { help: 'What the common areas use' },
    ),
  }),
  ...onPage('Service', { system: systemField, heatPumpLockout }),
};

export type House = Input<typeof houseFields>;
export type Apartments = Input<typeof buildingFields>;

export const LOAD_TIPS = [
  'Heat and water heaters are continuous on their branch circuits only, so they take no 125% here.',
  'A load up to 2,400 VA is taken as 120 V, which loads the neutral. Set baseboard heat to 240 V.',
];
