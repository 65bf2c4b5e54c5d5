import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {useModerationCounts} from '../../api/moderation';
import {IconButton} from '../../components/IconButton';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {SegmentedControl} from '../../components/SegmentedControl';
import {spacing} from '../../theme';
import {ClaimList} from './queues/ClaimList';
import {PendingTrackList} from './queues/PendingTrackList';
import {ReportList} from './queues/ReportList';

const QUEUES = ['tracks', 'claims', 'reports'] as const;

type Queue = (typeof QUEUES)[number];

export function ModerationScreen() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [queue, setQueue] = useState<Queue>('tracks');
  const {data: counts} = useModerationCounts();
  const queueCounts = counts && {
    tracks: counts.pendingTrackCount + counts.orphanedTrackCount,
    claims: counts.claimCount,
    reports: counts.reportCount,
  };

  return (
    <Screen>
      <ScreenHeader
        title={t('common.tabs.Moderation')}
        action={
          <IconButton
            isRaised
            icon="magnify"
            color="primary"
            label={t('moderation.search.title')}
            onPress={() => navigation.navigate('FindTrack')}
          />
        }
      />
      <SegmentedControl
        label={t('moderation.queues.label')}
        options={QUEUES.map(value => ({
          value,
          label: t(`moderation.queues.${value}`),
          count: queueCounts?.[value],
        }))}
        value={queue}
        onChange={setQueue}
        style={styles.queues}
      />
      {queue === 'tracks' && (
        <PendingTrackList orphanedCount={counts?.orphanedTrackCount ?? 0} />
      )}
      {queue === 'claims' && <ClaimList />}
      {queue === 'reports' && <ReportList />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  queues: {marginHorizontal: spacing.lg, marginBottom: spacing.sm},
});
