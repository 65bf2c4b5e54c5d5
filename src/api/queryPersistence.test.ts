import {QueryClient} from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';

import {PROFILE_QUERY_KEY} from './profile';
import {queryClient} from './queryClient';
import {MAX_STORED_CHARACTERS, persistOptions} from './queryPersistence';

function storeQuery(queryKey, data, updatedAt = 1) {
  queryClient.setQueryDefaults(queryKey, {meta: {persist: true}});
  queryClient.setQueryData(queryKey, data, {updatedAt});
}

async function restoreInNewClient() {
  await persistQueryClientSave({...persistOptions, queryClient});
  const restoredClient = new QueryClient({
    defaultOptions: {queries: {gcTime: Infinity}},
  });
  await persistQueryClientRestore({
    ...persistOptions,
    queryClient: restoredClient,
  });
  return restoredClient;
}

test('stores no query that did not ask for it', async () => {
  queryClient.setQueryData(['places'], ['Madrid']);

  const restoredClient = await restoreInNewClient();

  expect(restoredClient.getQueryData(['places'])).toBeUndefined();
});

test('keeps the data of a query whose reload failed', async () => {
  storeQuery(['track'], {name: 'Valle Rojo'});
  await queryClient.prefetchQuery({
    queryKey: ['track'],
    queryFn: () => Promise.reject(new Error('Connection reset')),
  });

  const restoredClient = await restoreInNewClient();

  expect(restoredClient.getQueryState(['track'])).toMatchObject({
    status: 'success',
    data: {name: 'Valle Rojo'},
  });
});

test('stores only the first page of a paged query', async () => {
  storeQuery(['inbox'], {pages: ['first', 'second'], pageParams: [null, 'a']});

  const restoredClient = await restoreInNewClient();

  expect(restoredClient.getQueryData(['inbox'])).toEqual({
    pages: ['first'],
    pageParams: [null],
  });
});

test('drops the oldest query, but not the profile, at the size limit', async () => {
  const largeText = 'x'.repeat(0.6 * MAX_STORED_CHARACTERS);
  storeQuery(PROFILE_QUERY_KEY, {id: 'user-1'}, 1);
  storeQuery(['older'], largeText, 2);
  storeQuery(['newer'], largeText, 3);

  const restoredClient = await restoreInNewClient();

  const restoredKeys = restoredClient.getQueriesData({}).map(([key]) => key);
  expect(restoredKeys).toEqual([PROFILE_QUERY_KEY, ['newer']]);
});
