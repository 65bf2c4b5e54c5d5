import {StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {TrackPicture} from '../../components/TrackPicture';
import {formatTypeAndLocality} from '../../components/trackProfile/formatTypeAndLocality';
import {radii, spacing} from '../../theme';
import {useTrack} from './useTrack';

/** Names the track that a form is about. */
export function TrackIdentity({trackId}: {trackId: string}) {
  const {track} = useTrack(trackId);
  if (!track) {
    return null;
  }
  return (
    <Card style={styles.card}>
      <TrackPicture track={track} style={styles.picture} />
      <View style={styles.texts}>
        <AppText variant="section">{track.name}</AppText>
        <AppText variant="caption" color="textMuted">
          {formatTypeAndLocality(track)}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', alignItems: 'center', padding: spacing.md},
  picture: {width: 56, height: 56, borderRadius: radii.control},
  texts: {flex: 1},
});
