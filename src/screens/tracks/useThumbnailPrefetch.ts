import {useEffect} from 'react';

import {useApi} from '../../api/ApiContext';
import {useIsOffline} from '../../api/connectivity';
import {getThumbnailUrl} from '../../api/mediaUrls';
import {useDeviceServices} from '../../contexts/DeviceServices';
import type {CatalogEntry} from '../../domain/catalog';
import {useCatalogStore} from '../../stores/catalog';

const PREFETCHED_TRACK_COUNT = 50;

/** Caches the thumbnails of the first tracks in the list, for offline use. */
export function useThumbnailPrefetch(sortedEntries: CatalogEntry[]): void {
  const {baseUrl} = useApi();
  const {imageCache} = useDeviceServices();
  const isOffline = useIsOffline();
  const isComplete = useCatalogStore(state => state.syncedAt !== null);
  // A string compares by value, so the effect runs only when a photo changes.
  const photoKeys = sortedEntries
    .slice(0, PREFETCHED_TRACK_COUNT)
    .flatMap(({track}) => track.photoKey ?? [])
    .join(' ');

  useEffect(() => {
    if (isComplete && !isOffline && photoKeys !== '') {
      imageCache.prefetchImages(
        photoKeys.split(' ').map(key => getThumbnailUrl(baseUrl, key)),
      );
    }
  }, [baseUrl, imageCache, isComplete, isOffline, photoKeys]);
}
