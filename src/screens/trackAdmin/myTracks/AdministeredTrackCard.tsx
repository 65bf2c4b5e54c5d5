import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {Schemas} from '../../../api/types';
import {Card} from '../../../components/Card';
import {ListRow} from '../../../components/ListRow';
import {RowGroup} from '../../../components/RowGroup';
import {Touchable} from '../../../components/Touchable';
import {spacing} from '../../../theme';
import {RejectionBanner} from '../../../components/trackAdmin/RejectionBanner';
import {TrackButtons} from '../../../components/trackAdmin/TrackButtons';
import {TrackHeading} from '../../../components/trackAdmin/TrackHeading';
import {TrackHero} from '../../../components/trackAdmin/TrackHero';
import {ConfirmDetailsRow} from './ConfirmDetailsRow';
import {TrackStatistics} from './TrackStatistics';

export function AdministeredTrackCard(item: Schemas['AdministeredTrack']) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {track} = item;
  const openTrack = () =>
    navigation.navigate('TrackDetail', {trackId: track.id});

  if (track.status !== 'published') {
    return (
      <Card role="article" aria-label={track.name}>
        <TrackHeading
          track={track}
          subtitle={t(`trackAdmin.myTracks.statusHints.${track.status}`)}
          showsStatus
          onPress={openTrack}
        />
        <RejectionBanner reason={track.rejectionReason} />
        <TrackButtons track={track} />
      </Card>
    );
  }
  return (
    <RowGroup role="article" aria-label={track.name}>
      <View>
        <Touchable onPress={openTrack}>
          <TrackHero track={track} />
        </Touchable>
        <View style={styles.body}>
          <TrackStatistics {...item} />
          <TrackButtons track={track} />
        </View>
      </View>
      <ListRow
        icon="history"
        title={t('trackAdmin.myTracks.sentNotices')}
        onPress={() => navigation.navigate('SentNotices', {trackId: track.id})}
      />
      <ConfirmDetailsRow track={track} />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  body: {gap: spacing.md, padding: spacing.lg, paddingTop: 0},
});
