import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {type ReactNode, type Ref, useContext} from 'react';
import {KeyboardAvoidingView, ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {sizes, spacing} from '../theme';
import {Screen} from './Screen';

interface Props {
  header?: ReactNode;
  /** Stays visible below the content and above the keyboard. */
  footer?: ReactNode;
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
}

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

/** A screen whose content scrolls and avoids the keyboard. */
export function ScrollScreen({header, footer, scrollRef, children}: Props) {
  const insets = useSafeAreaInsets();
  const bottomStyle = {paddingBottom: useBottomPadding()};
  return (
    <Screen>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={insets.top}
        style={styles.container}>
        {header}
        <ScrollView
          ref={scrollRef}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, !footer && bottomStyle]}>
          {children}
        </ScrollView>
        {footer && <View style={[styles.footer, bottomStyle]}>{footer}</View>}
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  container: {flex: 1},
  content: {
    flexGrow: 1,
    gap: spacing.lg,
    padding: spacing.lg,
    paddingTop: spacing.xs,
  },
  footer: {gap: spacing.sm, padding: spacing.lg, paddingTop: spacing.sm},
});
