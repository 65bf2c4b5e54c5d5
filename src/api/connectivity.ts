import {onlineManager} from '@tanstack/react-query';
import {useSyncExternalStore} from 'react';

import type {NetworkMonitor, Unsubscribe} from '../contexts/deviceTypes';
import type {ApiClient} from './client';

export const PROBE_INTERVAL_MS = 5000;

/**
 * Keeps `onlineManager` true only while the phone has a network and the server
 * answers. One failed request proves neither, so it triggers a health probe.
 */
export function monitorConnectivity(
  api: ApiClient,
  network: NetworkMonitor,
): Unsubscribe {
  let hasNetwork = true;
  let isProbing = false;

  async function probeServer(): Promise<void> {
    if (isProbing || !hasNetwork) {
      return;
    }
    isProbing = true;
    const isHealthy = await api.http.GET('/health').then(
      ({response}) => response.ok,
      () => false,
    );
    isProbing = false;
    onlineManager.setOnline(hasNetwork && isHealthy);
  }

  function probeWhileOffline(): void {
    if (!onlineManager.isOnline()) {
      probeServer();
    }
  }

  const probeTimer = setInterval(probeWhileOffline, PROBE_INTERVAL_MS);
  const removeFailureListener = api.onRequestFailure(probeServer);
  const removeNetworkListener = network.subscribe(isConnected => {
    hasNetwork = isConnected;
    if (isConnected) {
      probeWhileOffline();
    } else {
      onlineManager.setOnline(false);
    }
  });

  return () => {
    clearInterval(probeTimer);
    removeFailureListener();
    removeNetworkListener();
  };
}

export function useIsOffline(): boolean {
  return useSyncExternalStore(
    onlineManager.subscribe,
    () => !onlineManager.isOnline(),
  );
}
