import fc from 'fast-check';

import {
  coordinatesArbitrary,
  PROPERTY_OPTIONS,
} from '../../dev/testing/arbitraries';
import {convertFromKm, convertToKm, getDistanceKm} from './distance';

test('matches the published distance from Cambridge to Paris', () => {
  const distanceKm = getDistanceKm(
    {lat: 52.205, lng: 0.119},
    {lat: 48.857, lng: 2.351},
  );

  expect(distanceKm).toBeCloseTo(404.279, 3);
});

test('takes the short way across the antimeridian', () => {
  const distanceKm = getDistanceKm({lat: 0, lng: 179.5}, {lat: 0, lng: -179.5});

  expect(distanceKm).toBeCloseTo(111.195, 3);
});

test('is half the circumference between any antipodal points', () => {
  fc.assert(
    fc.property(coordinatesArbitrary, point => {
      const antipode = {lat: -point.lat, lng: point.lng + 180};

      expect(getDistanceKm(point, antipode)).toBeCloseTo(Math.PI * 6371, 2);
    }),
    PROPERTY_OPTIONS,
  );
});

test('is symmetric', () => {
  fc.assert(
    fc.property(coordinatesArbitrary, coordinatesArbitrary, (from, to) => {
      expect(getDistanceKm(from, to)).toBeCloseTo(getDistanceKm(to, from), 6);
    }),
    PROPERTY_OPTIONS,
  );
});

test('satisfies the triangle inequality', () => {
  fc.assert(
    fc.property(
      coordinatesArbitrary,
      coordinatesArbitrary,
      coordinatesArbitrary,
      (from, via, to) => {
        const detourKm = getDistanceKm(from, via) + getDistanceKm(via, to);

        expect(getDistanceKm(from, to)).toBeLessThanOrEqual(detourKm + 0.001);
      },
    ),
    PROPERTY_OPTIONS,
  );
});

test.each([
  ['km', 100],
  ['mi', 62.1371],
] as const)('converts 100 km to and from %s', (units, distance) => {
  expect(convertFromKm(100, units)).toBeCloseTo(distance, 6);
  expect(convertToKm(distance, units)).toBeCloseTo(100, 6);
});
