import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {useIsOffline} from '../../api/connectivity';
import type {Schemas} from '../../api/types';
import {Button} from '../../components/Button';
import {NoticeCard} from '../../components/notices/NoticeCard';
import {Pill} from '../../components/Pill';
import type {Retraction} from '../../domain/notices';
import {spacing} from '../../theme';
import {useRetraction} from './useRetraction';

export function SentNoticeRow({notice}: {notice: Schemas['SentNotice']}) {
  const {t} = useTranslation();
  const isOffline = useIsOffline();
  const {canEndClosure, pendingRetraction, retractNotice} =
    useRetraction(notice);

  function renderAction(retraction: Retraction) {
    return (
      <Button
        isCompact
        variant={retraction === 'ended' ? 'primary' : 'secondary'}
        label={t(`notices.sent.${retraction}.action`)}
        accessibilityHint={notice.title}
        disabled={isOffline}
        isLoading={pendingRetraction === retraction}
        onPress={() => retractNotice(retraction)}
        style={styles.action}
      />
    );
  }

  return (
    <View role="group" aria-label={notice.title}>
      <NoticeCard notice={notice}>
        <View style={styles.row}>
          <Pill
            tone="primary"
            icon="send"
            label={
              notice.recipientCount === null
                ? t('notices.sent.sending')
                : t('notices.sent.recipientCount', {
                    value: notice.recipientCount,
                  })
            }
          />
          <Pill
            tone="primary"
            icon="eye"
            label={t('notices.sent.readCount', {value: notice.readCount})}
          />
        </View>
        {!notice.withdrawnAt && (
          <View style={styles.row}>
            {canEndClosure && renderAction('ended')}
            {renderAction('withdrawn')}
          </View>
        )}
      </NoticeCard>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  action: {flexGrow: 1},
});
