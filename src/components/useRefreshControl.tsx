import {useState} from 'react';
import {RefreshControl} from 'react-native';

import {useIsOffline} from '../api/connectivity';
import {useTheme} from '../theme';

/** A list's `refreshControl`, which spins until `refresh` resolves. */
export function useRefreshControl(refresh: () => Promise<unknown>) {
  const {colors} = useTheme();
  const isOffline = useIsOffline();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function startRefresh(): Promise<void> {
    setIsRefreshing(true);
    await refresh();
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      // A query that is refetched offline stays pending until the connection returns.
      refreshing={isRefreshing && !isOffline}
      onRefresh={startRefresh}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  );
}
