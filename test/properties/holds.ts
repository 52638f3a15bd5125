import fc from 'fast-check';
import { RUNS } from './generators';

// The long run takes up to a quarter of an hour for each property.
jest.setTimeout(3_600_000);

/** Asynchronous, so that each run's promises settle and its phone can be collected. */
export function holds(first, second, check, numRuns = RUNS.numRuns) {
    const property = fc.asyncProperty(first, second, async (a, b) => check(a, b));
    return fc.assert(property, { ...RUNS, numRuns, unbiased: true });
}
