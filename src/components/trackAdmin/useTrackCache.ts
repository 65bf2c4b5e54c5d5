import {useQueryClient} from '@tanstack/react-query';
import {pick} from 'lodash-es';
import {useCallback} from 'react';

import {useApi} from '../../api/ApiContext';
import {MODERATION_QUERY_KEY} from '../../api/moderation';
import {PROFILE_QUERY_KEY} from '../../api/profile';
import {ADMINISTERED_TRACKS_QUERY_KEY, cacheTrack} from '../../api/trackAdmin';
import type {Schemas} from '../../api/types';
import {findTrack} from '../../domain/catalog';
import {
  applyTrackSummary,
  syncCatalog,
  useCatalogStore,
} from '../../stores/catalog';

/** A change to a track can affect each of these. */
const TRACK_QUERY_KEYS = [
  PROFILE_QUERY_KEY,
  ADMINISTERED_TRACKS_QUERY_KEY,
  MODERATION_QUERY_KEY,
];

/** Keeps the lists, the profile and the catalog in step with a changed track. */
export function useTrackCache() {
  const api = useApi();
  const queryClient = useQueryClient();

  /** Shows the server's answer at once, without another request. */
  function applyTrack(track: Schemas['TrackDetail']): void {
    cacheTrack(queryClient, track);
    const summary = findTrack(useCatalogStore.getState().catalog, track.id);
    if (summary) {
      applyTrackSummary({...summary, ...pick(track, Object.keys(summary))});
    }
  }

  /** Resolves once the displayed queries have reloaded, and never rejects. */
  const reloadTrackData = useCallback(async () => {
    syncCatalog(api);
    await Promise.all(
      TRACK_QUERY_KEYS.map(queryKey =>
        queryClient.invalidateQueries({queryKey}),
      ),
    );
  }, [api, queryClient]);

  return {applyTrack, reloadTrackData};
}
