import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useContext} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {sizes, spacing} from '../theme';

/** The distance from the screen's lower edge to the floating tab bar. */
export function useTabBarOffset(): number {
  return Math.max(useSafeAreaInsets().bottom, spacing.md);
}

/** The padding that keeps scrolled content clear of the tab bar or home bar. */
export function useBottomPadding(): number {
  const isInsideTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const tabBarOffset = useTabBarOffset();
  return isInsideTabs ? tabBarOffset + sizes.tabBar + spacing.lg : tabBarOffset;
}
