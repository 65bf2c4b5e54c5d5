import {View} from 'react-native';
import Svg, {Circle, Path, Rect} from 'react-native-svg';

import {useTheme} from '../theme';

const TURN_PATH = 'M18 72H50a22 22 0 0 0 0-44H40';

export function Logo({size = 84}: {size?: number}) {
  const {colors} = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 96 96" fill="none">
        <Rect width={96} height={96} rx={24} fill={colors.brand} />
        <Path
          d={TURN_PATH}
          stroke={colors.brandTint}
          strokeWidth={13}
          strokeLinecap="round"
        />
        <Path
          d={TURN_PATH}
          stroke={colors.brand}
          strokeWidth={2}
          strokeDasharray="5 5"
        />
        <Circle cx={25} cy={28} r={7} fill={colors.accent} />
      </Svg>
    </View>
  );
}
