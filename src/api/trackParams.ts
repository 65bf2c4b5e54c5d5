/** The parameters of a route under `/tracks/{track_id}`. */
export function createTrackParams(trackId: string) {
  return {path: {track_id: trackId}};
}
