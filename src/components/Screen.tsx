import {type ReactNode, useId} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';

import {useTheme} from '../theme';

/** The gradient background, with its content below the status bar. */
export function Screen({children}: {children?: ReactNode}) {
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  const gradientId = useId();
  return (
    <View style={[styles.screen, {backgroundColor: colors.gradientStart}]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%">
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
              <Stop offset="0" stopColor={colors.gradientStart} />
              <Stop offset="1" stopColor={colors.gradientEnd} />
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
        </Svg>
      </View>
      <View style={[styles.screen, {marginTop: insets.top}]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1},
});
