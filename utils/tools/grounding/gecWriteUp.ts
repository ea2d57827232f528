import type { Figure } from '@/types/figure';
import type { Nec } from '@/utils/code/editions';
import { shortWireName, sizeName, wireName } from '@/utils/format/wire';
import { joined, listOf } from '@/utils/format/words';
import type { Worksheet } from '../worksheet';
import type { Conductor } from './electrodeChain';
import { limitCitation, noteRuns } from './electrodes';

export type Source = 'service' | 'derived' | 'building';

const EQUIPMENT = { service: 'Service', derived: 'Transformer', building: 'Disconnect' };

/** "the water pipe", but "rod 2". */
const spoken = (name: string) => (/\d$/.test(name) ? '' : 'the ') + name.toLowerCase();
const namesOf = (conductors: readonly Conductor[]) =>
  listOf(conductors.map(({ name }) => spoken(name)));

const route = ({ name, fromName }: Conductor) =>
  fromName ? `Jumper from ${spoken(fromName)} to ${spoken(name)}` : `GEC to ${spoken(name)}`;

export function writeConductors(conductors: readonly Conductor[], nec: Nec, work: Worksheet) {
  for (const conductor of conductors) {
    const { size, material, type, isCapped, losesLimit, fromName } = conductor;
    const reason = joined([
      isCapped ? 'the electrode’s limit' : !losesLimit && 'the table size',
      losesLimit && 'sized for the electrodes beyond it',
    ]);
    const rule = losesLimit
      ? nec.cite.electrodeChain
      : isCapped
        ? limitCitation(type, nec)
        : nec.cite.serviceGec;
    const citation = joined([fromName && nec.cite.electrodeJumper, rule]);
    work.line(`${route(conductor)}: ${reason}`, shortWireName(size, material), citation);
    if (conductor.ferrousRaceway)
      work.line(
        'Bond at each end of its steel conduit',
        shortWireName(size, material),
        nec.cite.ferrousRaceway,
      );
  }
}

/** Every conductor, those of one size named together. */
export function listConductors(conductors: readonly Conductor[]) {
  const wireOf = ({ size, material }: Conductor) => shortWireName(size, material);
  const runs = [...new Set(conductors.map(wireOf))].map(
    (wire) => `${wire} to ${namesOf(conductors.filter((each) => wireOf(each) === wire))}`,
  );
  return runs.join('; ');
}

export function noteConductors(conductors: readonly Conductor[], nec: Nec, work: Worksheet) {
  const runs = conductors.map((each) => ({
    ...each,
    cutBy: each.isCapped ? limitCitation(each.type, nec) : undefined,
  }));
  noteRuns(runs, nec, work);

  const enlarged = conductors.filter((each) => each.losesLimit);
  if (enlarged.length > 0)
    work.warn(
      'limit-lost',
      `The wire to ${namesOf(enlarged)} also serves the electrodes beyond it. Separate runs may be smaller.`,
      nec.cite.electrodeChain,
    );
  const alternates = conductors.flatMap(({ alternateSize, name }) =>
    alternateSize ? `${sizeName(alternateSize)} to ${spoken(name)}` : [],
  );
  if (alternates.length > 0)
    work.inform(
      'chain-disputed',
      `Ask your inspector: many accept ${listOf(alternates)}, as no electrode on that run needs more.`,
      nec.cite.electrodeChain,
    );
  if (conductors.some((each) => each.ferrousRaceway))
    work.warn(
      'ferrous-bond',
      'Bond both ends of the steel conduit, with wire as large as the conductor inside it.',
      nec.cite.ferrousRaceway,
    );
}

export function noteElectrodeSystem(
  conductors: readonly Conductor[],
  source: Source,
  nec: Nec,
  work: Worksheet,
) {
  const besideWater = conductors.filter(({ type }) => type !== 'water');
  if (besideWater.length === 0 && source !== 'derived')
    work.warn(
      'water-supplement',
      'A water pipe needs a second electrode of another kind.',
      nec.cite.waterSupplement,
    );
  if (besideWater.length === 1 && besideWater[0]?.type === 'rod')
    work.warn(
      'second-rod',
      'Add a second rod at least 6 ft away, unless this one tests 25 ohms or less.',
      nec.cite.secondRod,
    );
  if (source === 'derived')
    work.inform(
      'derived-electrode',
      'Use the nearest water pipe or building steel electrode.',
      nec.cite.derivedElectrode,
    );
  if (source === 'building')
    work.inform(
      'building-neutral',
      'Keep neutral and ground apart in this building.',
      nec.cite.buildingNeutral,
    );
}

export function drawElectrodes(
  conductors: readonly Conductor[],
  source: Source,
  supply: string,
): Figure {
  const runs = conductors.map((each) => `${route(each)}: ${wireName(each.size, each.material)}.`);
  return {
    kind: 'electrodes',
    equipment: EQUIPMENT[source],
    supply,
    electrodes: conductors.map(({ name, type, from, size, material }) => ({
      name,
      type,
      from,
      wire: { size, material },
    })),
    description: [`${EQUIPMENT[source]}, ${supply}.`, ...runs].join(' '),
  };
}
