import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';

import {radii, spacing, type Tone, tones, useTheme} from '../theme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';

interface Props {
  label: string;
  tone?: Tone;
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
}

export function Pill({label, tone = 'neutral', icon, style}: Props) {
  const {colors} = useTheme();
  const {foreground, background} = tones[tone];
  return (
    <View style={[styles.pill, {backgroundColor: colors[background]}, style]}>
      {icon && <Icon name={icon} size={14} color={foreground} />}
      <AppText variant="pill" color={foreground} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
  },
  label: {flexShrink: 1},
});
