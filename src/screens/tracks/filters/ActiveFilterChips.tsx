import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';

import {Chip} from '../../../components/Chip';
import {updateFilters} from '../../../stores/filters';
import {spacing} from '../../../theme';
import {useActiveFilters} from './useActiveFilters';

export function ActiveFilterChips() {
  const {t} = useTranslation();
  const activeFilters = useActiveFilters();
  if (activeFilters.length === 0) {
    return null;
  }
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.content}>
      {activeFilters.map(({label, removal}) => (
        <Chip
          key={label}
          role="button"
          isSelected
          label={label}
          aria-label={t('tracks.filters.remove', {label})}
          trailingIcon="close"
          onPress={() => updateFilters(removal)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The row scrolls to the screen's edges, through its parent's margin.
  scroller: {
    flexGrow: 0,
    marginTop: -spacing.xs,
    marginBottom: spacing.sm,
    marginHorizontal: -spacing.lg,
  },
  content: {gap: spacing.sm, paddingHorizontal: spacing.lg},
});
