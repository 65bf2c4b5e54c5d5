import fc from 'fast-check';

import {
  coordinatesArbitrary,
  PROPERTY_OPTIONS,
} from '../../dev/testing/arbitraries';
import {
  createTrackSummary,
  getPositionNorthOfMadrid,
  MADRID,
} from '../../dev/testing/trackFactories';
import {createCatalogEntry} from './catalog';
import {clusterTracks, isSingleSite} from './clustering';
import {getBoundingRegion, WORLD_REGION} from './mapRegion';

const MAP_WIDTH = 390;

function getClusters(positions, region) {
  const entries = positions.map(position =>
    createCatalogEntry(createTrackSummary(position)),
  );
  return clusterTracks(entries, region, MAP_WIDTH);
}

function createRegion(center, lngDelta) {
  return {...center, lngDelta, latDelta: lngDelta * 1.5};
}

test.each([
  [10, [2]],
  [0.1, [1, 1]],
])('groups tracks 3 km apart at a span of %s degrees', (span, expected) => {
  const positions = [MADRID, getPositionNorthOfMadrid(3)];

  const clusters = getClusters(positions, createRegion(MADRID, span));

  expect(clusters.map(({tracks}) => tracks.length)).toEqual(expected);
});

test('merges close tracks on both sides of a cell border', () => {
  const positions = [
    {lat: 40, lng: -0.001},
    {lat: 40, lng: 0.001},
  ];

  const clusters = getClusters(positions, createRegion({lat: 40, lng: 0}, 1));

  expect(clusters).toHaveLength(1);
});

test('leaves out tracks far outside the region', () => {
  const positions = [
    {lat: 48, lng: -3.7},
    {lat: 40.4, lng: 11},
  ];

  expect(getClusters(positions, createRegion(MADRID, 1))).toEqual([]);
});

test('shows both sides of the antimeridian', () => {
  const positions = [
    {lat: -17, lng: 179},
    {lat: -17, lng: -179},
  ];

  const clusters = getClusters(
    positions,
    createRegion({lat: -17, lng: 180}, 5),
  );

  expect(clusters).toHaveLength(2);
});

test('holds every track of a bounding region exactly once', () => {
  const positionArbitrary = coordinatesArbitrary.map(({lat, lng}) => ({
    lat: lat * 0.7,
    lng: lng * 0.4,
  }));

  fc.assert(
    fc.property(fc.array(positionArbitrary, {maxLength: 50}), positions => {
      const clusters = getClusters(
        positions,
        getBoundingRegion(positions, 0.01),
      );

      const ids = clusters.flatMap(({tracks}) => tracks.map(({id}) => id));
      expect(ids).toHaveLength(positions.length);
      expect(new Set(ids).size).toBe(positions.length);
    }),
    PROPERTY_OPTIONS,
  );
});

test.each([
  [0, true],
  [0.5, false],
])('tells whether tracks %s km apart share a site', (distanceKm, expected) => {
  const [cluster] = getClusters(
    [MADRID, getPositionNorthOfMadrid(distanceKm)],
    createRegion(MADRID, 10),
  );

  expect(isSingleSite(cluster)).toBe(expected);
});

describe('getBoundingRegion', () => {
  test('spans the minimum around one position', () => {
    const region = getBoundingRegion([{lat: 40, lng: -3}], 0.1);

    expect(region).toEqual({lat: 40, lng: -3, latDelta: 0.1, lngDelta: 0.1});
  });

  test('crosses the antimeridian when that is shorter', () => {
    const region = getBoundingRegion(
      [
        {lat: -17, lng: 179},
        {lat: -17, lng: -177},
      ],
      0.1,
    );

    expect(region).toMatchObject({lng: -179, lngDelta: 7.2});
  });

  test('shows the world without positions', () => {
    expect(getBoundingRegion([], 0.1)).toBe(WORLD_REGION);
  });
});
