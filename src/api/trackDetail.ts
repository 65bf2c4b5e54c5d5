import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';
import {union, without} from 'lodash-es';

import {useApi} from './ApiContext';
import {ApiError, unwrap} from './errors';
import {PROFILE_QUERY_KEY} from './profile';
import {createTrackParams} from './trackParams';
import type {Schemas} from './types';

export function getTrackDetailQueryKey(trackId: string): string[] {
  return ['trackDetail', trackId];
}

/**
 * The data is null when the track does not exist or the user may not see it.
 * Storing that answer stops a removed track from reappearing offline.
 */
export function useTrackDetail(trackId: string) {
  const api = useApi();
  return useQuery({
    queryKey: getTrackDetailQueryKey(trackId),
    queryFn: ({signal}) =>
      unwrap(
        api.http.GET('/tracks/{track_id}', {
          params: createTrackParams(trackId),
          signal,
        }),
      ).catch(error => {
        if (error instanceof ApiError && error.code === 'not_found') {
          return null;
        }
        throw error;
      }),
    meta: {persist: true},
  });
}

export function useSetFollowing(trackId: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  const options = {params: createTrackParams(trackId)};
  return useMutation({
    // Repeated toggles reach the server in order.
    scope: {id: `follow/${trackId}`},
    mutationFn: (isFollowing: boolean) =>
      unwrap(
        isFollowing
          ? api.http.PUT('/tracks/{track_id}/follow', options)
          : api.http.DELETE('/tracks/{track_id}/follow', options),
      ),
    async onSuccess(_, isFollowing) {
      await queryClient.cancelQueries({queryKey: PROFILE_QUERY_KEY});
      queryClient.setQueryData<Schemas['Profile']>(
        PROFILE_QUERY_KEY,
        profile =>
          profile && {
            ...profile,
            followedTrackIds: isFollowing
              ? union(profile.followedTrackIds, [trackId])
              : without(profile.followedTrackIds, trackId),
          },
      );
    },
  });
}
