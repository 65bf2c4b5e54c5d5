import {isEqual, pick} from 'lodash-es';
import {useEffect} from 'react';

import {useApi} from '../../api/ApiContext';
import type {useTrackDetail} from '../../api/trackDetail';
import {useTrackSummary} from '../../components/tracks/useTrackSummary';
import {syncCatalog} from '../../stores/catalog';

/** Syncs the catalog when the fetched detail disagrees with the track's summary. */
export function useCatalogRefresh(
  trackId: string,
  {data: detail, fetchStatus}: ReturnType<typeof useTrackDetail>,
): void {
  const api = useApi();
  const summary = useTrackSummary(trackId);
  const isOutdated =
    summary !== undefined &&
    detail !== undefined &&
    fetchStatus === 'idle' &&
    !isEqual(summary, pick(detail, Object.keys(summary)));

  useEffect(() => {
    if (isOutdated) {
      syncCatalog(api);
    }
  }, [api, isOutdated]);
}
