import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {SegmentedControl} from '../../components/SegmentedControl';
import {useFilterStore} from '../../stores/filters';
import {spacing} from '../../theme';
import {FilterButton} from './filters/FilterButton';
import {TrackList} from './list/TrackList';
import {TrackMap} from './map/TrackMap';
import {ResultBanners} from './ResultBanners';
import {TrackSearchField} from './TrackSearchField';
import {useThumbnailPrefetch} from './useThumbnailPrefetch';
import {useTrackResults} from './useTrackResults';

export function TracksScreen() {
  const {t} = useTranslation();
  const [view, setView] = useState<'list' | 'map'>('list');
  const filters = useFilterStore(state => state.filters);
  const resetCount = useFilterStore(state => state.resetCount);
  const {entries, sortedEntries, unknownHoursCount} = useTrackResults(filters);
  useThumbnailPrefetch(sortedEntries);
  const banners = <ResultBanners unknownHoursCount={unknownHoursCount} />;

  return (
    <Screen>
      <ScreenHeader
        title={t('tracks.title')}
        action={
          <SegmentedControl
            label={t('tracks.viewLabel')}
            options={[
              {
                value: 'list',
                label: t('tracks.views.list'),
                icon: 'view-agenda',
              },
              {value: 'map', label: t('tracks.views.map'), icon: 'map'},
            ]}
            value={view}
            onChange={setView}
          />
        }
      />
      <View style={styles.searchRow}>
        <View style={styles.search}>
          <TrackSearchField key={resetCount} />
        </View>
        <FilterButton />
      </View>
      {view === 'list' ? (
        <TrackList entries={entries} banners={banners} />
      ) : (
        <TrackMap entries={entries} banners={banners} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  searchRow: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
  search: {flex: 1},
});
