import {type LatLngTuple, polygon, polyline} from 'leaflet';
import {merge, mesh} from 'topojson-client';
import type {
  GeometryCollection,
  MultiPolygon,
  Topology,
} from 'topojson-specification';

import type {MapColors} from './mapColors';

const topology: Topology<{
  countries: GeometryCollection;
  land: {type: 'GeometryCollection'; geometries: MultiPolygon[]};
}> = require('world-atlas/countries-50m.json');

const WORLD_RING: LatLngTuple[] = [
  [-90, -360],
  [90, -360],
  [90, 360],
  [-90, 360],
];
const ANTARCTIC_LATITUDE = -60;

/** Keeps a line that crosses the antimeridian on its eastern side. */
function convertLine(positions: number[][]): LatLngTuple[] {
  const reachesFarEast = positions.some(([lng]) => lng > 170);
  return positions.map(([lng, lat]) => [
    lat,
    reachesFarEast && lng < -160 ? lng + 360 : lng,
  ]);
}

/** The sea is one polygon with a hole per landmass, so it masks the terrain. */
export function createCountryLayers(colors: MapColors) {
  const coastlines = merge(topology, topology.objects.land.geometries)
    .coordinates.flat()
    .filter(ring => ring.some(([, lat]) => lat > ANTARCTIC_LATITUDE))
    .map(convertLine);
  const borders = mesh(
    topology,
    topology.objects.countries,
    (first, second) => first !== second,
  ).coordinates.map(convertLine);
  return [
    polygon([WORLD_RING, ...coastlines], {
      stroke: false,
      fillColor: colors.sea,
      fillOpacity: 1,
      interactive: false,
    }),
    polyline(borders, {color: colors.border, weight: 1, interactive: false}),
  ];
}
