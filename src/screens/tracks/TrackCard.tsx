import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Keyboard, useWindowDimensions, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {Pill} from '../../components/Pill';
import {Touchable} from '../../components/Touchable';
import {TrackPicture} from '../../components/TrackPicture';
import type {TrackSummary} from '../../domain/catalog';
import {createStyles} from '../../theme';
import {TrackCardStatus} from './TrackCardStatus';
import {useTrackCardContent} from './useTrackCardContent';

export const THUMBNAIL_SIZE = 88;
const NARROW_THUMBNAIL_SIZE = 64;
const NARROW_SCREEN_WIDTH = 360;
const MAX_SHORT_NAME_LENGTH = 40;

interface Props {
  track: TrackSummary;
  /** Draws the large card, with the picture on top. */
  isNearest?: boolean;
  /** Says that the distance is a straight line, where no banner does. */
  hasDistanceNote?: boolean;
}

export function TrackCard({track, isNearest = false, hasDistanceNote}: Props) {
  const {t} = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const content = useTrackCardContent(track, isNearest);
  const isNarrow = useWindowDimensions().width < NARROW_SCREEN_WIDTH;
  const hasLongName = track.name.length > MAX_SHORT_NAME_LENGTH;

  function openTrack(): void {
    Keyboard.dismiss();
    navigation.navigate('TrackDetail', {trackId: track.id});
  }

  return (
    <Touchable
      aria-label={content.accessibilityLabel}
      onPress={openTrack}
      style={[styles.card, !isNearest && styles.compactCard]}>
      <TrackPicture
        track={track}
        style={
          isNearest
            ? styles.cover
            : [styles.thumbnail, isNarrow && styles.narrowThumbnail]
        }
      />
      {isNearest && (
        <Pill
          tone="accent"
          icon="near-me"
          label={t('tracks.nearest')}
          style={styles.nearest}
        />
      )}
      <View
        style={[
          styles.texts,
          isNearest ? styles.coverTexts : styles.compactTexts,
        ]}>
        <View style={styles.titleRow}>
          <AppText
            variant={isNearest && !hasLongName ? 'heading' : 'bodyStrong'}
            style={[styles.name, hasLongName && !isNearest && styles.longName]}>
            {track.name}
          </AppText>
          {content.distance && (
            <AppText
              variant={isNearest ? 'heading' : 'section'}
              color="primary">
              {content.distance}
            </AppText>
          )}
        </View>
        <View style={[styles.subtitleRow, hasDistanceNote && styles.wrapping]}>
          <AppText variant="caption" color="textMuted" style={styles.subtitle}>
            {content.subtitle}
          </AppText>
          {content.isFollowed && <Icon name="bell-ring" size={14} />}
          {hasDistanceNote && content.distance && (
            <AppText
              variant="caption"
              color="textMuted"
              style={styles.distanceNote}>
              {t('tracks.straightLine')}
            </AppText>
          )}
        </View>
        <TrackCardStatus
          track={track}
          isPending={content.isPending}
          statusLabels={content.statusLabels}
        />
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({colors, radii, shadows, spacing}) => ({
  card: {
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    ...shadows.raised,
  },
  compactCard: {flexDirection: 'row', gap: spacing.md, padding: 10},
  cover: {
    aspectRatio: 2.4,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    borderRadius: radii.control,
  },
  narrowThumbnail: {
    width: NARROW_THUMBNAIL_SIZE,
    height: NARROW_THUMBNAIL_SIZE,
  },
  nearest: {position: 'absolute', top: spacing.md, left: spacing.md},
  texts: {justifyContent: 'center', gap: spacing.xs},
  coverTexts: {padding: spacing.md},
  compactTexts: {flex: 1},
  titleRow: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm},
  // The distance moves to its own line when it leaves the name less than this.
  name: {flexGrow: 1, flexBasis: '55%', minWidth: 0},
  longName: {flexBasis: '100%'},
  subtitleRow: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
  wrapping: {flexWrap: 'wrap'},
  subtitle: {flexShrink: 1},
  distanceNote: {flexShrink: 0, alignSelf: 'flex-start', marginLeft: 'auto'},
}));
