import {
  type InfiniteData,
  type QueryClient,
  useInfiniteQuery,
  useMutation,
  useQueryClient,
} from '@tanstack/react-query';

import {applyNotice, markNoticesRead, setInboxStatus} from '../domain/inbox';
import {useApi} from './ApiContext';
import {unwrap} from './errors';
import type {Schemas} from './types';

type InboxPages = Schemas['InboxPage'][];
/** Null stands for all categories. */
export type CategoryFilter = Schemas['NoticeCategory'] | null;

const INBOX_QUERY_KEY = ['inbox'];

export function useInbox(category: CategoryFilter) {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: [...INBOX_QUERY_KEY, category],
    queryFn: ({pageParam: cursor, signal}) =>
      unwrap(
        api.http.GET('/notices', {params: {query: {category, cursor}}, signal}),
      ),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.nextCursor,
    meta: {persist: true},
  });
}

/** Changes the loaded pages of every category filter. */
function updateInboxes(
  queryClient: QueryClient,
  updatePages: (pages: InboxPages, category: CategoryFilter) => InboxPages,
): void {
  const queries = queryClient
    .getQueryCache()
    .findAll({queryKey: INBOX_QUERY_KEY});
  for (const {queryKey, state} of queries) {
    queryClient.setQueryData<InfiniteData<InboxPages[number]>>(
      queryKey,
      data =>
        data && {
          ...data,
          pages: updatePages(data.pages, queryKey[1] as CategoryFilter),
        },
    );
    if (state.fetchStatus === 'fetching') {
      // The answer in flight may predate this change, and would overwrite it.
      queryClient
        .cancelQueries({queryKey})
        .then(() =>
          queryClient.invalidateQueries({queryKey}, {cancelRefetch: false}),
        );
    }
  }
}

/** Shows a pushed notice without a request, so that phones do not all ask at once. */
export function addNoticeToInboxes(
  queryClient: QueryClient,
  notice: Schemas['Notice'],
  isFollowed: boolean,
): void {
  updateInboxes(queryClient, (pages, category) =>
    applyNotice(pages, notice, {category, isFollowed}),
  );
}

export function useMarkNoticesRead() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: Schemas['NoticeReadRequest']) =>
      unwrap(api.http.POST('/notices/read', {body})),
    // A notice that is opened offline is reported once the connection returns.
    networkMode: 'online',
    onMutate: body =>
      updateInboxes(queryClient, pages => markNoticesRead(pages, body)),
    onSuccess: (status, body) =>
      updateInboxes(queryClient, pages =>
        setInboxStatus(markNoticesRead(pages, body), status),
      ),
    onError() {
      queryClient.invalidateQueries({queryKey: INBOX_QUERY_KEY});
    },
  });
}
