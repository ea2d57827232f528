import { formatNumber } from '@/utils/format/quantity';
import { defineTool } from '../define';
import {
  CONDITION_TIPS,
  conditionFields,
  derate,
  describeFactors,
  insulationField,
} from './conditions';

export const derating = defineTool({
  moreHint: 'XHHW-2',
  tips: CONDITION_TIPS,
  fields: {
    insulationC: insulationField,
    ...conditionFields,
    roofHeightIn: { ...conditionFields.roofHeightIn, more: false },
  },

  compute(conditions, nec, work) {
    const values = derate(conditions, nec, work);
    const { ambientCorrection, countAdjustment } = nec.tables;
    return {
      values,
      answer: `× ${formatNumber(values.totalFactor, 4)}`,
      detail: describeFactors(values),
      why: `Multiply the wire’s ${conditions.insulationC} °C ampacity by this. Its terminals may still allow less.`,
      reference: `${ambientCorrection.citation}; ${countAdjustment.citation}`,
    };
  },
});
