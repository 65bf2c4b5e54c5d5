import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useIsOffline} from '../../api/connectivity';
import {
  type CategoryFilter,
  useInbox,
  useMarkNoticesRead,
} from '../../api/inbox';
import {Button} from '../../components/Button';
import {ChipBar} from '../../components/ChipBar';
import {CATEGORIES} from '../../components/notices/categories';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {showErrorToast} from '../../stores/feedback';
import {InboxList} from './InboxList';

export function InboxScreen() {
  const {t} = useTranslation();
  const isOffline = useIsOffline();
  const [category, setCategory] = useState<CategoryFilter>(null);
  const status = useInbox(null).data?.pages[0];
  const markRead = useMarkNoticesRead();

  const markAllButton = status && status.unreadCount > 0 && (
    <Button
      isCompact
      variant="text"
      label={t('notices.inbox.markAllRead')}
      disabled={isOffline}
      onPress={() =>
        markRead.mutate(
          {throughSequence: status.latestSequence},
          {onError: showErrorToast},
        )
      }
    />
  );

  return (
    <Screen>
      <ScreenHeader title={t('notices.inbox.title')} action={markAllButton} />
      <ChipBar
        label={t('notices.inbox.filter')}
        values={[null, ...CATEGORIES]}
        getLabel={filter =>
          t(filter ? `notices.categories.${filter}` : 'notices.inbox.all')
        }
        value={category}
        onChange={setCategory}
      />
      <InboxList
        // A new filter starts at the top of its list.
        key={category}
        category={category}
        onClearCategory={() => setCategory(null)}
      />
    </Screen>
  );
}
