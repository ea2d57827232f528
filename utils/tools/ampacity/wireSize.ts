import { isSmaller } from '@/utils/code/wire';
import { choice } from '@/utils/form/fields';
import { setsName, sizeName } from '@/utils/format/wire';
import { defineTool } from '../define';
import { materialField, ratingOptions, setsField } from '../wireFields';
import { CONDITION_TIPS, conditionFields, derate, insulationField } from './conditions';
import { continuousField, loadField, sizeForLoad, warnNextSizeUp } from './sizeForLoad';
import { noteSmallConductor, writeAmpacity } from './wireWriteUp';

const LARGEST_STOCKED = '600';

export const wireSize = defineTool({
  moreHint: 'parallel sets, rooftop',
  tips: [...CONDITION_TIPS, 'Motors and air conditioners follow their own rules (240.4(G)).'],
  fields: {
    loadAmps: loadField,
    continuousAmps: continuousField,
    material: materialField,
    conductorCount: conditionFields.conductorCount,
    insulationC: insulationField,
    terminationC: choice('Terminals', ratingOptions([60, 75, 90]), {
      optional: true,
      blankLabel: 'Auto',
      blankWord: 'auto',
      help: 'Auto is 60 °C up to 100 A, then 75 °C',
    }),
    ambient: conditionFields.ambient,
    tempUnit: conditionFields.tempUnit,
    sets: setsField,
    roofHeightIn: conditionFields.roofHeightIn,
    xhhw2: conditionFields.xhhw2,
  },

  compute(input, nec, work) {
    const { material, sets, terminationC } = input;
    const factors = derate(input, nec, work);
    const { size, run, isNextSizeUp, ...sizing } = sizeForLoad(
      { ...input, factor: factors.totalFactor },
      nec,
      work,
    );
    const amps = writeAmpacity(size, run, nec, work);
    if (isSmaller(LARGEST_STOCKED, size))
      work.line(`${sizeName(size)} is seldom stocked`, 'Try parallel sets', nec.cite.parallel);

    if (isNextSizeUp) warnNextSizeUp(sizing.deviceAmps, nec, work);
    if (terminationC === undefined)
      work.inform(
        'termination-assumed',
        `Terminals were taken as ${run.terminationC} °C. Up to 100 A, gear marked 75 °C may allow a smaller wire.`,
        nec.cite.terminations,
      );
    noteSmallConductor(size, material, nec, work);
    if (sets > 1)
      work.inform(
        'parallel',
        'Make every set the same length, size and metal. Sets that share a raceway all go in the wire count.',
        nec.cite.parallel,
      );

    return {
      values: { ...factors, ...sizing, ...amps, size },
      answer: setsName(size, material, sets),
      detail: `${sizing.deviceAmps} A breaker`,
      why: `The smallest wire for this load and breaker. It may carry ${work.show(amps.ampacityAmps, 'ampacity')} on ${sizing.terminationColumnC} °C terminals.`,
      reference: nec.tables.ampacity.citation,
    };
  },
});
