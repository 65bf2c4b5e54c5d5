import {sortBy, uniqBy} from 'lodash-es';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';

import {useProfile} from '../../api/profile';
import type {CatalogEntry, TrackSummary} from '../../domain/catalog';
import type {Coordinates} from '../../domain/coordinates';
import {getDistanceKm} from '../../domain/distance';
import {useCatalogStore} from '../../stores/catalog';
import {requestConfirmation} from '../../stores/feedback';

const NEARBY_RADIUS_KM = 1;

function findNearbyTracks(
  entries: CatalogEntry[],
  pendingTracks: TrackSummary[],
  position: Coordinates,
): TrackSummary[] {
  const tracks = [
    ...entries.map(entry => entry.track),
    ...pendingTracks,
  ].filter(track => getDistanceKm(position, track) <= NEARBY_RADIUS_KM);
  return sortBy(uniqBy(tracks, 'id'), track => getDistanceKm(position, track));
}

/** The published tracks and the user's pending ones within 1 km, nearest first. */
export function useNearbyTracks(position: Coordinates): TrackSummary[] {
  const entries = useCatalogStore(state => state.catalog.entries);
  const {pendingTracks} = useProfile();
  return useMemo(
    () => findNearbyTracks(entries, pendingTracks, position),
    [entries, pendingTracks, position],
  );
}

/** Returns the function that asks before a possible duplicate is created. */
export function useConfirmNewTrack(): (
  position: Coordinates,
) => Promise<boolean> {
  const {t} = useTranslation();
  const {pendingTracks, units} = useProfile();
  return async position => {
    const {entries} = useCatalogStore.getState().catalog;
    const tracks = findNearbyTracks(entries, pendingTracks, position);
    return (
      tracks.length === 0 ||
      requestConfirmation({
        title: t('trackAdmin.nearby.confirmTitle'),
        message: t('trackAdmin.nearby.confirmMessage', {
          radius: t(`trackAdmin.nearby.radius.${units}`),
          names: tracks.map(({name}) => `• ${name}`).join('\n'),
        }),
        confirmLabel: t('trackAdmin.nearby.confirm'),
        cancelLabel: t('common.keepEditing'),
      })
    );
  };
}
