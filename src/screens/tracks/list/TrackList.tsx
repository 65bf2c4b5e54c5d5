import {useScrollToTop} from '@react-navigation/native';
import {
  FlashList,
  type FlashListRef,
  type ListRenderItem,
} from '@shopify/flash-list';
import {type ReactNode, useCallback, useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated from 'react-native-reanimated';

import {useBottomPadding} from '../../../components/useBottomPadding';
import type {CatalogEntry} from '../../../domain/catalog';
import {useCatalogStore} from '../../../stores/catalog';
import {useLocationStore} from '../../../stores/location';
import {spacing} from '../../../theme';
import {TrackCard} from '../TrackCard';
import {EmptyList} from './EmptyList';
import {LocationBanner} from './LocationBanner';
import {usePullToRefresh} from './usePullToRefresh';
import {useResultTransition} from './useResultTransition';

/** Anchoring the scroll position would hide a track that becomes the nearest. */
const NO_SCROLL_ANCHORING = {disabled: true};

interface Props {
  entries: CatalogEntry[];
  banners: ReactNode;
}

function getTrackId({track}: CatalogEntry): string {
  return track.id;
}

export function TrackList({entries, banners}: Props) {
  const listRef = useRef<FlashListRef<CatalogEntry>>(null);
  const paddingBottom = useBottomPadding();
  const refreshControl = usePullToRefresh();
  const transitionStyle = useResultTransition(listRef);
  useScrollToTop(listRef);

  const hasLocation = useLocationStore(state => state.location !== null);
  const isComplete = useCatalogStore(state => state.syncedAt !== null);
  const hasTracks = useCatalogStore(state => state.catalog.entries.length > 0);
  const hasNoMatch = hasTracks && entries.length === 0;
  // FlashList does not re-render an item whose index alone has changed.
  const nearestId =
    hasLocation && isComplete ? entries[0]?.track.id : undefined;

  const renderCard = useCallback<ListRenderItem<CatalogEntry>>(
    ({item: {track}}) => (
      <Animated.View style={[styles.item, transitionStyle]}>
        <TrackCard track={track} isNearest={track.id === nearestId} />
      </Animated.View>
    ),
    [nearestId, transitionStyle],
  );

  return (
    <FlashList
      ref={listRef}
      data={entries}
      keyExtractor={getTrackId}
      getItemType={({track}) =>
        track.id === nearestId ? 'nearest' : 'compact'
      }
      renderItem={renderCard}
      ListHeaderComponent={
        <View style={hasNoMatch && styles.bannersOnly}>
          {!hasNoMatch && <LocationBanner />}
          {banners}
        </View>
      }
      ListEmptyComponent={EmptyList}
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      refreshControl={refreshControl}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{paddingHorizontal: spacing.lg, paddingBottom}}
    />
  );
}

const styles = StyleSheet.create({
  bannersOnly: {paddingTop: spacing.sm},
  item: {paddingBottom: spacing.md},
});
