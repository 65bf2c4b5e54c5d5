import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';

import {useIsOffline} from '../../api/connectivity';
import {useGeocodeQuery} from '../../api/geocoding';
import {
  indexOfflinePlaces,
  type Place,
  searchPlaces,
} from '../../domain/places';
import {useCatalogStore} from '../../stores/catalog';
import {useLocationStore} from '../../stores/location';
import {AppText} from '../AppText';
import {Banner} from '../Banner';
import {OfflineBanner} from '../OfflineBanner';
import {QueryFallback} from '../QueryFallback';
import {SkeletonCards} from '../Skeleton';
import {PlaceList} from './PlaceList';

interface Props {
  query: string;
  onSelect: (place: Place) => void;
}

/** The server's matches for a place name, or the phone's own while offline. */
export function PlaceResults({query, onSelect}: Props) {
  const {t} = useTranslation();
  const isOffline = useIsOffline();
  const geocodeQuery = useGeocodeQuery(query, !isOffline);
  const recentPlaces = useLocationStore(state => state.recentPlaces);
  const entries = useCatalogStore(state => state.catalog.entries);
  const offlinePlaces = useMemo(
    () => (isOffline ? indexOfflinePlaces(recentPlaces, entries) : null),
    [isOffline, recentPlaces, entries],
  );
  const places = offlinePlaces
    ? searchPlaces(offlinePlaces, query)
    : geocodeQuery.data;

  if (!places) {
    return (
      <QueryFallback
        isInline
        query={geocodeQuery}
        skeleton={<SkeletonCards count={2} pictureSize={24} />}
      />
    );
  }
  return (
    <>
      <OfflineBanner message={t('location.search.offline')} />
      {places.length === 0 ? (
        <Banner
          tone="neutral"
          icon="map-search-outline"
          message={t('location.search.noResults')}
        />
      ) : (
        <>
          <PlaceList places={places} onSelect={onSelect} />
          <AppText variant="caption" color="textMuted" align="center">
            {t('location.search.credit')}
          </AppText>
        </>
      )}
    </>
  );
}
