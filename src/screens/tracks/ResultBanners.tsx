import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {useApi} from '../../api/ApiContext';
import {useIsOffline} from '../../api/connectivity';
import {Banner} from '../../components/Banner';
import {OfflineBanner} from '../../components/OfflineBanner';
import {formatAge} from '../../i18n/formatAge';
import {syncCatalog, useCatalogStore} from '../../stores/catalog';
import {useNowMs} from '../../stores/clock';
import {spacing} from '../../theme';
import {ActiveFilterChips} from './filters/ActiveFilterChips';
import {SyncProgress} from './SyncProgress';

function SyncBanner() {
  const {t} = useTranslation();
  const api = useApi();
  const isOffline = useIsOffline();
  const nowMs = useNowMs();
  const {catalog, syncedAt, syncError, remainingCount} = useCatalogStore();
  const loadedCount = catalog.entries.length;
  if (syncedAt === null && loadedCount === 0) {
    // `useEmptyState` describes a catalog that has yet to load.
    return null;
  }

  const detail =
    syncedAt === null
      ? t('tracks.sync.incomplete')
      : t('tracks.sync.lastUpdated', {age: formatAge(syncedAt, nowMs)});
  if (isOffline) {
    return <OfflineBanner detail={detail} style={styles.banner} />;
  }
  if (syncError) {
    return (
      <Banner
        icon="sync-alert"
        style={styles.banner}
        message={t('tracks.sync.failed')}
        detail={detail}
        action={{label: t('common.retry'), onPress: () => syncCatalog(api)}}
      />
    );
  }
  return (
    syncedAt === null && (
      <SyncProgress
        loadedCount={loadedCount}
        totalCount={loadedCount + remainingCount}
      />
    )
  );
}

/** Says how current the results are, and what narrows them. */
export function ResultBanners({
  unknownHoursCount,
}: {
  unknownHoursCount: number;
}) {
  const {t} = useTranslation();
  return (
    <>
      <SyncBanner />
      <ActiveFilterChips />
      {unknownHoursCount > 0 && (
        <Banner
          tone="neutral"
          icon="clock-alert-outline"
          style={styles.banner}
          message={t('tracks.filters.unknownHours', {count: unknownHoursCount})}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  banner: {marginBottom: spacing.md},
});
