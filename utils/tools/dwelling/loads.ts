import { sumBy } from '@/utils/arithmetic';

export const LOAD_KINDS = {
  cooking: { label: 'Cooking', help: 'Range, oven or cooktop' },
  dryer: { label: 'Dryer', help: 'Electric clothes dryer' },
  appliance: { label: 'Fixed appliance', help: 'Water heater, dishwasher, disposer' },
  cooling: { label: 'Air conditioner', help: 'Cooling only' },
  'heat-pump': { label: 'Heat pump', help: 'The compressor' },
  'backup-heat': { label: 'Backup heat', help: 'A heat pump’s strips' },
  heat: { label: 'Electric heat', help: 'Count each separately controlled unit. A furnace is one' },
  'storage-heat': { label: 'Storage heat', help: 'Or heat that runs steadily at full rating' },
  continuous: { label: 'Continuous load', help: 'EV charger, house lighting' },
  other: { label: 'Other load', help: 'Air handler, pool, elevator, common laundry' },
};
export type LoadKind = keyof typeof LOAD_KINDS;

export type Rated = { ratingVa: number; count: number };
export type Load = Rated & { kind: LoadKind; volts: 120 | 240; motor: boolean; name?: string };

export const HEAT_AND_COOLING: LoadKind[] = [
  'cooling',
  'heat-pump',
  'backup-heat',
  'heat',
  'storage-heat',
];

/** Ranges and dryers have tables of their own, and their voltage changes nothing. */
export const hasOwnTable = (kind: unknown) => kind === 'cooking' || kind === 'dryer';

export const ofKind = (loads: readonly Load[], ...kinds: LoadKind[]) =>
  loads.filter(({ kind }) => kinds.includes(kind));
export const nameplateVa = (loads: readonly Rated[]) =>
  sumBy(loads, ({ ratingVa, count }) => ratingVa * count);
export const countOf = (loads: readonly { count: number }[]) => sumBy(loads, ({ count }) => count);

export const largestMotorVa = (loads: readonly Load[]) =>
  loads.reduce((largest, { motor, ratingVa }) => Math.max(largest, motor ? ratingVa : 0), 0);

/** The heating and cooling loads that can run together, winter first. */
export function seasonsOf(loads: readonly Load[], heatPumpLockout: boolean) {
  const winter = (name: string, ...kinds: LoadKind[]) => ({
    name,
    loads: ofKind(loads, 'heat', 'storage-heat', ...kinds),
  });
  const winters = heatPumpLockout
    ? [
        winter('Winter on the heat pump', 'heat-pump'),
        winter('Winter on backup heat', 'backup-heat'),
      ]
    : [winter('Winter', 'heat-pump', 'backup-heat')];
  return [...winters, { name: 'Summer', loads: ofKind(loads, 'cooling', 'heat-pump') }];
}
