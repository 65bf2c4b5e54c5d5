import {StyleSheet, View} from 'react-native';

import type {Schemas} from '../../api/types';
import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {Touchable} from '../../components/Touchable';
import {TrackPicture} from '../../components/TrackPicture';
import {radii, spacing} from '../../theme';
import {TrackStatusPill} from './TrackStatusPill';

interface Props {
  track: Pick<
    Schemas['TrackDetail'],
    'id' | 'name' | 'type' | 'photoKey' | 'status'
  >;
  subtitle: string;
  showsStatus?: boolean;
  onPress: () => void;
}

/** A track's thumbnail, name and status, as one button. */
export function TrackHeading({track, subtitle, showsStatus, onPress}: Props) {
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <TrackPicture track={track} style={styles.picture} />
      <View style={styles.texts}>
        <View style={styles.titleRow}>
          <AppText variant="section" style={styles.name}>
            {track.name}
          </AppText>
          {showsStatus && <TrackStatusPill status={track.status} />}
        </View>
        <AppText variant="caption" color="textMuted">
          {subtitle}
        </AppText>
      </View>
      {!showsStatus && <Icon name="chevron-right" color="textMuted" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  picture: {
    width: 64,
    height: 64,
    alignSelf: 'flex-start',
    borderRadius: radii.control,
  },
  texts: {flex: 1, gap: spacing.xs},
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  name: {flexShrink: 1},
});
