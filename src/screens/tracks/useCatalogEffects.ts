import {focusManager, onlineManager} from '@tanstack/react-query';
import {noop} from 'lodash-es';
import {useEffect} from 'react';

import {useApi} from '../../api/ApiContext';
import {useProfile} from '../../api/profile';
import {useDeviceServices} from '../../contexts/DeviceServices';
import {syncCatalog, useCatalogStore} from '../../stores/catalog';
import {
  MAX_FIX_AGE_MS,
  refreshLocation,
  useLocationStore,
} from '../../stores/location';
import {refreshTimeZones} from '../../stores/timeZones';

function useCatalogSync(): void {
  const api = useApi();
  useEffect(() => {
    const syncIfActive = (isActive: boolean) => isActive && syncCatalog(api);
    const removeFocusListener = focusManager.subscribe(syncIfActive);
    const removeOnlineListener = onlineManager.subscribe(syncIfActive);
    syncCatalog(api);
    return () => {
      removeFocusListener();
      removeOnlineListener();
    };
  }, [api]);
}

function useTimeZoneRefresh(): void {
  const api = useApi();
  const {pendingTracks} = useProfile();
  const cursor = useCatalogStore(state => state.cursor);
  const syncedAt = useCatalogStore(state => state.syncedAt);
  useEffect(() => {
    if (cursor !== null) {
      const {entries} = useCatalogStore.getState().catalog;
      const tracks = entries.map(({track}) => track).concat(pendingTracks);
      // After a failure the stored offsets stay, and the next sync tries again.
      refreshTimeZones(api, tracks).catch(noop);
    }
  }, [api, pendingTracks, cursor, syncedAt]);
}

function useLocationRefresh(): void {
  const {location: provider} = useDeviceServices();
  const isRestored = useLocationStore(state => state.isRestored);
  const gpsStatus = useLocationStore(state => state.gpsStatus);

  useEffect(() => {
    if (isRestored) {
      refreshLocation(provider);
      return focusManager.subscribe(
        isFocused => isFocused && refreshLocation(provider, MAX_FIX_AGE_MS),
      );
    }
  }, [provider, isRestored]);

  // Each attempt changes `gpsStatus`, which restarts the timer.
  useEffect(() => {
    const timer = setTimeout(
      () => focusManager.isFocused() && refreshLocation(provider),
      MAX_FIX_AGE_MS,
    );
    return () => clearTimeout(timer);
  }, [provider, gpsStatus]);
}

/** Keeps the catalog, its time zones and the location current while signed in. */
export function useCatalogEffects(): void {
  useCatalogSync();
  useTimeZoneRefresh();
  useLocationRefresh();
}
