import {ActivityIndicator} from 'react-native';

import {type ColorName, createStyles, useTheme} from '../theme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {Touchable, type TouchableProps} from './Touchable';

const LABEL_COLORS = {
  primary: 'onPrimary',
  secondary: 'primary',
  raised: 'primary',
  danger: 'onPrimary',
  text: 'primary',
  dangerText: 'error',
} satisfies Record<string, ColorName>;

interface Props extends TouchableProps {
  label: string;
  /** `secondary` suits a card or sheet, and `raised` the gradient. */
  variant?: keyof typeof LABEL_COLORS;
  icon?: IconName;
  isCompact?: boolean;
  isLoading?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  isCompact = false,
  isLoading = false,
  onPress,
  style,
  ...props
}: Props) {
  const styles = useStyles();
  const {colors} = useTheme();
  const color = LABEL_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      onPress={isLoading ? undefined : onPress}
      style={[styles.base, isCompact && styles.compact, styles[variant], style]}
      {...props}>
      {isLoading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !isLoading && <Icon name={icon} size={20} color={color} />}
      <AppText
        variant={isCompact ? 'secondaryStrong' : 'bodyStrong'}
        color={color}
        align="center"
        style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyles(
  ({colors, isDark, radii, shadows, sizes, spacing}) => {
    const textButton = {
      minHeight: sizes.touchTarget,
      minWidth: sizes.touchTarget,
      paddingHorizontal: 0,
    };
    return {
      base: {
        minHeight: sizes.control,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.sm,
        paddingHorizontal: spacing.lg,
        paddingVertical: spacing.sm,
        borderRadius: radii.control,
      },
      compact: {minHeight: sizes.touchTarget, paddingHorizontal: spacing.md},
      label: {flexShrink: 1},
      primary: {backgroundColor: colors.primary},
      secondary: {backgroundColor: colors.surfaceTint},
      raised: {
        borderWidth: 1,
        borderColor: isDark ? colors.divider : colors.surface,
        backgroundColor: colors.surface,
        ...shadows.raised,
      },
      danger: {backgroundColor: colors.error},
      text: textButton,
      dangerText: textButton,
    };
  },
);
