import type {UseInfiniteQueryResult} from '@tanstack/react-query';

import {QueryFallback} from './QueryFallback';
import {SkeletonCards} from './Skeleton';

type Query = UseInfiniteQueryResult<unknown>;

/** For `onEndReached`. A failed page waits for Retry. */
export function loadNextPage(query: Query): void {
  if (query.hasNextPage && !query.isFetchNextPageError) {
    query.fetchNextPage({cancelRefetch: false});
  }
}

export function NextPageFooter({query}: {query: Query}) {
  if (!query.hasNextPage) {
    return null;
  }
  return (
    <QueryFallback
      isInline
      query={{...query, refetch: query.fetchNextPage}}
      skeleton={<SkeletonCards count={1} />}
    />
  );
}
