import { roundDown } from '@/utils/arithmetic';
import { fillLimitPercent, NIPPLE_PERCENT } from '@/utils/code/conduit';
import { choice } from '@/utils/form/fields';
import { plural } from '@/utils/format/words';
import { defineTool } from '../define';
import { boreOf, boresOf, bundleOf, checkFill, NOTE_7_ALLOWANCE, wiresOf } from './check';
import {
  CONDUIT_TYPES,
  conduitFields,
  FILL_TIPS,
  fromFirstRow,
  intoFirstRow,
  nippleField,
  wireFields,
  wiresField,
} from './conduitFields';
import { writeFill } from './writeUp';

export const conduitFill = defineTool({
  tips: FILL_TIPS,
  adopt: intoFirstRow,
  fields: { ...conduitFields, nipple: nippleField, wires: wiresField },

  compute({ wires, nipple, ...conduit }, nec, work) {
    const bundle = bundleOf(wires.map((wire) => wiresOf(nec, wire, wire.count)));
    const check = checkFill(boreOf(nec, conduit), bundle, nipple);
    const { full, verdict, usage } = writeFill(check, nec, work);
    return {
      values: check.values,
      answer: full,
      detail: verdict,
      why: usage,
      reference: nec.cite.fillLimit,
      verdict: check.values.fits ? undefined : 'fails',
    };
  },
});

export const conduitSize = defineTool({
  tips: FILL_TIPS,
  adopt: intoFirstRow,
  fields: {
    conduitType: choice('Conduit', CONDUIT_TYPES, {
      default: 'EMT',
      wide: true,
      rejects: (type) => (type === 'custom' ? 'Choose a type of conduit to size' : undefined),
    }),
    wires: wiresField,
    nipple: nippleField,
  },

  compute({ conduitType, wires, nipple }, nec, work) {
    const bundle = bundleOf(wires.map((wire) => wiresOf(nec, wire, wire.count)));
    const bore =
      boresOf(nec, conduitType).find(
        (each) => each.tradeSize !== '3/8' && checkFill(each, bundle, nipple).values.fits,
      ) ??
      work.refuse(
        'wires',
        `No size of ${conduitType} holds these. Try another type, or parallel runs`,
      );
    const check = checkFill(bore, bundle, nipple);
    const { full, verdict, usage } = writeFill(check, nec, work);
    const { tradeSize, metricDesignator } = bore;
    return {
      values: { ...check.values, tradeSize, metricDesignator },
      answer: bore.name,
      detail: `${full}, ${verdict}`,
      why: `The smallest that fits (metric ${metricDesignator}). ${usage}`,
      reference: nec.cite.fillLimit,
    };
  },
});

export const conduitMaxWires = defineTool({
  tips: FILL_TIPS,
  adopt: fromFirstRow,
  fields: { ...conduitFields, nipple: nippleField, ...wireFields },

  compute(input, nec, work) {
    const bore = boreOf(nec, input);
    const wire = wiresOf(nec, input, 1);
    const checkOf = (count: number) =>
      checkFill(bore, bundleOf([{ ...wire, count }]), input.nipple);
    const percent = input.nipple ? NIPPLE_PERCENT : fillLimitPercent(Infinity);
    const most = roundDown(((percent / 100) * bore.areaIn2) / wire.areaIn2 + NOTE_7_ALLOWANCE);
    // One or two wires have limits of their own, so a smaller count can fail where a larger passes.
    const maxCount =
      [most, most - 1, 2, 1].find((count) => count >= 1 && checkOf(count).values.fits) ?? 0;

    const check = checkOf(maxCount || 1);
    const { full, verdict } = writeFill(check, nec, work);
    return {
      values: { ...check.values, maxCount },
      answer: plural(maxCount, wire.isCable ? 'cable' : 'wire'),
      detail: maxCount > 0 ? `${full}, ${verdict}` : `even one is ${verdict}`,
      why: `The most of ${wire.name} in ${bore.name}, grounds included.`,
      reference: nec.cite.fillLimit,
      verdict: maxCount > 0 ? undefined : 'fails',
    };
  },
});
