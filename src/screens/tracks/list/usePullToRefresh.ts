import {useQueryClient} from '@tanstack/react-query';

import {useApi} from '../../../api/ApiContext';
import {PROFILE_QUERY_KEY} from '../../../api/profile';
import {useRefreshControl} from '../../../components/useRefreshControl';
import {useDeviceServices} from '../../../contexts/DeviceServices';
import {syncCatalog} from '../../../stores/catalog';
import {refreshLocation} from '../../../stores/location';

/** Refreshes the catalog, the location and the user's own pending tracks. */
export function usePullToRefresh() {
  const api = useApi();
  const queryClient = useQueryClient();
  const {location: provider} = useDeviceServices();
  return useRefreshControl(() =>
    Promise.all([
      syncCatalog(api),
      refreshLocation(provider),
      queryClient.invalidateQueries({queryKey: PROFILE_QUERY_KEY}),
    ]),
  );
}
