import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet} from 'react-native';

import {useSentNotices} from '../../api/notices';
import {AppText} from '../../components/AppText';
import {EmptyState} from '../../components/EmptyState';
import {IconButton} from '../../components/IconButton';
import {loadNextPage, NextPageFooter} from '../../components/NextPageFooter';
import {OfflineBanner} from '../../components/OfflineBanner';
import {QueryFallback} from '../../components/QueryFallback';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {useBottomPadding} from '../../components/useBottomPadding';
import {useRefreshControl} from '../../components/useRefreshControl';
import type {StackScreenProps} from '../../navigation/routes';
import {showErrorToast} from '../../stores/feedback';
import {spacing} from '../../theme';
import {SentNoticeRow} from './SentNoticeRow';

export function SentNoticesScreen({
  navigation,
  route,
}: StackScreenProps<'SentNotices'>) {
  const {trackId} = route.params;
  const {t} = useTranslation();
  const paddingBottom = useBottomPadding();
  const sentNotices = useSentNotices(trackId);
  const notices = sentNotices.data?.pages.flatMap(page => page.items) ?? [];
  const refreshControl = useRefreshControl(() =>
    sentNotices.refetch({throwOnError: true}).catch(showErrorToast),
  );
  const composeAction = {
    label: t('notices.compose.title'),
    onPress: () => navigation.navigate('ComposeNotice', {trackId}),
  };

  return (
    <Screen>
      <ScreenHeader
        title={t('notices.sent.title')}
        leading="close"
        action={
          notices.length > 0 && (
            <IconButton
              isRaised
              icon="plus"
              color="primary"
              {...composeAction}
            />
          )
        }
      />
      <FlatList
        data={notices}
        keyExtractor={notice => notice.id}
        renderItem={({item}) => <SentNoticeRow notice={item} />}
        ListHeaderComponent={
          notices.length > 0 ? (
            <>
              <OfflineBanner message={t('notices.sent.offline')} />
              <AppText variant="label" color="textMuted">
                {notices[0].trackName}
              </AppText>
            </>
          ) : null
        }
        ListHeaderComponentStyle={styles.header}
        ListEmptyComponent={
          sentNotices.data ? (
            <EmptyState
              icon="bullhorn-outline"
              title={t('notices.sent.emptyTitle')}
              message={t('notices.sent.emptyMessage')}
              action={composeAction}
            />
          ) : (
            <QueryFallback query={sentNotices} />
          )
        }
        ListFooterComponent={<NextPageFooter query={sentNotices} />}
        onEndReached={() => loadNextPage(sentNotices)}
        refreshControl={refreshControl}
        contentContainerStyle={[styles.content, {paddingBottom}]}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
  },
  header: {gap: spacing.md},
});
