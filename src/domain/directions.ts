import type {Coordinates} from './coordinates';

interface DirectionsUrls {
  mapAppUrl: string;
  /** The fallback for a phone without a map app. */
  browserUrl: string;
}

export function getDirectionsUrls(
  {lat, lng}: Coordinates,
  mapScheme: 'maps' | 'geo',
): DirectionsUrls {
  // Rounding to 6 decimals (0.1 m) also rules out exponent notation.
  const destination = [lat, lng].map(value => Number(value.toFixed(6))).join();
  return {
    mapAppUrl:
      mapScheme === 'maps'
        ? `maps://?daddr=${destination}`
        : `geo:0,0?q=${destination}`,
    browserUrl: `https://www.google.com/maps/dir/?api=1&destination=${destination}`,
  };
}
