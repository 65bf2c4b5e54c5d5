export interface Coordinates {
  lat: number;
  lng: number;
}

/** The visible part of a map: its centre, and its span in degrees. */
export interface MapRegion extends Coordinates {
  latDelta: number;
  lngDelta: number;
}
