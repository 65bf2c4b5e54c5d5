import {type ColorName, createStyles} from '../theme';
import {Icon, type IconName} from './Icon';
import {Touchable, type TouchableProps} from './Touchable';

interface Props extends TouchableProps {
  icon: IconName;
  label: string;
  color?: ColorName;
  /** Draws a disc behind the icon, for use over a picture or a map. */
  isRaised?: boolean;
}

export function IconButton({
  icon,
  label,
  color = 'text',
  isRaised = false,
  style,
  ...props
}: Props) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, isRaised && styles.raised, style]}
      {...props}>
      <Icon name={icon} size={24} color={color} />
    </Touchable>
  );
}

const useStyles = createStyles(({colors, radii, shadows, sizes}) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  raised: {backgroundColor: colors.surface, ...shadows.raised},
}));
