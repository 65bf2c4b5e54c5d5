import type {Schemas} from '../api/types';
import type {Coordinates} from './coordinates';

const EARTH_RADIUS_KM = 6371;
const MILES_PER_KM = 0.621371;
export const RADIANS_PER_DEGREE = Math.PI / 180;

const {asin, cos, min, sin, sqrt} = Math;

/** Returns the great-circle (haversine) distance. */
export function getDistanceKm(from: Coordinates, to: Coordinates): number {
  const fromLat = from.lat * RADIANS_PER_DEGREE;
  const toLat = to.lat * RADIANS_PER_DEGREE;
  const latSine = sin((toLat - fromLat) / 2);
  const lngSine = sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2);
  const haversine =
    latSine * latSine + cos(fromLat) * cos(toLat) * lngSine * lngSine;
  // Rounding can exceed 1 for antipodal points, where asin returns NaN.
  return 2 * EARTH_RADIUS_KM * asin(sqrt(min(haversine, 1)));
}

export function convertFromKm(km: number, units: Schemas['Units']): number {
  return units === 'mi' ? km * MILES_PER_KM : km;
}

export function convertToKm(distance: number, units: Schemas['Units']): number {
  return units === 'mi' ? distance / MILES_PER_KM : distance;
}
