import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {TrackSummary} from '../../domain/catalog';
import {i18n} from '../../i18n';
import {sizes, spacing} from '../../theme';
import {AppText} from '../AppText';
import {Icon} from '../Icon';

type RatedTrack = Pick<TrackSummary, 'ratingAvg' | 'ratingCount'>;

/** The spoken form of the rating. */
export function getRatingLabel({ratingAvg, ratingCount}: RatedTrack): string {
  return ratingCount === 0
    ? i18n.t('tracks.rating.none')
    : i18n.t('tracks.rating.label', {
        average: ratingAvg.toFixed(1),
        count: ratingCount,
      });
}

/** A star, the average and the count, or "No ratings yet". */
export function RatingSummary({track}: {track: RatedTrack}) {
  const {t} = useTranslation();
  const isRated = track.ratingCount > 0;
  return (
    <View
      accessible
      role="img"
      aria-label={getRatingLabel(track)}
      style={styles.row}>
      <Icon
        name={isRated ? 'star' : 'star-outline'}
        color={isRated ? 'star' : 'textMuted'}
        size={sizes.iconSmall}
      />
      <AppText variant="caption" color="textMuted">
        {isRated && (
          <AppText variant="label">{track.ratingAvg.toFixed(1)} </AppText>
        )}
        {isRated
          ? t('tracks.rating.count', {count: track.ratingCount})
          : t('tracks.rating.none')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
});
