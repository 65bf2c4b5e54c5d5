import type {FlashListRef} from '@shopify/flash-list';
import {type RefObject, useEffect} from 'react';
import {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import type {CatalogEntry} from '../../../domain/catalog';
import {useFilterStore} from '../../../stores/filters';
import {useLocationStore} from '../../../stores/location';
import {spacing} from '../../../theme';

const DURATION_MS = 220;

/**
 * Scrolls to the top when the search, a filter or the chosen place changes, and
 * returns the style that slides the new cards in. The list recycles its cards,
 * so they have no mount to animate.
 */
export function useResultTransition(
  listRef: RefObject<FlashListRef<CatalogEntry> | null>,
) {
  const {query, filters} = useFilterStore();
  const placeLabel = useLocationStore(state => state.location?.label);
  const progress = useSharedValue(1);

  useEffect(() => {
    listRef.current?.scrollToOffset({offset: 0, animated: false});
    progress.value = 0;
    progress.value = withTiming(1, {duration: DURATION_MS});
  }, [listRef, progress, query, filters, placeLabel]);

  return useAnimatedStyle(() => ({
    opacity: 0.4 + 0.6 * progress.value,
    transform: [{translateY: spacing.md * (1 - progress.value)}],
  }));
}
