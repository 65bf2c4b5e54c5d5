import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
} from '@tanstack/react-query';

import {useApi} from './ApiContext';
import type {ApiClient} from './client';
import {unwrap} from './errors';
import {useProfile} from './profile';
import {createTrackParams} from './trackParams';
import type {Schemas} from './types';

/** The prefix of every moderation query's key. */
export const MODERATION_QUERY_KEY = ['moderation'];

const COUNTS_POLL_INTERVAL_MS = 60_000;

type Cursor = string | null;

function usePagedQuery<Item>(
  key: unknown[],
  fetchPage: (cursor: Cursor) => Promise<{items: Item[]; nextCursor: Cursor}>,
  options?: {placeholderData: typeof keepPreviousData},
) {
  return useInfiniteQuery({
    queryKey: [...MODERATION_QUERY_KEY, ...key],
    queryFn: ({pageParam}) => fetchPage(pageParam),
    initialPageParam: null as Cursor,
    getNextPageParam: page => page.nextCursor,
    select: ({pages}) => pages.flatMap(page => page.items),
    ...options,
  });
}

/** Sends no request unless the user is a platform administrator. */
export function useModerationCounts() {
  const {http} = useApi();
  return useQuery({
    queryKey: [...MODERATION_QUERY_KEY, 'counts'],
    queryFn: () => unwrap(http.GET('/moderation/counts')),
    enabled: useProfile().role === 'platform_admin',
    refetchInterval: COUNTS_POLL_INTERVAL_MS,
  });
}

export function useTrackQueue(queue: 'pending' | 'orphaned') {
  const {http} = useApi();
  return usePagedQuery([queue], cursor =>
    unwrap(
      http.GET(`/moderation/${queue}-tracks`, {params: {query: {cursor}}}),
    ),
  );
}

export function useClaimQueue() {
  const {http} = useApi();
  return usePagedQuery(['claims'], cursor =>
    unwrap(http.GET('/moderation/claims', {params: {query: {cursor}}})),
  );
}

export function useReportQueue() {
  const {http} = useApi();
  return usePagedQuery(['reports'], cursor =>
    unwrap(http.GET('/moderation/reports', {params: {query: {cursor}}})),
  );
}

export function useTrackSearch(
  q: string,
  status: Schemas['TrackStatus'] | null,
) {
  const {http} = useApi();
  return usePagedQuery(
    ['search', q, status],
    cursor =>
      unwrap(
        http.GET('/moderation/tracks', {params: {query: {q, status, cursor}}}),
      ),
    {placeholderData: keepPreviousData},
  );
}

export function useModeratedTrack(trackId: string) {
  const {http} = useApi();
  const params = createTrackParams(trackId);
  return useQuery({
    queryKey: [...MODERATION_QUERY_KEY, 'track', trackId],
    queryFn: () => unwrap(http.GET('/moderation/tracks/{track_id}', {params})),
  });
}

/** A track's ratings, including the hidden ones. */
export function useModeratedRatings(trackId: string) {
  const {http} = useApi();
  return usePagedQuery(['ratings', trackId], cursor =>
    unwrap(
      http.GET('/moderation/tracks/{track_id}/ratings', {
        params: {...createTrackParams(trackId), query: {cursor}},
      }),
    ),
  );
}

export function changeTrackStatus(
  {http}: ApiClient,
  trackId: string,
  change: 'approval' | 'archival' | 'restoration',
) {
  const params = createTrackParams(trackId);
  return unwrap(http.POST(`/moderation/tracks/{track_id}/${change}`, {params}));
}

export function rejectTrack(
  {http}: ApiClient,
  trackId: string,
  body: Schemas['TrackRejection'],
) {
  const params = createTrackParams(trackId);
  return unwrap(
    http.POST('/moderation/tracks/{track_id}/rejection', {params, body}),
  );
}

export function dismissOrphanFlag({http}: ApiClient, trackId: string) {
  const params = createTrackParams(trackId);
  return unwrap(
    http.DELETE('/moderation/tracks/{track_id}/orphan-flag', {params}),
  );
}

export function assignAdministrator(
  {http}: ApiClient,
  trackId: string,
  body: Schemas['AdministratorAssignment'],
) {
  const params = createTrackParams(trackId);
  return unwrap(
    http.POST('/moderation/tracks/{track_id}/administrators', {params, body}),
  );
}

export function removeAdministrator(
  {http}: ApiClient,
  trackId: string,
  userId: string,
) {
  return unwrap(
    http.DELETE('/moderation/tracks/{track_id}/administrators/{user_id}', {
      params: {path: {track_id: trackId, user_id: userId}},
    }),
  );
}

export function setRatingVisibility(
  {http}: ApiClient,
  ratingId: string,
  body: Schemas['RatingVisibility'],
) {
  return unwrap(
    http.PUT('/moderation/ratings/{rating_id}/visibility', {
      params: {path: {rating_id: ratingId}},
      body,
    }),
  );
}

export function decideClaim(
  {http}: ApiClient,
  claimId: string,
  decision: 'approval' | 'rejection',
) {
  return unwrap(
    http.POST(`/moderation/claims/{claim_id}/${decision}`, {
      params: {path: {claim_id: claimId}},
    }),
  );
}

export function resolveReport({http}: ApiClient, reportId: string) {
  return unwrap(
    http.POST('/moderation/reports/{report_id}/resolution', {
      params: {path: {report_id: reportId}},
    }),
  );
}
