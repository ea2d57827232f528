import { certain } from '@/utils/arithmetic';
import type { Nec } from '@/utils/code/editions';
import { choice, labelled } from '@/utils/form/fields';
import { TRADE_SIZE_OPTIONS } from '../conduit/conduitFields';
import { defineTool } from '../define';

export const noListedRadius = (tradeSize: string) =>
  tradeSize === '3/8' ? 'The table of radii starts at 1/2 in' : undefined;

export const radiiOf = (nec: Nec, tradeSize: string) =>
  certain(nec.tables.bendRadius.rows.find((row) => row.tradeSize === tradeSize));

export const bendRadius = defineTool({
  showsFractions: true,
  tips: [
    'EMT uses the one-shot figure (358.24). RMC, IMC and PVC go by how they are bent (344.24, 342.24, 352.24). FMC, LFMC, LFNC and ENT use the other (348.24, 350.24, 356.24, 362.24). HDPE has its own table, 354.24.',
    'A bender’s take-up is not its radius.',
  ],
  fields: {
    tradeSize: choice('Trade size', TRADE_SIZE_OPTIONS, { rejects: noListedRadius }),
    bender: choice('Bent with', labelled({ 'one-shot': 'One-shot or full shoe', other: 'Other' }), {
      default: 'other',
    }),
  },

  compute({ tradeSize, bender }, nec, work) {
    const { oneShotIn, otherIn } = radiiOf(nec, tradeSize);
    const { citation } = nec.tables.bendRadius;
    work.step('One-shot or full-shoe bender', oneShotIn, 'inches', citation);
    work.step('Other bends', otherIn, 'inches', citation);
    work.inform(
      'max-360',
      'At most 360° of bends between pull points, offsets included.',
      nec.cite.totalBends,
    );
    const radiusIn = bender === 'one-shot' ? oneShotIn : otherIn;
    return {
      values: { radiusIn, oneShotIn, otherIn },
      answer: work.show(radiusIn, 'inches'),
      why: `The least radius for ${tradeSize} in conduit, to its centerline.`,
      reference: citation,
    };
  },
});
