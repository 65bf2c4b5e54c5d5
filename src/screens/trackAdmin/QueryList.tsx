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
  useState,
} from 'react';
import {FlatList, RefreshControl, StyleSheet, View} from 'react-native';

import {useIsOffline} from '../../api/connectivity';
import {EmptyState} from '../../components/EmptyState';
import {OfflineBanner} from '../../components/OfflineBanner';
import {QueryFallback} from '../../components/QueryFallback';
import {useBottomPadding} from '../../components/ScrollScreen';
import {SkeletonCards} from '../../components/Skeleton';
import {spacing, useTheme} from '../../theme';
import {useTrackCache} from './useTrackCache';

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

/** A query's items and states. It reloads on focus, and when it is pulled. */
export function QueryList<Item>({
  query,
  getKey,
  renderItem,
  empty,
  offlineDetail,
  header,
  skeleton,
}: Props<Item>) {
  const {colors} = useTheme();
  const isOffline = useIsOffline();
  const paddingBottom = useBottomPadding();
  const {reloadTrackData} = useTrackCache();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const listRef = useRef<FlatList<Item>>(null);
  const {refetch} = query;
  const pagedQuery = 'hasNextPage' in query && query.hasNextPage ? query : null;

  useScrollToTop(listRef);
  useFocusEffect(
    useCallback(() => {
      refetch({cancelRefetch: false});
    }, [refetch]),
  );

  async function refreshList(): Promise<void> {
    setIsRefreshing(true);
    await reloadTrackData();
    setIsRefreshing(false);
  }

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
      ListFooterComponent={
        pagedQuery && (
          <>
            <Separator />
            <QueryFallback
              isInline
              query={{...pagedQuery, refetch: pagedQuery.fetchNextPage}}
              skeleton={<SkeletonCards count={1} />}
            />
          </>
        )
      }
      onEndReached={() => pagedQuery?.fetchNextPage({cancelRefetch: false})}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={refreshList}
          tintColor={colors.primary}
          colors={[colors.primary]}
          progressBackgroundColor={colors.surface}
        />
      }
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
  item: {marginBottom: spacing.md},
});
