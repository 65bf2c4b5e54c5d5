import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';

import type {Schemas} from '../../api/types';
import {useTheme} from '../../theme';
import {Icon} from '../Icon';
import {TRACK_TYPE_ICONS} from './trackIcons';

const WIDTH = 44;
const HEIGHT = 48;
const OUTLINE = 'M22 46.5 9.3 33.7a18 18 0 1 1 25.4 0Z';

interface Props {
  type: Schemas['TrackType'];
  isSelected?: boolean;
}

/** A map pin whose tip is at its bottom centre. */
export function TrackPin({type, isSelected = false}: Props) {
  const {colors} = useTheme();
  return (
    <View aria-hidden style={styles.pin}>
      <View style={StyleSheet.absoluteFill}>
        <Svg width={WIDTH} height={HEIGHT}>
          <Path
            d={OUTLINE}
            fill={isSelected ? colors.accent : colors.primary}
            stroke={colors.surface}
            strokeWidth={2}
            strokeLinejoin="round"
          />
        </Svg>
      </View>
      <View style={styles.icon}>
        <Icon
          name={TRACK_TYPE_ICONS[type]}
          size={20}
          color={isSelected ? 'onAccent' : 'onPrimary'}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pin: {width: WIDTH, height: HEIGHT},
  icon: {
    height: 42,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
