import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import type {CategoryFilter} from '../../api/inbox';
import {EmptyState} from '../../components/EmptyState';
import {CATEGORY_STYLES} from '../../components/notices/categories';

interface Props {
  category: CategoryFilter;
  onClearCategory: () => void;
}

export function InboxEmptyState({category, onClearCategory}: Props) {
  const {t} = useTranslation();
  const navigation = useNavigation();

  if (category) {
    return (
      <EmptyState
        icon={CATEGORY_STYLES[category].icon}
        title={t('notices.inbox.emptyCategoryTitle')}
        message={t('notices.inbox.emptyCategoryMessage', {
          category: t(`notices.categories.${category}`),
        })}
        action={{
          label: t('notices.inbox.emptyCategoryAction'),
          onPress: onClearCategory,
        }}
      />
    );
  }
  return (
    <EmptyState
      icon="bell-outline"
      title={t('notices.inbox.emptyTitle')}
      message={t('notices.inbox.emptyMessage')}
      action={{
        label: t('notices.inbox.emptyAction'),
        onPress: () => navigation.navigate('MainTabs', {screen: 'Tracks'}),
      }}
    />
  );
}
