import {type QueryClient, useQuery} from '@tanstack/react-query';

import {useApi} from './ApiContext';
import type {ApiClient} from './client';
import {unwrap} from './errors';
import {getTrackDetailQueryKey} from './trackDetail';
import {createTrackParams} from './trackParams';
import type {Schemas} from './types';

export const ADMINISTERED_TRACKS_QUERY_KEY = ['administeredTracks'];

export function useAdministeredTracks() {
  const api = useApi();
  return useQuery({
    queryKey: ADMINISTERED_TRACKS_QUERY_KEY,
    queryFn: ({signal}) => unwrap(api.http.GET('/me/tracks', {signal})),
    meta: {persist: true},
  });
}

export function fetchTrack(api: ApiClient, trackId: string) {
  const params = createTrackParams(trackId);
  return unwrap(api.http.GET('/tracks/{track_id}', {params}));
}

/** Sending the same `body.id` again creates no second track. */
export function createTrack(api: ApiClient, body: Schemas['TrackCreate']) {
  return unwrap(api.http.POST('/tracks', {body}));
}

export function updateTrack(
  api: ApiClient,
  trackId: string,
  body: Schemas['TrackUpdate'],
) {
  const params = createTrackParams(trackId);
  return unwrap(api.http.PUT('/tracks/{track_id}', {params, body}));
}

export function confirmTrackDetails(api: ApiClient, trackId: string) {
  const params = createTrackParams(trackId);
  return unwrap(api.http.POST('/tracks/{track_id}/confirmation', {params}));
}

/** Writes `track` into the queries that hold its details. */
export function cacheTrack(
  queryClient: QueryClient,
  track: Schemas['TrackDetail'],
): void {
  queryClient.setQueryData(getTrackDetailQueryKey(track.id), track);
  queryClient.setQueryData<Schemas['AdministeredTrack'][]>(
    ADMINISTERED_TRACKS_QUERY_KEY,
    items =>
      items?.map(item =>
        item.track.id === track.id ? {...item, track} : item,
      ),
  );
}
