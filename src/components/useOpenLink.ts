import {useTranslation} from 'react-i18next';

import {useDeviceServices} from '../contexts/DeviceServices';
import {showToast} from '../stores/feedback';

/** Opens a URL in another app, and tells the user when no app accepts it. */
export function useOpenLink(): (url: string) => Promise<void> {
  const {t} = useTranslation();
  const {links} = useDeviceServices();
  return url =>
    links.openUrl(url).catch(() => showToast(t('errors.noApp'), 'error'));
}
