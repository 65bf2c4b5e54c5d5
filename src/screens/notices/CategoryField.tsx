import {type Control, useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {Chip, ChipGroup} from '../../components/Chip';
import {CATEGORIES, CATEGORY_STYLES} from '../../components/notices/categories';
import {Section} from '../../components/Section';
import type {NoticeValues} from './useNoticeForm';

export function CategoryField({control}: {control: Control<NoticeValues>}) {
  const {t} = useTranslation();
  const {field} = useController({control, name: 'category'});
  return (
    <Section title={t('notices.compose.category')}>
      <ChipGroup role="radiogroup" aria-label={t('notices.compose.category')}>
        {CATEGORIES.map(category => (
          <Chip
            key={category}
            isRaised
            role="radio"
            icon={CATEGORY_STYLES[category].icon}
            label={t(`notices.categories.${category}`)}
            isSelected={category === field.value}
            onPress={() => field.onChange(category)}
          />
        ))}
      </ChipGroup>
    </Section>
  );
}
