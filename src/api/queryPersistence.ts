import {createAsyncStoragePersister} from '@tanstack/query-async-storage-persister';
import type {DehydratedState} from '@tanstack/react-query';
import type {
  PersistedClient,
  PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';
import {orderBy, takeWhile} from 'lodash-es';

import {ACCOUNT_KEY_PREFIX, storage} from '../storage';
import {PROFILE_QUERY_KEY} from './profile';

/** At up to 3 bytes a character, this stays under Android's 2 MB value limit. */
export const MAX_STORED_CHARACTERS = 600_000;

type StoredQuery = DehydratedState['queries'][number];

/** Keeps a query's last data, its first page only, and none of its failures. */
function trimQuery(query: StoredQuery): StoredQuery {
  const {pages, pageParams} = Object(query.state.data);
  const data = pages
    ? {pages: pages.slice(0, 1), pageParams: pageParams.slice(0, 1)}
    : query.state.data;
  return {
    ...query,
    state: {
      ...query.state,
      data,
      status: 'success',
      error: null,
      fetchFailureReason: null,
    },
  };
}

/** Stores the profile, then the most recently loaded queries that fit. */
function serializeQueryCache(client: PersistedClient): string {
  const rankedQueries = orderBy(
    client.clientState.queries.map(trimQuery),
    [
      query => query.queryKey[0] === PROFILE_QUERY_KEY[0],
      query => query.state.dataUpdatedAt,
    ],
    ['desc', 'desc'],
  );
  let characterCount = 0;
  const queries = takeWhile(rankedQueries, query => {
    characterCount += JSON.stringify(query).length;
    return characterCount <= MAX_STORED_CHARACTERS;
  });
  return JSON.stringify({...client, clientState: {mutations: [], queries}});
}

export const persistOptions: Omit<PersistQueryClientOptions, 'queryClient'> = {
  persister: createAsyncStoragePersister({
    storage,
    key: `${ACCOUNT_KEY_PREFIX}queries`,
    serialize: serializeQueryCache,
    throttleTime: 200,
  }),
  maxAge: Infinity,
  dehydrateOptions: {
    shouldDehydrateQuery: query =>
      query.meta?.persist === true && query.state.data !== undefined,
  },
};
