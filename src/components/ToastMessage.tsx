import {useEffect} from 'react';
import {AccessibilityInfo, View} from 'react-native';

import {hideToast, type Toast} from '../stores/feedback';
import {createStyles} from '../theme';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {useTabBarOffset} from './useBottomPadding';

const TOAST_DURATION_MS = 4000;

export function ToastMessage({toast}: {toast: Toast}) {
  const {message, tone} = toast;
  const styles = useStyles();
  const bottom = useTabBarOffset();

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <View role="status" style={[styles.toast, styles[tone], {bottom}]}>
      <Icon
        name={tone === 'error' ? 'alert-circle' : 'check-circle'}
        color="onPrimary"
      />
      <AppText variant="secondary" color="onPrimary" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const useStyles = createStyles(({colors, radii, shadows, sizes, spacing}) => ({
  toast: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    marginBottom: sizes.tabBar + spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.card,
    pointerEvents: 'none',
    ...shadows.floating,
  },
  success: {backgroundColor: colors.text},
  error: {backgroundColor: colors.error},
  message: {flex: 1},
}));
