import fc from 'fast-check';

import {
  coordinatesArbitrary,
  PROPERTY_OPTIONS,
} from '../../dev/testing/arbitraries';
import {createTrackSummary} from '../../dev/testing/trackFactories';
import {createCatalogEntry} from './catalog';
import {getDistanceKm} from './distance';
import {sortTracks} from './trackOrder';

test('sorts by name, ignoring case and accents, without an origin', () => {
  const entries = ['Zuera', 'Ávila', 'bellpuig'].map(name =>
    createCatalogEntry(createTrackSummary({name})),
  );

  const sorted = sortTracks(entries, null);

  expect(sorted.map(({track}) => track.name)).toEqual([
    'Ávila',
    'bellpuig',
    'Zuera',
  ]);
});

test('returns every track once, in ascending distance', () => {
  fc.assert(
    fc.property(
      coordinatesArbitrary,
      fc.array(coordinatesArbitrary, {maxLength: 60}),
      (origin, positions) => {
        const entries = [...positions, ...positions].map(position =>
          createCatalogEntry(createTrackSummary(position)),
        );

        const sorted = sortTracks(entries, origin);

        const metres = sorted.map(({track}) =>
          Math.round(getDistanceKm(origin, track) * 1000),
        );
        expect(metres).toEqual(
          [...metres].sort((first, second) => first - second),
        );
        expect(new Set(sorted).size).toBe(entries.length);
      },
    ),
    PROPERTY_OPTIONS,
  );
});
