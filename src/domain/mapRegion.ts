import type {Coordinates, MapRegion} from './coordinates';
import {RADIANS_PER_DEGREE} from './distance';

/** The Mercator projection of map tiles ends at this latitude. */
const MAX_MAP_LAT = 85;

const MAX_LAT_DELTA = 140;
const MAX_LNG_DELTA = 340;
/** Leaves room around the outermost positions for their markers. */
const PADDING_FACTOR = 1.8;

export const WORLD_REGION: MapRegion = {
  lat: 30,
  lng: 0,
  latDelta: 100,
  lngDelta: 120,
};

/** Returns the Mercator y of `lat`, on the same scale as longitude. */
export function projectLat(lat: number): number {
  const mapLat = Math.min(Math.max(lat, -MAX_MAP_LAT), MAX_MAP_LAT);
  return Math.asinh(Math.tan(mapLat * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE;
}

/** Returns the equivalent of `lng` in the range [-180, 180). */
function wrapLongitude(lng: number): number {
  return lng - 360 * Math.floor((lng + 180) / 360);
}

/**
 * Returns a padded region that contains `positions` and spans at least
 * `minDelta` degrees. It crosses the antimeridian when that is shorter.
 */
export function getBoundingRegion(
  positions: Coordinates[],
  minDelta: number,
): MapRegion {
  if (positions.length === 0) {
    return WORLD_REGION;
  }
  const referenceLng = positions[0].lng;
  let south = Infinity;
  let north = -Infinity;
  let west = 0;
  let east = 0;
  for (const {lat, lng} of positions) {
    const lngOffset = wrapLongitude(lng - referenceLng);
    south = Math.min(south, lat);
    north = Math.max(north, lat);
    west = Math.min(west, lngOffset);
    east = Math.max(east, lngOffset);
  }
  const padSpan = (span: number, maxDelta: number): number =>
    Math.min(Math.max(span * PADDING_FACTOR, minDelta), maxDelta);
  return {
    lat: (south + north) / 2,
    lng: wrapLongitude(referenceLng + (west + east) / 2),
    latDelta: padSpan(north - south, MAX_LAT_DELTA),
    lngDelta: padSpan(east - west, MAX_LNG_DELTA),
  };
}
