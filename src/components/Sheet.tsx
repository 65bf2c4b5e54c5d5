import {type ReactNode, useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import ActionSheet, {type ActionSheetRef} from 'react-native-actions-sheet';
import {useReducedMotion} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {createStyles, spacing, useTheme} from '../theme';
import {useCloseScreen} from './useCloseScreen';

/** An earlier press on the backdrop is the second half of a double tap. */
export const BACKDROP_DELAY_MS = 500;

interface Props {
  label: string;
  /** Fills the screen below the status bar, instead of fitting the content. */
  isTall?: boolean;
  /** Scroll with the ScrollView of react-native-actions-sheet. */
  children: (closeSheet: () => void) => ReactNode;
}

/** The body of a sheet route. It opens on mount, and pops the route on close. */
export function Sheet({label, isTall = false, children}: Props) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const styles = useStyles();
  const closeScreen = useCloseScreen();
  const sheetRef = useRef<ActionSheetRef>(null);
  const [isBackdropActive, setIsBackdropActive] = useState(false);
  const maxHeight =
    useWindowDimensions().height - useSafeAreaInsets().top - spacing.sm;

  useEffect(() => sheetRef.current?.show(), []);
  useEffect(() => {
    const timer = setTimeout(
      () => setIsBackdropActive(true),
      BACKDROP_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, []);

  return (
    <ActionSheet
      ref={sheetRef}
      isModal={false}
      gestureEnabled
      animated={!useReducedMotion()}
      // The navigator handles Android's back button. The sheet's own handler
      // would also take it from a form that is open above the sheet.
      closeOnPressBack={false}
      closeOnTouchBackdrop={isBackdropActive}
      keyboardHandlerEnabled={false}
      drawUnderStatusBar={false}
      useBottomSafeAreaPadding={false}
      overlayColor={colors.backdrop}
      defaultOverlayOpacity={0.55}
      backdropProps={{role: 'button', 'aria-label': t('common.dismiss')}}
      containerStyle={styles.container}
      CustomHeaderComponent={<View style={styles.handle} />}
      onClose={closeScreen}>
      <View
        role="dialog"
        aria-label={label}
        onAccessibilityEscape={() => sheetRef.current?.hide()}
        style={[styles.content, isTall ? {height: maxHeight} : {maxHeight}]}>
        {children(() => sheetRef.current?.hide())}
      </View>
    </ActionSheet>
  );
}

const useStyles = createStyles(({colors, radii}) => {
  const corners = {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  };
  return {
    container: {...corners, backgroundColor: colors.surface},
    content: {...corners, overflow: 'hidden'},
    handle: {
      position: 'absolute',
      top: spacing.sm,
      zIndex: 1,
      alignSelf: 'center',
      width: 40,
      height: 4,
      borderRadius: radii.round,
      backgroundColor: colors.outline,
    },
  };
});
