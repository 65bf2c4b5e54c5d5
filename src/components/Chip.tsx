import {View, type ViewProps} from 'react-native';

import {createStyles} from '../theme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {Touchable, type TouchableProps} from './Touchable';

interface Props extends Pick<
  TouchableProps,
  'onPress' | 'disabled' | 'aria-label'
> {
  label: string;
  icon?: IconName;
  trailingIcon?: IconName;
  isSelected?: boolean;
  /** A white chip for the gradient. The default tint suits a sheet or card. */
  isRaised?: boolean;
  role?: 'checkbox' | 'radio' | 'button';
}

/** A choice when it has `onPress`, and a static tag otherwise. */
export function Chip({
  label,
  icon,
  trailingIcon,
  isSelected = false,
  isRaised = false,
  role = 'checkbox',
  ...props
}: Props) {
  const styles = useStyles();
  const iconColor = isSelected ? 'onPrimary' : 'primary';
  const body = (
    <View
      style={[
        styles.body,
        isRaised && styles.raised,
        isSelected && styles.selected,
      ]}>
      {icon && <Icon name={icon} size={18} color={iconColor} />}
      <AppText
        variant="chip"
        color={isSelected ? 'onPrimary' : 'text'}
        style={styles.label}>
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={16} color={iconColor} />}
    </View>
  );

  if (!props.onPress) {
    return <View style={styles.target}>{body}</View>;
  }
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      style={styles.target}
      {...props}>
      {body}
    </Touchable>
  );
}

/** Lays chips out in wrapping rows. */
export function ChipGroup({style, ...props}: ViewProps) {
  const styles = useStyles();
  return <View style={[styles.group, style]} {...props} />;
}

const useStyles = createStyles(({colors, radii, shadows, sizes, spacing}) => ({
  group: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm},
  target: {
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    paddingVertical: spacing.xs,
  },
  body: {
    minHeight: 36,
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radii.round,
    backgroundColor: colors.surfaceTint,
  },
  raised: {backgroundColor: colors.surface, ...shadows.raised},
  selected: {backgroundColor: colors.primary},
  label: {flexShrink: 1},
}));
