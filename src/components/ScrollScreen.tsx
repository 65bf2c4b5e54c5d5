import type {ReactNode, Ref} from 'react';
import {KeyboardAvoidingView, ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {createStyles} from '../theme';
import {Screen} from './Screen';
import {useBottomPadding} from './useBottomPadding';

interface Props {
  header?: ReactNode;
  /** Stays visible below the content and above the keyboard. */
  footer?: ReactNode;
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
}

/** A screen whose content scrolls and avoids the keyboard. */
export function ScrollScreen({header, footer, scrollRef, children}: Props) {
  const styles = useStyles();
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

const useStyles = createStyles(({colors, spacing}) => ({
  container: {flex: 1},
  content: {
    flexGrow: 1,
    gap: spacing.lg,
    padding: spacing.lg,
    paddingTop: spacing.xs,
  },
  footer: {
    gap: spacing.sm,
    padding: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: `${colors.outline}66`,
  },
}));
