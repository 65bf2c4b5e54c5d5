import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {Banner} from '../../components/Banner';
import {formatClosureDays} from '../../components/notices/noticeTexts';
import {formatTypeAndLocality} from '../../components/trackProfile/formatTypeAndLocality';
import {RatingSummary} from '../../components/tracks/RatingSummary';
import {StatusPill} from '../../components/tracks/StatusPill';
import {useDistanceLabel} from '../../components/tracks/useDistanceLabel';
import {useOpeningStatus} from '../../components/tracks/useOpeningStatus';
import {spacing} from '../../theme';
import {PublicationBanner} from './PublicationBanner';
import type {SheetTrack} from './useTrack';

/** A longer name gets smaller type, which keeps Directions in view. */
const MAX_LARGE_NAME_LENGTH = 40;

/** What a rider needs before setting off: name, distance and opening status. */
export function TrackHeadline({track}: {track: SheetTrack}) {
  const {t} = useTranslation();
  const distanceLabel = useDistanceLabel(track);
  const {labels: allLabels, closure} = useOpeningStatus(track);
  const closureDays = closure && formatClosureDays(closure);
  // The banner gives an upcoming closure's days, which the warning label repeats.
  const labels = allLabels.filter(
    ({tone}) => tone !== 'warning' || !closureDays,
  );

  return (
    <View style={styles.headline}>
      <AppText
        role="heading"
        variant={
          track.name.length > MAX_LARGE_NAME_LENGTH ? 'heading' : 'title'
        }
        maxFontSizeMultiplier={1.3}>
        {track.name}
      </AppText>
      <View style={styles.row}>
        <AppText variant="secondary" color="textMuted" style={styles.leading}>
          {formatTypeAndLocality(track)}
        </AppText>
        {track.ratingCount > 0 && <RatingSummary track={track} />}
      </View>
      {(distanceLabel !== null || labels.length > 0) && (
        <View style={styles.row}>
          {distanceLabel !== null && (
            <View accessible style={[styles.leading, styles.distance]}>
              <AppText variant="heading" color="primary">
                {distanceLabel}
              </AppText>
              <AppText variant="caption" color="textMuted">
                {t('tracks.straightLine')}
              </AppText>
            </View>
          )}
          {labels.map(label => (
            <StatusPill key={label.tone} {...label} />
          ))}
        </View>
      )}
      {closure && (
        <Banner
          icon="bullhorn"
          message={closure.title}
          detail={closureDays ?? undefined}
        />
      )}
      <PublicationBanner track={track} />
    </View>
  );
}

const styles = StyleSheet.create({
  headline: {gap: spacing.sm},
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
  leading: {flexGrow: 1, flexShrink: 1},
  distance: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.xs,
  },
});
