import {StyleSheet, View} from 'react-native';

import type {Schemas} from '../../api/types';
import {AppText} from '../../components/AppText';
import {TrackPicture} from '../../components/TrackPicture';
import {spacing} from '../../theme';
import {TrackStatusPill} from './TrackStatusPill';

interface Props {
  track: Pick<
    Schemas['TrackDetail'],
    'id' | 'name' | 'type' | 'photoKey' | 'status'
  >;
  subtitle?: string;
}

/** A wide picture above the track's name and status, for the top of a card. */
export function TrackHero({track, subtitle}: Props) {
  return (
    <>
      <TrackPicture track={track} isFullSize style={styles.picture} />
      <View style={styles.titleRow}>
        <View style={styles.texts}>
          <AppText variant="heading">{track.name}</AppText>
          {subtitle !== undefined && (
            <AppText variant="caption" color="textMuted">
              {subtitle}
            </AppText>
          )}
        </View>
        <TrackStatusPill status={track.status} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  picture: {aspectRatio: 2.8},
  titleRow: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  texts: {flex: 1},
});
