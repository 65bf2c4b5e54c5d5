import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {
  AccessibilityInfo,
  FlatList,
  useWindowDimensions,
  View,
} from 'react-native';
import Animated, {FadeInDown} from 'react-native-reanimated';

import type {CatalogEntry} from '../../../domain/catalog';
import {createStyles, spacing} from '../../../theme';
import {TrackCard} from '../TrackCard';

const ENTRANCE_DURATION_MS = 180;

/** The cards of a pressed marker. Tracks that share a site sit side by side. */
export function MapCallout({entries}: {entries: CatalogEntry[]}) {
  const {t} = useTranslation();
  const styles = useStyles();
  // With several cards, the edge of the next one shows that the row scrolls.
  const cardWidth =
    useWindowDimensions().width -
    2 * spacing.lg -
    (entries.length > 1 ? spacing.xl : 0);
  const {name} = entries[0].track;

  // Selection replaces the pressed marker, which takes a screen reader's focus.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(name);
  }, [name]);

  return (
    <Animated.View
      role="group"
      aria-label={t('tracks.map.callout')}
      entering={FadeInDown.duration(ENTRANCE_DURATION_MS)}>
      <FlatList
        horizontal
        data={entries}
        keyExtractor={({track}) => track.id}
        renderItem={({item}) => (
          <View style={[styles.card, {width: cardWidth}]}>
            <TrackCard track={item.track} hasDistanceNote />
          </View>
        )}
        snapToInterval={cardWidth + spacing.sm}
        decelerationRate="fast"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.content}
      />
    </Animated.View>
  );
}

const useStyles = createStyles(({colors, radii}) => ({
  // The border separates the card from the dark map.
  card: {
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.card + 1,
  },
  content: {
    alignItems: 'flex-end',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    // Keeps the map provider's credit visible.
    paddingBottom: spacing.xxl,
  },
}));
