import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';

import {useApi} from './ApiContext';
import {unwrap} from './errors';
import {createTrackParams} from './trackParams';
import type {Schemas} from './types';

const OWN_CLAIMS_QUERY_KEY = ['ownClaims'];

/** The user's claims that wait for a decision. */
export function useOwnClaims() {
  const api = useApi();
  return useQuery({
    queryKey: OWN_CLAIMS_QUERY_KEY,
    queryFn: ({signal}) => unwrap(api.http.GET('/me/claims', {signal})),
    meta: {persist: true},
  });
}

export function useClaimTrack(trackId: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: Schemas['ClaimCreate']) =>
      unwrap(
        api.http.POST('/tracks/{track_id}/claims', {
          params: createTrackParams(trackId),
          body,
        }),
      ),
    onSuccess: () =>
      queryClient.invalidateQueries({queryKey: OWN_CLAIMS_QUERY_KEY}),
  });
}

export function useReportTrack(trackId: string) {
  const api = useApi();
  return useMutation({
    mutationFn: (body: Schemas['TrackReportCreate']) =>
      unwrap(
        api.http.POST('/tracks/{track_id}/reports', {
          params: createTrackParams(trackId),
          body,
        }),
      ),
  });
}

export function useReportRating(ratingId: string) {
  const api = useApi();
  return useMutation({
    mutationFn: (body: Schemas['RatingReportCreate']) =>
      unwrap(
        api.http.POST('/ratings/{rating_id}/reports', {
          params: {path: {rating_id: ratingId}},
          body,
        }),
      ),
  });
}
