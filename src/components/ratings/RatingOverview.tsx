import {sum} from 'lodash-es';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {Schemas} from '../../api/types';
import {spacing} from '../../theme';
import {AppText} from '../AppText';
import {FractionBar} from '../FractionBar';
import {STAR_VALUES, Stars} from '../Stars';

const DESCENDING_STAR_VALUES = [...STAR_VALUES].reverse();

interface Props {
  track: Pick<Schemas['TrackSummary'], 'ratingAvg' | 'ratingCount'>;
  /** The numbers of ratings with 1 to 5 stars. Undefined until it has loaded. */
  distribution?: number[];
}

export function RatingOverview({track, distribution}: Props) {
  const {t} = useTranslation();
  const average = track.ratingAvg.toFixed(1);
  const totalCount = Math.max(sum(distribution), 1);

  return (
    <View style={styles.overview}>
      <View style={styles.average}>
        <AppText variant="display" maxFontSizeMultiplier={1.3}>
          {average}
        </AppText>
        <Stars value={Number(average)} />
        <AppText variant="caption" color="textMuted">
          {t('trackDetail.ratings.count', {count: track.ratingCount})}
        </AppText>
      </View>
      <View aria-hidden={!distribution} style={styles.bars}>
        {DESCENDING_STAR_VALUES.map(stars => {
          const count = distribution?.[stars - 1] ?? 0;
          return (
            <View
              key={stars}
              accessible
              role="img"
              aria-label={t('trackDetail.ratings.bar', {count, stars})}
              style={styles.barRow}>
              <AppText variant="caption" color="textMuted">
                {stars}
              </AppText>
              <View style={styles.bar}>
                <FractionBar fraction={count / totalCount} color="star" />
              </View>
            </View>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overview: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xl,
    marginBottom: spacing.xs,
  },
  average: {alignItems: 'center'},
  bars: {flex: 1},
  barRow: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  bar: {flex: 1},
});
