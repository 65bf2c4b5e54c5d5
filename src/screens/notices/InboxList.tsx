import {useFocusEffect, useScrollToTop} from '@react-navigation/native';
import {useCallback, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {SectionList, StyleSheet, View} from 'react-native';

import {type CategoryFilter, useInbox} from '../../api/inbox';
import type {Schemas} from '../../api/types';
import {loadNextPage, NextPageFooter} from '../../components/NextPageFooter';
import {OfflineBanner} from '../../components/OfflineBanner';
import {QueryFallback} from '../../components/QueryFallback';
import {Section} from '../../components/Section';
import {useBottomPadding} from '../../components/useBottomPadding';
import {useRefreshControl} from '../../components/useRefreshControl';
import {showErrorToast} from '../../stores/feedback';
import {spacing} from '../../theme';
import {AlertsPrompt} from './AlertsPrompt';
import {InboxEmptyState} from './InboxEmptyState';
import {InboxRow} from './InboxRow';

interface Props {
  category: CategoryFilter;
  onClearCategory: () => void;
}

function createSections(pages: Schemas['InboxPage'][]) {
  return [
    {key: 'followed', data: pages[0].followed} as const,
    {key: 'others', data: pages.flatMap(page => page.items)} as const,
  ].filter(section => section.data.length > 0);
}

export function InboxList({category, onClearCategory}: Props) {
  const {t} = useTranslation();
  const paddingBottom = useBottomPadding();
  const inbox = useInbox(category);
  const {refetch} = inbox;
  const sections = inbox.data ? createSections(inbox.data.pages) : [];
  const refreshControl = useRefreshControl(() =>
    refetch({throwOnError: true}).catch(showErrorToast),
  );
  const listRef = useRef(null);

  useScrollToTop(listRef);
  // Following a track on another screen changes the order.
  useFocusEffect(
    useCallback(() => {
      refetch({cancelRefetch: false});
    }, [refetch]),
  );

  return (
    <SectionList
      ref={listRef}
      sections={sections}
      keyExtractor={notice => notice.id}
      renderItem={({item}) => <InboxRow notice={item} />}
      renderSectionHeader={({section}) =>
        sections[0].key === 'followed' ? (
          <View style={styles.title}>
            <Section title={t(`notices.inbox.${section.key}`)} />
          </View>
        ) : null
      }
      stickySectionHeadersEnabled={false}
      ListHeaderComponent={
        inbox.data && (
          <>
            <OfflineBanner style={styles.banner} />
            <AlertsPrompt />
          </>
        )
      }
      ListEmptyComponent={
        inbox.data ? (
          <InboxEmptyState
            category={category}
            onClearCategory={onClearCategory}
          />
        ) : (
          <QueryFallback query={inbox} />
        )
      }
      ListFooterComponent={<NextPageFooter query={inbox} />}
      onEndReached={() => loadNextPage(inbox)}
      refreshControl={refreshControl}
      contentContainerStyle={[styles.content, {paddingBottom}]}
    />
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, paddingHorizontal: spacing.lg, paddingTop: spacing.sm},
  title: {marginBottom: spacing.sm},
  banner: {marginBottom: spacing.md},
});
