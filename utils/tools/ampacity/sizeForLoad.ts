import { atMost, exceeds } from '@/utils/arithmetic';
import {
  ampacityOf,
  assumedTerminationC,
  type Installation,
  lowerRating,
  type RatingC,
} from '@/utils/code/ampacity';
import { CONTINUOUS_FACTOR } from '@/utils/code/demand';
import type { Nec } from '@/utils/code/editions';
import { protects, ratingFor } from '@/utils/code/overcurrent';
import { sizesFor } from '@/utils/code/wire';
import { quantity } from '@/utils/form/fields';
import type { Worksheet } from '../worksheet';

export const loadField = quantity('Load', 'amps', { help: 'The whole actual load' });

export const continuousField = quantity('Continuous part', 'amps', {
  default: 0,
  min: 0,
  help: 'Of that, on for 3 hours or more',
});

type Load = Omit<Installation, 'terminationC'> & {
  loadAmps: number;
  continuousAmps: number;
  terminationC?: RatingC;
};

/** The breaker for a load, and the smallest wire that carries the load and that it protects. */
export function sizeForLoad(
  load: Load,
  nec: Nec,
  work: Worksheet<'loadAmps' | 'continuousAmps' | 'sets'>,
) {
  const { loadAmps, continuousAmps, material, sets } = load;
  if (exceeds(continuousAmps, loadAmps))
    work.refuse('continuousAmps', 'This is a part of the load, so it cannot be more than the load');

  const requiredAmps = loadAmps + (CONTINUOUS_FACTOR - 1) * continuousAmps;
  work.step('Load, its continuous part at 125%', requiredAmps, 'amps', nec.cite.continuousLoad);
  const deviceAmps =
    ratingFor(nec, requiredAmps) ??
    work.refuse('loadAmps', 'Past the largest standard breaker: split the load');
  work.step('Breaker or fuse', deviceAmps, 'amps', nec.cite.continuousDevice);

  const run = { ...load, terminationC: load.terminationC ?? assumedTerminationC(deviceAmps) };
  for (const size of sizesFor(material, sets)) {
    const { terminationAmps, adjustedAmps, ampacityAmps } = ampacityOf(nec, size, run);
    if (
      atMost(requiredAmps, terminationAmps) &&
      atMost(loadAmps, adjustedAmps) &&
      protects(nec, deviceAmps, { size, material, ampacityAmps })
    )
      return {
        size,
        run,
        requiredAmps,
        deviceAmps,
        terminationColumnC: lowerRating(run.terminationC, run.insulationC),
        isNextSizeUp: exceeds(deviceAmps, ampacityAmps),
      };
  }
  return work.refuse('sets', 'No wire is large enough: run more wires per phase');
}

export const warnNextSizeUp = (deviceAmps: number, nec: Nec, work: Worksheet) =>
  work.warn(
    'next-size-up',
    `The ${deviceAmps} A breaker is the next size above this wire’s ampacity. That is not allowed on a circuit with several receptacles: there, enter ${deviceAmps} A as the load.`,
    nec.cite.nextSizeUp,
  );
