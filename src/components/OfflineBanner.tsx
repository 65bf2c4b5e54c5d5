import {useTranslation} from 'react-i18next';
import type {StyleProp, ViewStyle} from 'react-native';

import {useIsOffline} from '../api/connectivity';
import {Banner} from './Banner';

interface Props {
  /** Replaces the default text, to say which action is unavailable. */
  message?: string;
  detail?: string;
  style?: StyleProp<ViewStyle>;
}

/** Renders nothing while the app is online. */
export function OfflineBanner({message, ...props}: Props) {
  const {t} = useTranslation();
  if (!useIsOffline()) {
    return null;
  }
  return (
    <Banner
      icon="cloud-off-outline"
      message={message ?? t('common.offline')}
      {...props}
    />
  );
}
