import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {useIsOffline} from '../../../api/connectivity';
import {resolveReport, useReportQueue} from '../../../api/moderation';
import type {Schemas} from '../../../api/types';
import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {Pill} from '../../../components/Pill';
import {RatingCard} from '../../../components/ratings/RatingCard';
import {ButtonRow} from '../../../components/ButtonRow';
import {QueryList} from '../../../components/QueryList';
import {ArchiveButton, RatingVisibilityButton} from '../decisionButtons';
import {ModerationButton} from '../ModerationButton';
import {PersonRow} from '../PersonRow';
import {TrackItemCard} from '../TrackItemCard';

interface Props {
  report: Schemas['Report'];
}

/** The action that fixes the reported problem. */
function FixButton({report: {track, rating, reason}}: Props) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  if (rating) {
    return <RatingVisibilityButton rating={rating} variant="primary" />;
  }
  if (reason === 'closed_for_good' && track.status === 'published') {
    return <ArchiveButton track={track} variant="primary" />;
  }
  return (
    <Button
      isCompact
      icon="pencil"
      label={t('trackAdmin.editTrack')}
      disabled={isOffline}
      onPress={() => navigation.navigate('EditTrack', {trackId: track.id})}
    />
  );
}

function ReportCard({report}: Props) {
  const {t} = useTranslation();
  const {track, reason, rating, message} = report;
  return (
    <TrackItemCard track={track} showsStatus={track.status !== 'published'}>
      <Pill
        tone={reason === 'closed_for_good' ? 'error' : 'warning'}
        icon="flag"
        label={
          reason
            ? t(`trackDetail.report.reasons.${reason}`)
            : t('moderation.reports.rating')
        }
        style={styles.reason}
      />
      {rating && <RatingCard rating={rating} isTinted />}
      <PersonRow person={report.reporter} submittedAt={report.createdAt} />
      {message !== null && <AppText variant="secondary">{message}</AppText>}
      <ButtonRow>
        <ModerationButton
          variant="secondary"
          label={t('moderation.reports.resolve')}
          sendRequest={api => resolveReport(api, report.id)}
          successMessage={t('moderation.reports.resolved')}
        />
        <FixButton report={report} />
      </ButtonRow>
    </TrackItemCard>
  );
}

export function ReportList() {
  const {t} = useTranslation();
  const query = useReportQueue();
  return (
    <QueryList
      query={query}
      getKey={report => report.id}
      renderItem={report => <ReportCard report={report} />}
      offlineDetail={t('moderation.offline')}
      empty={{
        icon: 'shield-check',
        title: t('moderation.reports.emptyTitle'),
        message: t('moderation.reports.emptyMessage'),
      }}
    />
  );
}

const styles = StyleSheet.create({
  reason: {alignSelf: 'flex-start'},
});
