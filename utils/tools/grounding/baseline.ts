import { atMost } from '@/utils/arithmetic';
import { ampacityOf, type Installation } from '@/utils/code/ampacity';
import type { Nec } from '@/utils/code/editions';
import { protects } from '@/utils/code/overcurrent';
import { areaOf, sizesFor, type WireSize } from '@/utils/code/wire';

export type Wires = { size: WireSize; sets: number };

/** What hot wires must do. Only a general circuit's device has to protect them. */
export type Duty = Omit<Installation, 'sets'> & { loadAmps: number; deviceAmps?: number };

export const totalArea = ({ size, sets }: Wires) => areaOf(size) * sets;

export const wiresAmpacity = (nec: Nec, { size, sets }: Wires, duty: Duty) =>
  ampacityOf(nec, size, { ...duty, sets }).ampacityAmps;

export function passes(nec: Nec, wires: Wires, duty: Duty) {
  const { loadAmps, deviceAmps, material } = duty;
  const ampacityAmps = wiresAmpacity(nec, wires, duty);
  return (
    atMost(loadAmps, ampacityAmps) &&
    (deviceAmps === undefined ||
      protects(nec, deviceAmps, { size: wires.size, material, ampacityAmps }))
  );
}

/** The least wire that would have been enough; the installed wires if nothing smaller is. */
export function searchBaseline(nec: Nec, installed: Wires, duty: Duty): Wires {
  let best = installed;
  for (let sets = 1; sets <= installed.sets; sets++) {
    for (const size of sizesFor(duty.material, sets)) {
      if (totalArea({ size, sets }) >= totalArea(best)) break;
      if (passes(nec, { size, sets }, duty)) best = { size, sets };
    }
  }
  return best;
}
