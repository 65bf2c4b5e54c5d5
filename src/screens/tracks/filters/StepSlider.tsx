import Slider from '@react-native-community/slider';
import {clamp} from 'lodash-es';
import {type AccessibilityActionEvent, StyleSheet, View} from 'react-native';

import {sizes, useTheme} from '../../../theme';

const ADJUST_ACTIONS = [{name: 'increment'}, {name: 'decrement'}];

interface Props {
  label: string;
  /** What a screen reader speaks, where the native slider has a percentage. */
  valueLabel: string;
  value: number;
  maximumValue: number;
  disabled: boolean;
  onChange: (value: number) => void;
}

/** A slider over the integers from 0 to `maximumValue`. */
export function StepSlider({
  label,
  valueLabel,
  value,
  maximumValue,
  disabled,
  onChange,
}: Props) {
  const {colors} = useTheme();

  function adjustValue({nativeEvent}: AccessibilityActionEvent): void {
    const step = nativeEvent.actionName === 'increment' ? 1 : -1;
    onChange(clamp(value + step, 0, maximumValue));
  }

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      accessibilityActions={ADJUST_ACTIONS}
      onAccessibilityAction={disabled ? undefined : adjustValue}
      aria-label={label}
      aria-disabled={disabled}
      aria-valuemin={0}
      aria-valuemax={maximumValue}
      aria-valuenow={value}
      aria-valuetext={valueLabel}>
      <View aria-hidden>
        <Slider
          disabled={disabled}
          minimumValue={0}
          maximumValue={maximumValue}
          step={1}
          value={value}
          onValueChange={onChange}
          tapToSeek
          minimumTrackTintColor={disabled ? colors.divider : colors.primary}
          maximumTrackTintColor={colors.divider}
          thumbTintColor={disabled ? colors.outline : colors.primary}
          style={styles.slider}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  slider: {height: sizes.touchTarget},
});
