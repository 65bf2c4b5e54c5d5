import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {Schemas} from '../../../api/types';
import {AppText} from '../../../components/AppText';
import {createStyles} from '../../../theme';

const NO_VALUE = '–';

function Statistic({value, label}: {value: string; label: string}) {
  const styles = useStyles();
  return (
    <View accessible style={styles.tile}>
      <AppText variant="section" align="center" maxFontSizeMultiplier={1.2}>
        {value}
      </AppText>
      <AppText
        variant="caption"
        color="textMuted"
        align="center"
        maxFontSizeMultiplier={1.2}>
        {label}
      </AppText>
    </View>
  );
}

export function TrackStatistics({
  track: {ratingAvg, ratingCount},
  followerCount,
  lastNoticeReadCount,
}: Schemas['AdministeredTrack']) {
  const {t} = useTranslation();
  const styles = useStyles();
  const formatCount = (value: number) =>
    t('trackAdmin.myTracks.number', {value});
  return (
    <View style={styles.row}>
      <Statistic
        value={ratingCount > 0 ? ratingAvg.toFixed(1) : NO_VALUE}
        label={t('trackAdmin.myTracks.ratings', {count: ratingCount})}
      />
      <Statistic
        value={formatCount(followerCount)}
        label={t('trackAdmin.myTracks.followers', {count: followerCount})}
      />
      <Statistic
        value={
          lastNoticeReadCount === null
            ? NO_VALUE
            : formatCount(lastNoticeReadCount)
        }
        label={t('trackAdmin.myTracks.readLastNotice')}
      />
    </View>
  );
}

const useStyles = createStyles(({colors, radii, spacing}) => ({
  row: {flexDirection: 'row', gap: spacing.sm},
  tile: {
    flex: 1,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceTint,
  },
}));
