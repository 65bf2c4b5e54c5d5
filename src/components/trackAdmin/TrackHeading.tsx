import {StyleSheet, View} from 'react-native';

import {AppText} from '../AppText';
import {Icon} from '../Icon';
import {Touchable} from '../Touchable';
import {TrackPicture} from '../TrackPicture';
import {radii, spacing} from '../../theme';
import {type TrackIdentity, TrackTitle} from './TrackTitle';

interface Props {
  track: TrackIdentity;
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
        <TrackTitle track={track} variant="section" showsStatus={showsStatus} />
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
});
