import * as fc from 'fast-check';

/** Checks a property in both editions, on the same inputs every run. */
export const holds = (...property) =>
  fc.assert(fc.property(fc.constantFrom('2008', '2014'), ...property), { seed: 250, numRuns: 400 });
