import { certain } from '@/utils/arithmetic';

export type Tier = { upTo: number | null; percent: number };

/** Each tier's percent applies to the slice above the tier before it. */
export function tiered(total: number, tiers: readonly Tier[]) {
  let [demand, counted] = [0, 0];
  const slices: { amount: number; percent: number }[] = [];
  for (const { upTo, percent } of tiers) {
    const amount = Math.min(total, upTo ?? Infinity) - counted;
    if (amount <= 0) break;
    slices.push({ amount, percent });
    demand += (amount * percent) / 100;
    counted += amount;
  }
  return { demand, slices };
}

/** The row of a demand table for this many appliances or units. */
export const rowForCount = <Row extends { max: number | null }>(rows: Row[], count: number) =>
  certain(rows.find(({ max }) => count <= (max ?? Infinity)));

/** What a load that runs for three hours or more counts for. */
export const CONTINUOUS_FACTOR = 1.25;

/** The code's own rounding of √3. */
export const ROOT_3 = 1.732;
