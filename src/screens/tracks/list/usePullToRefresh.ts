import {useQueryClient} from '@tanstack/react-query';
import {useState} from 'react';

import {useApi} from '../../../api/ApiContext';
import {PROFILE_QUERY_KEY} from '../../../api/profile';
import {useDeviceServices} from '../../../contexts/DeviceServices';
import {syncCatalog} from '../../../stores/catalog';
import {refreshLocation} from '../../../stores/location';

/** Refreshes the catalog, the location and the user's own pending tracks. */
export function usePullToRefresh() {
  const api = useApi();
  const queryClient = useQueryClient();
  const {location: provider} = useDeviceServices();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshList(): Promise<void> {
    setIsRefreshing(true);
    queryClient.invalidateQueries({queryKey: PROFILE_QUERY_KEY});
    await Promise.all([syncCatalog(api), refreshLocation(provider)]);
    setIsRefreshing(false);
  }

  return {isRefreshing, refreshList};
}
