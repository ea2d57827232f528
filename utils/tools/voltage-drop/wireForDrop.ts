import { atMost } from '@/utils/arithmetic';
import { isSmaller, tooSmallToParallel, type WireSize } from '@/utils/code/wire';
import { setsName, sizeName } from '@/utils/format/wire';
import { continuousField, loadField, sizeForLoad, warnNextSizeUp } from '../ampacity/sizeForLoad';
import { defineTool } from '../define';
import { materialField } from '../wireFields';
import { dropPerAmpFoot, writeDrop, writeWire } from './drop';
import { DROP_TIPS, lengthFt, maxDropPercent, runOptions, supplyFields } from './dropFields';
import { impedanceOf, table9Sizes } from './impedance';

export const wireForDrop = defineTool({
  moreHint: 'continuous load, raceway, power factor, sets',
  tips: DROP_TIPS,
  fields: {
    loadAmps: loadField,
    lengthFt,
    ...supplyFields,
    maxDropPercent,
    material: materialField,
    continuousAmps: { ...continuousField, more: true },
    ...runOptions,
  },

  compute(input, nec, work) {
    const { loadAmps, lengthFt, sourceVolts, maxDropPercent, material, sets } = input;
    const forLoad = sizeForLoad({ ...input, insulationC: 75, factor: 1 }, nec, work);
    const { size: ampacitySize, deviceAmps, requiredAmps } = forLoad;
    const forLoadLabel = `Smallest for the load, at ${forLoad.terminationColumnC} °C`;
    work.line(forLoadLabel, sizeName(ampacitySize), nec.tables.ampacity.citation);

    const sizes = table9Sizes(nec, material).filter((size) => !tooSmallToParallel(size, sets));
    const carriesLoad = (size: WireSize) => !isSmaller(size, ampacitySize);
    const nextListed =
      sizes.find(carriesLoad) ??
      work.refuse('sets', 'This load needs wire past 1000 kcmil. Run more wires per phase');
    const withinDrop = sizes.filter((size) => {
      const { zOhmsPerKft } = impedanceOf(nec, size, input);
      const dropVolts = dropPerAmpFoot(zOhmsPerKft, input) * lengthFt * loadAmps;
      return atMost((100 * dropVolts) / sourceVolts, maxDropPercent);
    });
    const size =
      withinDrop.find(carriesLoad) ??
      work.refuse(
        'lengthFt',
        'No wire keeps the drop that low over this length. Add parallel sets',
      );
    const [dropSize = size] = withinDrop;
    const allowed = work.show(maxDropPercent, 'percent');
    const { citation } = nec.tables.impedance;
    work.line(`Smallest for a ${allowed} drop`, sizeName(dropSize), citation);
    if (nextListed !== ampacitySize)
      work.line(
        `The table lacks ${sizeName(ampacitySize)}, so at least`,
        sizeName(nextListed),
        citation,
      );

    const run = { ...input, size };
    const { values, drop, common } = writeDrop(
      run,
      { ...run, ...writeWire(run, nec, work) },
      nec,
      work,
    );
    const isUpsized = size !== ampacitySize;
    if (isUpsized)
      work.warn(
        'upsize-egc',
        'The wire is upsized, so its equipment ground must grow in proportion. Check that it fits the lugs.',
        nec.cite.egcUpsizing,
      );
    else if (forLoad.isNextSizeUp) warnNextSizeUp(deviceAmps, nec, work);

    const governedBy = isSmaller(ampacitySize, dropSize) ? 'drop' : 'ampacity';
    const ground = {
      deviceAmps,
      circuitSize: size,
      circuitMaterial: material,
      sets,
      loadAmps: requiredAmps,
    };
    return {
      ...common,
      values: { ...values, size, ampacitySize, dropSize, governedBy },
      answer: setsName(size, material, sets),
      detail: `drops ${drop}`,
      why:
        governedBy === 'drop'
          ? `Up from ${sizeName(ampacitySize)}, to keep the drop within ${allowed}.`
          : `The load sets the size, on a ${deviceAmps} A breaker. The drop is within ${allowed}.`,
      handoff: isUpsized
        ? {
            label: 'Size the equipment ground for this wire',
            toolId: 'egc',
            inputs: { ...ground, ...(input.terminationC && { terminationC: input.terminationC }) },
          }
        : undefined,
    };
  },
});
