import {useFocusEffect, useScrollToTop} from '@react-navigation/native';
import type {
  UseInfiniteQueryResult,
  UseQueryResult,
} from '@tanstack/react-query';
import {
  type ComponentProps,
  type ReactElement,
  type ReactNode,
  useCallback,
  useRef,
} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';

import {useIsOffline} from '../api/connectivity';
import {EmptyState} from './EmptyState';
import {loadNextPage, NextPageFooter} from './NextPageFooter';
import {OfflineBanner} from './OfflineBanner';
import {QueryFallback} from './QueryFallback';
import {useBottomPadding} from './useBottomPadding';
import {useRefreshControl} from './useRefreshControl';
import {spacing} from '../theme';
import {useTrackCache} from './trackAdmin/useTrackCache';

interface Props<Item> {
  query: UseQueryResult<Item[]> | UseInfiniteQueryResult<Item[]>;
  getKey: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  empty: ComponentProps<typeof EmptyState>;
  /** Says which actions need a connection. */
  offlineDetail: string;
  header?: ReactNode;
  skeleton?: ReactNode;
}

/**
 * The items and states of a My tracks or Moderation query. Focus and a pull
 * reload all track data, so that the tabs, badges and list agree with it.
 */
export function QueryList<Item>({
  query,
  getKey,
  renderItem,
  empty,
  offlineDetail,
  header,
  skeleton,
}: Props<Item>) {
  const isOffline = useIsOffline();
  const paddingBottom = useBottomPadding();
  const {reloadTrackData} = useTrackCache();
  const refreshControl = useRefreshControl(reloadTrackData);
  const listRef = useRef<FlatList<Item>>(null);
  const pagedQuery = 'hasNextPage' in query && query.hasNextPage ? query : null;

  useScrollToTop(listRef);
  useFocusEffect(
    useCallback(() => {
      reloadTrackData();
    }, [reloadTrackData]),
  );

  return (
    <FlatList
      ref={listRef}
      data={query.data}
      keyExtractor={getKey}
      renderItem={({item}) => renderItem(item)}
      ListHeaderComponent={
        <View style={styles.header}>
          {query.data && (
            <OfflineBanner detail={offlineDetail} style={styles.item} />
          )}
          {query.isRefetchError && !isOffline && (
            <View style={styles.item}>
              <QueryFallback isInline query={query} skeleton={null} />
            </View>
          )}
          {header && <View style={styles.item}>{header}</View>}
        </View>
      }
      ItemSeparatorComponent={Separator}
      ListEmptyComponent={
        query.data ? (
          <EmptyState {...empty} />
        ) : (
          <QueryFallback query={query} skeleton={skeleton} />
        )
      }
      ListFooterComponent={pagedQuery && <NextPageFooter query={pagedQuery} />}
      ListFooterComponentStyle={styles.footer}
      onEndReached={() => pagedQuery && loadNextPage(pagedQuery)}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[styles.content, {paddingBottom}]}
    />
  );
}

function Separator() {
  return <View style={styles.item} />;
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, paddingHorizontal: spacing.lg},
  header: {paddingTop: spacing.xs},
  footer: {marginTop: spacing.md},
  item: {marginBottom: spacing.md},
});
