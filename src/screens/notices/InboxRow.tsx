import {memo} from 'react';
import {StyleSheet} from 'react-native';

import type {Schemas} from '../../api/types';
import {NoticeCard} from '../../components/notices/NoticeCard';
import {Touchable} from '../../components/Touchable';
import {useDistanceLabel} from '../../components/tracks/useDistanceLabel';
import {useTrackSummary} from '../../components/tracks/useTrackSummary';
import {spacing} from '../../theme';
import {useOpenNotice} from './useOpenNotice';

export const InboxRow = memo(({notice}: {notice: Schemas['InboxNotice']}) => {
  const distanceLabel = useDistanceLabel(useTrackSummary(notice.trackId));
  const openNotice = useOpenNotice();
  return (
    <Touchable onPress={() => openNotice(notice)} style={styles.row}>
      <NoticeCard
        showsTrackName
        notice={notice}
        distanceLabel={distanceLabel}
        isUnread={!notice.isRead}
      />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {marginBottom: spacing.md},
});
