import type { Answer } from '@/types/outcome';
import { exceeds, roundHalfUp } from '@/utils/arithmetic';
import type { Nec } from '@/utils/code/editions';
import { ratingFor } from '@/utils/code/overcurrent';
import type { Worksheet } from '../worksheet';
import type { Building } from './building';
import { countOf } from './loads';
import { divisorOf } from './system';
import { type Lines, listLines, totalOf } from './terms';

type Demand = {
  lines: Lines;
  lineNames?: Record<string, string>;
  legAmps?: number;
  method: string;
  reference: string;
};

/** From a method's lines to the service that they need. An overload is refused on `field`. */
export function sizeService<Name extends string>(
  { lines, lineNames, legAmps, method, reference }: Demand,
  { system, units }: Building,
  field: Name,
  nec: Nec,
  work: Worksheet<NoInfer<Name>>,
): Answer {
  const { cite } = nec;
  const [floorAmps, floorRule] =
    countOf(units) === 1 ? [100, cite.dwellingMinimumService] : [60, cite.otherMinimumService];
  const ratingOf = (amps: number) =>
    ratingFor(nec, roundHalfUp(amps)) ??
    work.refuse(field, 'This comes to more than 6,000 A, the largest standard rating');

  const totalVa = work.step('Calculated load', totalOf(lines), 'va', reference);
  const { volts, words } = divisorOf(system);
  const amps = work.step(`Current: ÷ ${words}`, totalVa / volts, 'loadAmps', cite.roundingAmps);
  if (legAmps !== undefined && exceeds(legAmps, amps))
    work.step('On the heavier leg', legAmps, 'loadAmps', cite.heavierLeg);
  const rating = ratingOf(legAmps ?? amps);
  work.step('Standard rating', rating, 'amps', nec.tables.overcurrentRatings.citation);
  const serviceAmps = Math.max(rating, floorAmps);

  if (serviceAmps > rating) {
    work.step('Least service allowed', floorAmps, 'amps', floorRule);
    work.inform(
      'minimum-service',
      `The code’s ${floorAmps} A minimum sets this size. It binds a service, not the feeder to an apartment figured by the standard method.`,
      floorRule,
    );
  }
  if (serviceAmps > Math.max(ratingOf(amps), floorAmps))
    work.warn(
      'leg-imbalance',
      'The 120 V loads cannot split evenly, so the heavier leg calls for a larger service than the total alone.',
      cite.heavierLeg,
    );

  return {
    values: { totalVa, amps, serviceAmps, lines, ...(legAmps !== undefined && { legAmps }) },
    answer: `${work.show(serviceAmps, 'amps')} minimum`,
    detail: `${work.show(totalVa, 'va')} calculated load`,
    why: `${work.show(amps, 'loadAmps')} at ${system} V by the ${method} method. The next panel sold may be larger.`,
    reference,
    listing: listLines('Load by line', lines, work, lineNames),
  };
}
