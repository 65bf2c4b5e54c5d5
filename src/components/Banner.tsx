import {useEffect} from 'react';
import {
  AccessibilityInfo,
  Platform,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';

import {radii, sizes, spacing, type Tone, tones, useTheme} from '../theme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

interface Props {
  message: string;
  detail?: string;
  tone?: Tone;
  icon?: IconName;
  action?: {label: string; onPress: () => void};
  style?: StyleProp<ViewStyle>;
}

export function Banner({
  message,
  detail,
  tone = 'warning',
  icon,
  action,
  style,
}: Props) {
  const {colors} = useTheme();
  const {foreground, background} = tones[tone];

  useEffect(() => {
    // iOS has no live regions.
    if (tone === 'error' && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message, tone]);

  return (
    <View
      role={tone === 'error' ? 'alert' : undefined}
      aria-live="polite"
      style={[styles.banner, {backgroundColor: colors[background]}, style]}>
      {icon && <Icon name={icon} size={20} color={foreground} />}
      <View style={styles.texts}>
        <AppText variant="chip" color={foreground}>
          {message}
        </AppText>
        {detail !== undefined && (
          <AppText variant="caption" color={foreground}>
            {detail}
          </AppText>
        )}
      </View>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <AppText variant="label" color={foreground}>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
  },
  texts: {flex: 1, paddingVertical: spacing.md},
  action: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '40%',
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
