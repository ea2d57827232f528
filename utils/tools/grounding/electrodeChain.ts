import type { ElectrodeType } from '@/types/figure';
import { certain } from '@/utils/arithmetic';
import { type Electrode, limited } from '@/utils/code/grounding';
import { isSmaller, largestOf, type Metal, type WireSize } from '@/utils/code/wire';
import { electrodeName } from './electrodes';

export type ElectrodeRow = Electrode & {
  from?: number;
  material?: Metal;
  ferrousRaceway?: boolean;
};
export type Conductor = ReturnType<typeof sizeConductors>[number];

/** For each electrode: itself and all that are run onward from it, directly or not. */
function servedBy(electrodes: readonly ElectrodeRow[]) {
  const served = electrodes.map((electrode) => [electrode]);
  // A row only runs from an earlier one, so one backward pass gathers every branch.
  for (let index = electrodes.length - 1; index > 0; index--)
    served[electrodes[index]?.from ?? -1]?.push(...certain(served[index]));
  return served;
}

/** One conductor per electrode, each sized for everything that it serves. */
export function sizeConductors(
  electrodes: readonly ElectrodeRow[],
  tableSizes: Record<Metal, WireSize>,
  gecMaterial: Metal,
) {
  return servedBy(electrodes).map((served, index) => {
    const electrode = certain(served[0]);
    const material = electrode.material ?? gecMaterial;
    const tableSize = tableSizes[material];
    const limitedSize = largestOf(served.map((each) => limited(tableSize, each, material)));
    const isSoleConnection = served.every(({ type }) => type === electrode.type);
    const size = isSoleConnection ? limitedSize : tableSize;
    const start = electrodes[electrode.from ?? -1];
    const touches: ElectrodeType[] = start ? [start.type, electrode.type] : [electrode.type];
    return {
      ...electrode,
      name: electrodeName(electrodes, index),
      fromName:
        electrode.from === undefined ? undefined : electrodeName(electrodes, electrode.from),
      touches,
      material,
      size,
      alternateSize: isSmaller(limitedSize, size) ? limitedSize : null,
      isCapped: isSmaller(size, tableSize),
      losesLimit: isSmaller(limited(tableSize, electrode, material), size),
    };
  });
}
