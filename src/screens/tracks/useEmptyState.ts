import {useNavigation} from '@react-navigation/native';
import type {ComponentProps} from 'react';
import {useTranslation} from 'react-i18next';

import {useApi} from '../../api/ApiContext';
import {useIsOffline} from '../../api/connectivity';
import type {EmptyState} from '../../components/EmptyState';
import {getErrorMessage} from '../../i18n/errorMessages';
import {syncCatalog, useCatalogStore} from '../../stores/catalog';
import {clearSearchAndFilters, useFilterStore} from '../../stores/filters';
import {useActiveFilters} from './filters/useActiveFilters';

/** Explains an empty result. Null while the first sync may still add tracks. */
export function useEmptyState(): ComponentProps<typeof EmptyState> | null {
  const {t} = useTranslation();
  const api = useApi();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const {catalog, isRestored, syncedAt, syncError} = useCatalogStore();
  const hasQuery = useFilterStore(state => state.query !== '');
  const hasFilters = useActiveFilters().length > 0;

  if (!isRestored || (syncedAt === null && !syncError && !isOffline)) {
    return null;
  }
  if (syncedAt === null && catalog.entries.length === 0) {
    return isOffline
      ? {
          icon: 'cloud-off-outline',
          title: t('common.offlineTitle'),
          message: t('tracks.empty.offlineMessage'),
        }
      : {
          icon: 'alert-circle-outline',
          title: t('common.loadFailed'),
          message: getErrorMessage(syncError),
          action: {label: t('common.retry'), onPress: () => syncCatalog(api)},
        };
  }
  return hasQuery || hasFilters
    ? {
        icon: 'map-search',
        title: t('tracks.empty.noMatchTitle'),
        message: t('tracks.empty.noMatchMessage'),
        action: {
          label: t('tracks.filters.clear'),
          onPress: clearSearchAndFilters,
        },
      }
    : {
        icon: 'flag-checkered',
        title: t('tracks.empty.noTracksTitle'),
        message: t('tracks.empty.noTracksMessage'),
        action: {
          label: t('tracks.empty.addTrack'),
          onPress: () => navigation.navigate('AddTrack'),
        },
      };
}
