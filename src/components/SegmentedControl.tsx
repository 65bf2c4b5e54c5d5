import {type StyleProp, View, type ViewStyle} from 'react-native';

import {createStyles} from '../theme';
import {AppText} from './AppText';
import {CountBadge} from './CountBadge';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

interface Props<Value extends string> {
  label: string;
  options: {value: Value; label: string; icon?: IconName; count?: number}[];
  value: Value;
  onChange: (value: Value) => void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  disabled,
  style,
}: Props<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {options.map(option => {
        const isSelected = option.value === value;
        const color = isSelected ? 'onPrimary' : 'text';
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            disabled={disabled}
            onPress={() => onChange(option.value)}
            style={styles.target}>
            <View
              style={[
                styles.segment,
                option.count !== undefined && styles.withBadge,
                isSelected && styles.selected,
              ]}>
              {option.icon && (
                <Icon name={option.icon} size={18} color={color} />
              )}
              <AppText
                variant="label"
                color={color}
                maxFontSizeMultiplier={1.3}
                numberOfLines={1}>
                {option.label}
              </AppText>
              <CountBadge count={option.count ?? 0} />
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({colors, radii, sizes, spacing}) => ({
  track: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.control + 2,
    backgroundColor: colors.segmentTrack,
  },
  target: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: sizes.touchTarget,
    paddingVertical: spacing.xs,
  },
  segment: {
    minHeight: sizes.touchTarget - spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    borderRadius: radii.control - 1,
  },
  withBadge: {paddingHorizontal: spacing.xs / 2},
  selected: {backgroundColor: colors.primary},
}));
