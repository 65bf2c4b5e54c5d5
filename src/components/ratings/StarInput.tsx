import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

import {sizes, spacing} from '../../theme';
import {Icon} from '../Icon';
import {STAR_VALUES} from '../Stars';
import {Touchable} from '../Touchable';

const STAGGER_MS = 35;
const GROW_DURATION_MS = 90;
const PEAK_SCALE = 1.3;

/** Pulses, after the stars before it, whenever a new `value` includes it. */
function AnimatedStar({star, value}: {star: number; value: number}) {
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{scale: scale.value}],
  }));
  const isFilled = star <= value;

  useEffect(() => {
    if (star <= value) {
      scale.value = withDelay(
        (star - 1) * STAGGER_MS,
        withSequence(
          withTiming(PEAK_SCALE, {duration: GROW_DURATION_MS}),
          withSpring(1),
        ),
      );
    }
  }, [scale, star, value]);

  return (
    <Animated.View style={scaleStyle}>
      <Icon
        name={isFilled ? 'star' : 'star-outline'}
        size={sizes.touchTarget}
        color={isFilled ? 'star' : 'outline'}
      />
    </Animated.View>
  );
}

interface Props {
  label: string;
  /** 0 until the user has chosen. */
  value: number;
  onChange: (value: number) => void;
}

export function StarInput({label, value, onChange}: Props) {
  const {t} = useTranslation();
  return (
    <View role="radiogroup" aria-label={label} style={styles.row}>
      {STAR_VALUES.map(star => (
        <Touchable
          key={star}
          role="radio"
          aria-label={t('trackDetail.rate.stars', {count: star})}
          aria-checked={star === value}
          onPress={() => onChange(star)}
          style={styles.star}>
          <AnimatedStar star={star} value={value} />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', justifyContent: 'center'},
  star: {paddingHorizontal: spacing.xs / 2, paddingVertical: spacing.xs},
});
