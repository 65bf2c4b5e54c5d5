import {
  type InfiniteData,
  useInfiniteQuery,
  useMutation,
  useQueryClient,
} from '@tanstack/react-query';

import {useApi} from './ApiContext';
import {unwrap} from './errors';
import {PROFILE_QUERY_KEY} from './profile';
import {createTrackParams} from './trackParams';
import type {Schemas} from './types';

/** The prefix of every track's ratings query. */
const RATINGS_QUERY_KEY = ['ratings'];

export function useRatings(trackId: string) {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: [...RATINGS_QUERY_KEY, trackId],
    queryFn: ({pageParam: cursor, signal}) =>
      unwrap(
        api.http.GET('/tracks/{track_id}/ratings', {
          params: {...createTrackParams(trackId), query: {cursor}},
          signal,
        }),
      ),
    initialPageParam: null as string | null,
    getNextPageParam: page => page.nextCursor,
    meta: {persist: true},
  });
}

/** Saves the user's rating, or deletes it for null. Resolves to the new summary. */
export function useSetOwnRating(trackId: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  const params = createTrackParams(trackId);
  return useMutation({
    mutationFn: (body: Schemas['RatingInput'] | null) =>
      unwrap(
        body
          ? api.http.PUT('/tracks/{track_id}/rating', {params, body})
          : api.http.DELETE('/tracks/{track_id}/rating', {params}),
      ),
    onSuccess: () =>
      queryClient.invalidateQueries({
        queryKey: [...RATINGS_QUERY_KEY, trackId],
      }),
  });
}

export function useHideAuthor() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (authorId: string) =>
      unwrap(
        api.http.PUT('/me/hidden-authors/{author_id}', {
          params: {path: {author_id: authorId}},
        }),
      ),
    onSuccess: (_, authorId) => {
      // Editing the cache also covers the stored ratings of other tracks.
      queryClient.setQueriesData<InfiniteData<Schemas['RatingPage']>>(
        {queryKey: RATINGS_QUERY_KEY},
        data =>
          data && {
            ...data,
            pages: data.pages.map(page => ({
              ...page,
              items: page.items.filter(item => item.authorId !== authorId),
            })),
          },
      );
      queryClient.invalidateQueries({queryKey: PROFILE_QUERY_KEY});
    },
  });
}
