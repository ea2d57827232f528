import { exceeds } from '@/utils/arithmetic';
import { ampacityOf, assumedTerminationC, lowerRating, tableAmps } from '@/utils/code/ampacity';
import { protects, ratingFor, ratingWithin } from '@/utils/code/overcurrent';
import { choice } from '@/utils/form/fields';
import { show } from '@/utils/format/quantity';
import { wireName } from '@/utils/format/wire';
import { defineTool } from '../define';
import { materialField, notBuildingWire, ratingOptions, SIZES } from '../wireFields';
import {
  CONDITION_TIPS,
  conditionFields,
  derate,
  describeFactors,
  insulationField,
} from './conditions';
import { noteSmallConductor, writeAmpacity } from './wireWriteUp';

export const ampacity = defineTool({
  moreHint: 'rooftop, XHHW-2',
  tips: CONDITION_TIPS,
  fields: {
    size: choice('Wire size', SIZES, { rejects: notBuildingWire('material') }),
    material: materialField,
    insulationC: insulationField,
    terminationC: choice('Terminals', ratingOptions([60, 75, 90]), {
      optional: true,
      blankLabel: 'Not known',
      blankWord: 'auto',
      help: 'The lower rating of the two ends',
    }),
    ...conditionFields,
  },

  compute(input, nec, work) {
    const { size, material, insulationC, terminationC } = input;
    const factors = derate(input, nec, work);
    const run = { material, insulationC, terminationC, factor: factors.totalFactor, sets: 1 };
    const amps = writeAmpacity(size, run, nec, work);
    const limit = noteSmallConductor(size, material, nec, work);

    const terminals = terminationC ?? assumedTerminationC(tableAmps(nec, size, material, 75));
    const column = `${lowerRating(terminals, insulationC)} °C`;
    const { ampacityAmps } = ampacityOf(nec, size, { ...run, terminationC: terminals });
    const maxDeviceAmps = ratingWithin(nec, Math.min(ampacityAmps, limit ?? Infinity)) ?? null;
    const next = ratingFor(nec, ampacityAmps) ?? Infinity;
    const takesNext =
      exceeds(next, ampacityAmps) && protects(nec, next, { size, material, ampacityAmps });

    const device = `on ${column} terminals`;
    work.line(
      `Largest breaker ${device}`,
      show(maxDeviceAmps, 'amps'),
      nec.cite.conductorProtection,
    );
    if (takesNext)
      work.step(`Next size up ${device}, where allowed`, next, 'amps', nec.cite.nextSizeUp);
    if (terminationC === undefined)
      work.warn(
        'termination-unchecked',
        `Terminals were not checked, and usually allow less than this. The breaker sizes assume ${column} terminals.`,
        nec.cite.terminations,
      );

    return {
      values: {
        ...factors,
        ...amps,
        smallConductorLimitAmps: limit,
        maxDeviceAmps,
        nextUpDeviceAmps: takesNext ? next : null,
      },
      answer: work.show(amps.ampacityAmps, 'ampacity'),
      why: exceeds(amps.adjustedAmps, amps.ampacityAmps)
        ? `What ${wireName(size, material)} may carry, held down by its ${column} terminals.`
        : `What ${wireName(size, material)} may carry: ${amps.baseAmps} A × ${describeFactors(factors)}.`,
      reference: nec.tables.ampacity.citation,
    };
  },
});
