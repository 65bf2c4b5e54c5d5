import {ScrollView, StyleSheet} from 'react-native';

import {spacing} from '../theme';
import {Chip} from './Chip';

interface Props<Value> {
  label: string;
  values: Value[];
  getLabel: (value: Value) => string;
  value: Value;
  onChange: (value: Value) => void;
}

/** One scrolling row of chips that selects a list's filter. */
export function ChipBar<Value extends string | null>({
  label,
  values,
  getLabel,
  value,
  onChange,
}: Props<Value>) {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.chips}>
      {values.map(option => (
        <Chip
          key={String(option)}
          isRaised
          role="radio"
          label={getLabel(option)}
          isSelected={option === value}
          onPress={() => onChange(option)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: {flexGrow: 0, flexShrink: 0},
  chips: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xs,
  },
});
