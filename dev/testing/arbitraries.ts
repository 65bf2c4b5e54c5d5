import fc from 'fast-check';

/** A fixed seed makes every run test the same cases. */
export const PROPERTY_OPTIONS = {seed: 20270111, numRuns: 200};

function createDegreesArbitrary(limit: number): fc.Arbitrary<number> {
  return fc
    .integer({min: -limit * 1e6, max: limit * 1e6})
    .map(microdegrees => microdegrees / 1e6);
}

export const coordinatesArbitrary = fc.record(
  {lat: createDegreesArbitrary(90), lng: createDegreesArbitrary(180)},
  {noNullPrototype: true},
);
