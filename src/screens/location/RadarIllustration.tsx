import {StyleSheet, View} from 'react-native';
import Animated, {FadeInUp} from 'react-native-reanimated';
import Svg, {Circle} from 'react-native-svg';

import {PositionDot} from '../../components/tracks/PositionDot';
import {TrackPin} from '../../components/tracks/TrackPin';
import {useTheme} from '../../theme';

const RING_RADII = [50, 35, 20];
const PIN_STAGGER_MS = 120;
const PINS = [
  {type: 'motocross', left: '64%', top: '16%'},
  {type: 'enduro', left: '6%', top: '38%'},
  {type: 'supercross', left: '66%', top: '68%'},
] as const;

/** The rider at the centre of distance rings, with tracks around. */
export function RadarIllustration({size}: {size: number}) {
  const {colors} = useTheme();
  return (
    <View aria-hidden style={[styles.frame, {width: size, height: size}]}>
      <Svg
        viewBox="0 0 100 100"
        width={size}
        height={size}
        style={StyleSheet.absoluteFill}>
        {RING_RADII.map(radius => (
          <Circle
            key={radius}
            cx={50}
            cy={50}
            r={radius}
            fill={colors.locationDot}
            fillOpacity={0.08}
          />
        ))}
      </Svg>
      <PositionDot />
      {PINS.map(({type, left, top}, index) => (
        <Animated.View
          key={type}
          entering={FadeInUp.delay(index * PIN_STAGGER_MS)}
          style={[styles.pin, {left, top}]}>
          <TrackPin type={type} isSelected={index === 0} />
        </Animated.View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {alignSelf: 'center', alignItems: 'center', justifyContent: 'center'},
  pin: {position: 'absolute'},
});
