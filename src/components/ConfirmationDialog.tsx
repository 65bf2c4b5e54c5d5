import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {
  BackHandler,
  Keyboard,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';

import type {PendingConfirmation} from '../stores/feedback';
import {createStyles} from '../theme';
import {AppText} from './AppText';
import {Button} from './Button';

export function ConfirmationDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  resolve,
}: PendingConfirmation) {
  const {t} = useTranslation();
  const styles = useStyles();

  useEffect(() => {
    Keyboard.dismiss();
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        resolve(false);
        return true;
      },
    );
    return () => subscription.remove();
  }, [resolve]);

  return (
    <View style={[StyleSheet.absoluteFill, styles.backdrop]}>
      <View
        role="alertdialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={() => resolve(false)}
        style={styles.dialog}>
        <ScrollView contentContainerStyle={styles.content}>
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          <AppText variant="secondary" color="textMuted">
            {message}
          </AppText>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            onPress={() => resolve(true)}
            style={styles.confirm}
          />
          <Button
            label={cancelLabel ?? t('common.cancel')}
            variant="secondary"
            onPress={() => resolve(false)}
          />
        </ScrollView>
      </View>
    </View>
  );
}

const useStyles = createStyles(({colors, radii, shadows, spacing}) => ({
  backdrop: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xl,
    backgroundColor: `${colors.backdrop}99`,
  },
  dialog: {
    width: '100%',
    maxWidth: 360,
    maxHeight: '90%',
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
    ...shadows.floating,
  },
  content: {gap: spacing.sm, padding: spacing.xl},
  confirm: {marginTop: spacing.md},
}));
