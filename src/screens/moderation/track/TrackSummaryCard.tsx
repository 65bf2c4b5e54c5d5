import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {Schemas} from '../../../api/types';
import {ListRow} from '../../../components/ListRow';
import {RowGroup} from '../../../components/RowGroup';
import {formatTypeAndLocality} from '../../../components/trackProfile/formatTypeAndLocality';
import {spacing} from '../../../theme';
import {RejectionBanner} from '../../../components/trackAdmin/RejectionBanner';
import {TrackButtons} from '../../../components/trackAdmin/TrackButtons';
import {TrackHero} from '../../../components/trackAdmin/TrackHero';
import {RestoreButton} from '../decisionButtons';

export function TrackSummaryCard({track}: {track: Schemas['ModerationTrack']}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const params = {trackId: track.id};
  const isPublished = track.status === 'published';
  return (
    <RowGroup>
      <View>
        <TrackHero track={track} subtitle={formatTypeAndLocality(track)} />
        <View style={styles.body}>
          <RejectionBanner reason={track.rejectionReason} />
          {track.status === 'archived' && <RestoreButton track={track} />}
          <TrackButtons track={track} />
        </View>
      </View>
      <ListRow
        icon="eye"
        title={t('moderation.track.viewAsRider')}
        onPress={() => navigation.navigate('TrackDetail', params)}
      />
      {isPublished && (
        <ListRow
          icon="history"
          title={t('trackAdmin.myTracks.sentNotices')}
          onPress={() => navigation.navigate('SentNotices', params)}
        />
      )}
      {(isPublished || track.status === 'archived') && (
        <ListRow
          icon="star"
          title={t('moderation.ratings.title')}
          subtitle={t('moderation.ratings.subtitle')}
          onPress={() => navigation.navigate('ModerateRatings', params)}
        />
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  body: {gap: spacing.md, padding: spacing.lg, paddingTop: 0},
});
