import {range} from 'lodash-es';
import {type ReactNode, useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {type DimensionValue, View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import {createStyles} from '../theme';
import {Card} from './Card';

const PULSE_DURATION_MS = 800;

/** Announces loading once, and pulses the blocks inside it. */
export function Skeleton({children}: {children: ReactNode}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({opacity: opacity.value}));

  useEffect(() => {
    opacity.value = withRepeat(
      withTiming(0.6, {duration: PULSE_DURATION_MS}),
      -1,
      true,
    );
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.group, pulseStyle]}>
      {children}
    </Animated.View>
  );
}

interface BlockProps {
  width?: DimensionValue;
  height?: number;
}

export function SkeletonBlock({width = '100%', height = 14}: BlockProps) {
  const styles = useStyles();
  return <View style={[styles.block, {width, height}]} />;
}

interface CardsProps {
  count?: number;
  pictureSize?: number;
  isTinted?: boolean;
}

/** Cards with a picture and three lines of text: the shape of most lists. */
export function SkeletonCards({
  count = 4,
  pictureSize = 44,
  isTinted,
}: CardsProps) {
  const styles = useStyles();
  return (
    <Skeleton>
      {range(count).map(index => (
        <Card key={index} isTinted={isTinted} style={styles.card}>
          <SkeletonBlock width={pictureSize} height={pictureSize} />
          <View style={styles.lines}>
            <SkeletonBlock width="45%" />
            <SkeletonBlock width="90%" />
            <SkeletonBlock width="70%" />
          </View>
        </Card>
      ))}
    </Skeleton>
  );
}

const useStyles = createStyles(({colors, radii, spacing}) => ({
  group: {gap: spacing.md},
  block: {borderRadius: radii.control, backgroundColor: colors.divider},
  card: {flexDirection: 'row'},
  lines: {flex: 1, justifyContent: 'center', gap: spacing.sm},
}));
