import {StyleSheet, View} from 'react-native';

import {AppText} from '../AppText';
import {TrackPicture} from '../TrackPicture';
import {spacing} from '../../theme';
import {type TrackIdentity, TrackTitle} from './TrackTitle';

interface Props {
  track: TrackIdentity;
  subtitle?: string;
}

/** A wide picture above the track's name and status, for the top of a card. */
export function TrackHero({track, subtitle}: Props) {
  return (
    <>
      <TrackPicture track={track} isFullSize style={styles.picture} />
      <View style={styles.texts}>
        <TrackTitle track={track} variant="heading" showsStatus />
        {subtitle !== undefined && (
          <AppText variant="caption" color="textMuted">
            {subtitle}
          </AppText>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  picture: {aspectRatio: 2.8},
  texts: {
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
