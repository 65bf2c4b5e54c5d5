import type {UseQueryResult} from '@tanstack/react-query';

import {QueryFallback} from '../components/QueryFallback';
import {Screen} from '../components/Screen';
import {LaunchScreen} from './LaunchScreen';

/** Shown to a signed-in rider whose stored profile is missing, until it loads. */
export function ProfileUnavailableScreen({query}: {query: UseQueryResult}) {
  if (query.isFetching) {
    return <LaunchScreen />;
  }
  return (
    <Screen>
      <QueryFallback query={query} />
    </Screen>
  );
}
