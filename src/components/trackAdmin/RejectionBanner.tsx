import {useTranslation} from 'react-i18next';

import {Banner} from '../Banner';

export function RejectionBanner({reason}: {reason?: string | null}) {
  const {t} = useTranslation();
  if (!reason) {
    return null;
  }
  return (
    <Banner
      tone="error"
      icon="message-alert-outline"
      message={t('trackAdmin.rejectionTitle')}
      detail={reason}
    />
  );
}
