import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';

import type {CategoryFilter} from '../../api/inbox';
import {Chip} from '../../components/Chip';
import {CATEGORIES} from '../../components/notices/categories';
import {spacing} from '../../theme';

interface Props {
  value: CategoryFilter;
  onChange: (category: CategoryFilter) => void;
}

export function CategoryFilterBar({value, onChange}: Props) {
  const {t} = useTranslation();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t('notices.inbox.filter')}
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={styles.chips}>
      {[null, ...CATEGORIES].map(category => (
        <Chip
          key={category ?? 'all'}
          isRaised
          role="radio"
          label={t(
            category ? `notices.categories.${category}` : 'notices.inbox.all',
          )}
          isSelected={category === value}
          onPress={() => onChange(category)}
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
