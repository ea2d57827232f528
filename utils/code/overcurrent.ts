import { atMost, exceeds } from '@/utils/arithmetic';
import type { Nec } from './editions';
import type { Metal, WireSize } from './wire';

/** Past this, 240.4(B) no longer lets a device be the next rating above a wire's ampacity. */
const NEXT_SIZE_UP_MAX_AMPS = 800;

/** The fuse rating below the smallest breaker: wire must exceed it to take a 15 A device. */
const BELOW_SMALLEST_BREAKER_AMPS = 10;

/** The first standard rating at or above these amps. */
export const ratingFor = (nec: Nec, amps: number, kind: 'breaker' | 'fuse' = 'breaker') =>
  nec.tables.overcurrentRatings.rows.find((row) => row[kind] && atMost(amps, row.amps))?.amps;

/** The last standard breaker at or below these amps. */
export const ratingWithin = (nec: Nec, amps: number) =>
  nec.tables.overcurrentRatings.rows.findLast((row) => row.breaker && atMost(row.amps, amps))?.amps;

export const smallConductorLimit = (nec: Nec, size: WireSize, metal: Metal) =>
  nec.tables.smallConductorLimit.rows.find((row) => row.size === size && row.material === metal)
    ?.maxDeviceAmps;

type Protected = { size: WireSize; material: Metal; ampacityAmps: number };

/** Whether this device protects this wire, by 240.4(B), (C) and (D). */
export function protects(nec: Nec, deviceAmps: number, wire: Protected) {
  const { size, material, ampacityAmps } = wire;
  if (exceeds(deviceAmps, smallConductorLimit(nec, size, material) ?? Infinity)) return false;
  if (atMost(deviceAmps, ampacityAmps)) return true;
  const nextRating = atMost(ampacityAmps, BELOW_SMALLEST_BREAKER_AMPS)
    ? BELOW_SMALLEST_BREAKER_AMPS
    : (ratingFor(nec, ampacityAmps) ?? Infinity);
  return atMost(deviceAmps, Math.min(nextRating, NEXT_SIZE_UP_MAX_AMPS));
}
