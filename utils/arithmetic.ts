/** Forgives floating-point dust at a limit. */
export const SLACK = 1e-9;

export const atMost = (value: number, limit: number, slack = SLACK) => value <= limit + slack;
export const exceeds = (value: number, limit: number, slack = SLACK) => value > limit + slack;
export const roundDown = (value: number) => Math.floor(value + SLACK);
export const roundHalfUp = (value: number) => roundDown(value + 0.5);

export const sumBy = <T>(items: readonly T[], figure: (item: T) => number) =>
  items.reduce((sum, item) => sum + figure(item), 0);

/** The first of the items with the largest figure. The list must not be empty. */
export const maxBy = <T>(items: readonly T[], figure: (item: T) => number) =>
  items.reduce((best, item) => (exceeds(figure(item), figure(best)) ? item : best));

/** For a look-up that parsed input cannot miss: a miss is a defect in the bundled tables. */
export function certain<T>(found: T | null | undefined): T {
  if (found == null) throw new Error('A bundled table lacks a row that it must have');
  return found;
}
