import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import type {Retraction} from '../domain/notices';
import {useApi} from './ApiContext';
import {unwrap} from './errors';
import {createTrackParams} from './trackParams';
import type {Schemas} from './types';

const RETRACTION_PATHS = {
  withdrawn: '/notices/{notice_id}/withdrawal',
  ended: '/notices/{notice_id}/closure-end',
} as const;

/** The prefix of the keys of both queries over one track's notices. */
export function getTrackNoticesKey(trackId: string) {
  return ['trackNotices', trackId];
}

/** A track's most recent notices, newest first, including withdrawn ones. */
export function useTrackNotices(trackId: string) {
  const api = useApi();
  return useQuery({
    queryKey: [...getTrackNoticesKey(trackId), 'recent'],
    async queryFn({signal}) {
      const page = await unwrap(
        api.http.GET('/tracks/{track_id}/notices', {
          params: createTrackParams(trackId),
          signal,
        }),
      );
      return page.items;
    },
    meta: {persist: true},
  });
}

/** For the track's administrators: its notices with their counts, and its quota. */
export function useSentNotices(trackId: string) {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: [...getTrackNoticesKey(trackId), 'sent'],
    queryFn: ({pageParam: cursor, signal}) =>
      unwrap(
        api.http.GET('/tracks/{track_id}/sent-notices', {
          params: {...createTrackParams(trackId), query: {cursor}},
          signal,
        }),
      ),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.nextCursor,
  });
}

export function useSendNotice(trackId: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: Schemas['NoticeCreate']) =>
      unwrap(
        api.http.POST('/tracks/{track_id}/notices', {
          params: createTrackParams(trackId),
          body,
        }),
      ),
    // A refusal also means that the displayed quota is outdated.
    onSettled() {
      queryClient.invalidateQueries({queryKey: getTrackNoticesKey(trackId)});
    },
  });
}

export function useRetractNotice(notice: Schemas['Notice']) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (retraction: Retraction) =>
      unwrap(
        api.http.POST(RETRACTION_PATHS[retraction], {
          params: {path: {notice_id: notice.id}},
        }),
      ),
    onSuccess: () =>
      queryClient.invalidateQueries({
        queryKey: getTrackNoticesKey(notice.trackId),
      }),
  });
}
