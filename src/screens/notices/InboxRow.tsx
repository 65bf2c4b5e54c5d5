import {memo} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {FadeIn} from 'react-native-reanimated';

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
    <Animated.View entering={FadeIn} style={styles.row}>
      <Touchable onPress={() => openNotice(notice)}>
        <NoticeCard
          showsTrackName
          notice={notice}
          distanceLabel={distanceLabel}
          isUnread={!notice.isRead}
        />
      </Touchable>
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  row: {marginBottom: spacing.md},
});
