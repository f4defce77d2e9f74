import fc from 'fast-check';

/** Checks a property on generated input. The seed is fixed, so a failure can be repeated. */
export const checkProperty = (...arbitrariesAndCheck) =>
  fc.assert(fc.property(...arbitrariesAndCheck), { seed: 20270107, numRuns: 200 });
