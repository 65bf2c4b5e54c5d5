/** Tres Cantos, near Madrid. The seed's tracks surround it. */
export const DEFAULT_POSITION = {lat: 40.6009, lng: -3.7081};
