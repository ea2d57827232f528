import { exceeds } from '@/utils/arithmetic';
import {
  ampacityOf,
  citedAmps,
  type Installation,
  lowerRating,
  type RatingC,
} from '@/utils/code/ampacity';
import type { Nec } from '@/utils/code/editions';
import { smallConductorLimit } from '@/utils/code/overcurrent';
import type { Metal, WireSize } from '@/utils/code/wire';
import { formatNumber } from '@/utils/format/quantity';
import { shortWireName } from '@/utils/format/wire';
import type { Worksheet } from '../worksheet';

type Run = Omit<Installation, 'terminationC'> & { terminationC?: RatingC };

/** A wire's ampacity, step by step. Without `terminationC` the terminals are not checked. */
export function writeAmpacity(size: WireSize, run: Run, nec: Nec, work: Worksheet) {
  const { material, insulationC, terminationC, factor, sets } = run;
  const base = citedAmps(nec, size, material, insulationC);
  const baseAmps = work.step(`Base ampacity of ${shortWireName(size, material)}`, base, 'ampacity');
  const amps = ampacityOf(nec, size, { ...run, terminationC: terminationC ?? insulationC });
  const { adjustedAmps, terminationAmps, ampacityAmps } = amps;
  const allSets = sets > 1 ? ` × ${sets} sets` : '';
  const product = `${baseAmps} × ${formatNumber(factor, 4)}${allSets}`;
  work.step(`Adjusted ampacity: ${product}`, adjustedAmps, 'ampacity', nec.cite.derating);
  if (terminationC === undefined)
    return { baseAmps, adjustedAmps, terminationAmps: null, ampacityAmps: adjustedAmps };

  const column = lowerRating(terminationC, insulationC);
  work.step(
    `At ${column} °C terminals${allSets}`,
    terminationAmps,
    'ampacity',
    nec.cite.terminations,
  );
  if (exceeds(adjustedAmps, terminationAmps))
    work.inform(
      'termination-limited',
      `The terminals hold this wire to ${work.show(ampacityAmps, 'ampacity')}.`,
      nec.cite.terminations,
    );
  if (terminationC === 90)
    work.warn(
      'termination-90',
      'Breakers and panels are rated 75 °C at most. Use 90 °C only where both ends are so marked.',
      nec.cite.terminations,
    );
  return { baseAmps, ...amps };
}

export function noteSmallConductor(size: WireSize, metal: Metal, nec: Nec, work: Worksheet) {
  const limit = smallConductorLimit(nec, size, metal);
  if (limit === undefined) return null;
  work.inform(
    'small-conductor',
    `Whatever its ampacity, ${shortWireName(size, metal)} takes no breaker or fuse over ${limit} A. Derating can lower that further.`,
    nec.tables.smallConductorLimit.citation,
  );
  return limit;
}
