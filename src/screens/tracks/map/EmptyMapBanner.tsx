import {useTranslation} from 'react-i18next';

import {Banner} from '../../../components/Banner';
import {useEmptyState} from '../useEmptyState';

export function EmptyMapBanner() {
  const {t} = useTranslation();
  const emptyState = useEmptyState();
  if (!emptyState) {
    return (
      <Banner
        tone="primary"
        icon="sync"
        message={t('tracks.sync.progressLabel')}
      />
    );
  }
  const {icon, title, message, action} = emptyState;
  return (
    <Banner
      tone="primary"
      icon={icon}
      message={title}
      detail={message}
      action={action}
    />
  );
}
