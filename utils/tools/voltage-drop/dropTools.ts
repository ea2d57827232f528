import { atMost, exceeds } from '@/utils/arithmetic';
import { quantity } from '@/utils/form/fields';
import { joined } from '@/utils/format/words';
import { loadField } from '../ampacity/sizeForLoad';
import { defineTool } from '../define';
import { dropPerAmpFoot, OHMS_LAW, showDrop, writeDrop, writeWire } from './drop';
import {
  customZOhmsPerKft,
  DROP_TIPS,
  lengthFt,
  maxDropPercent,
  type Run,
  runOptions,
  supplyFields,
  wireFields,
} from './dropFields';

const traits = { moreHint: 'raceway, power factor, sets, custom Z', tips: DROP_TIPS };
const circuitFields = { ...supplyFields, ...wireFields, ...runOptions, customZOhmsPerKft };

/** Amps × feet that use up the allowed drop. */
const ampFeetAllowed = (zOhmsPerKft: number, run: Run & { maxDropPercent: number }) =>
  (run.sourceVolts * run.maxDropPercent) / 100 / dropPerAmpFoot(zOhmsPerKft, run);

export const voltageDrop = defineTool({
  ...traits,
  fields: {
    loadAmps: loadField,
    lengthFt,
    ...circuitFields,
    upstreamDropPercent: quantity('Drop in the feeder', 'percent', {
      default: 0,
      min: 0,
      max: 50,
      more: true,
      help: 'To check the 5% total',
    }),
  },

  compute(run, nec, work) {
    const loaded = {
      ...run,
      ...writeWire(run, nec, work),
      upstreamPercent: run.upstreamDropPercent,
    };
    const { values, totalPercent, overload, drop, common } = writeDrop(run, loaded, nec, work);
    if (atMost(values.loadVolts, 0))
      work.refuse('lengthFt', 'The whole voltage is lost over this length. Use a larger wire');
    return {
      ...common,
      values: { ...values, totalPercent },
      answer: drop,
      detail: overload || undefined,
      why: `The drop along the run, which leaves ${showDrop(values.loadVolts)} at the load.`,
    };
  },
});

export const maxLength = defineTool({
  ...traits,
  fields: { loadAmps: loadField, maxDropPercent, ...circuitFields },

  compute(run, nec, work) {
    const wire = writeWire(run, nec, work);
    const maxLengthFt = ampFeetAllowed(wire.zOhmsPerKft, run) / run.loadAmps;
    const allowed = work.show(run.maxDropPercent, 'percent');
    work.step(`Length that drops ${allowed}`, maxLengthFt, 'feet', OHMS_LAW);
    const loaded = { ...run, ...wire, lengthFt: maxLengthFt };
    const { values, overload, common } = writeDrop(run, loaded, nec, work);
    return {
      ...common,
      values: { ...values, maxLengthFt },
      answer: work.show(maxLengthFt, 'feet'),
      detail: joined(['one way', overload]),
      why: `The longest run that keeps the drop within ${allowed}.`,
    };
  },
});

export const maxLoad = defineTool({
  ...traits,
  fields: { lengthFt, maxDropPercent, ...circuitFields },

  compute(run, nec, work) {
    const wire = writeWire(run, nec, work);
    const dropLimitedAmps = ampFeetAllowed(wire.zOhmsPerKft, run) / run.lengthFt;
    const allowed = work.show(run.maxDropPercent, 'percent');
    work.step(`Load that drops ${allowed}`, dropLimitedAmps, 'ampacity', OHMS_LAW);
    const maxLoadAmps = Math.min(dropLimitedAmps, wire.wireAmps ?? Infinity);
    const isHeldByAmpacity = exceeds(dropLimitedAmps, maxLoadAmps);
    if (isHeldByAmpacity)
      work.warn(
        'ampacity-governs',
        `Drop alone would allow ${work.show(dropLimitedAmps, 'ampacity')}, which is more than the wire may carry.`,
        nec.tables.ampacity.citation,
      );
    const loaded = { ...run, ...wire, loadAmps: maxLoadAmps };
    const { values, drop, common } = writeDrop(run, loaded, nec, work);
    const governedBy = isHeldByAmpacity ? 'ampacity' : 'drop';
    return {
      ...common,
      values: { ...values, dropLimitedAmps, maxLoadAmps, governedBy },
      answer: work.show(maxLoadAmps, 'ampacity'),
      detail: `limited by ${governedBy}`,
      why: `The largest load for this run. It drops ${drop}.`,
    };
  },
});
