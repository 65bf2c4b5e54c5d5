import {isEqual, pick} from 'lodash-es';
import {useEffect} from 'react';

import type {useTrackDetail} from '../../api/trackDetail';
import {useTrackCache} from '../../components/trackAdmin/useTrackCache';
import {useTrackSummary} from '../../components/tracks/useTrackSummary';
import {useCatalogStore} from '../../stores/catalog';

/** Reloads the lists when the fetched detail disagrees with what they show. */
export function useCatalogRefresh(
  trackId: string,
  {data: detail, fetchStatus}: ReturnType<typeof useTrackDetail>,
): void {
  const {reloadTrackData} = useTrackCache();
  const summary = useTrackSummary(trackId);
  const isInCatalog = useCatalogStore(({catalog}) =>
    catalog.indexById.has(trackId),
  );
  const hasOtherStatus = isInCatalog !== (detail?.status === 'published');
  const hasOtherFields =
    summary !== undefined &&
    !isEqual(summary, pick(detail, Object.keys(summary)));
  const isOutdated =
    detail !== undefined &&
    fetchStatus === 'idle' &&
    (hasOtherStatus || hasOtherFields);

  useEffect(() => {
    if (isOutdated) {
      reloadTrackData();
    }
  }, [isOutdated, reloadTrackData]);
}
