import type {FallbackProps} from 'react-error-boundary';
import {useTranslation} from 'react-i18next';

import {EmptyState} from '../components/EmptyState';
import {Screen} from '../components/Screen';

export function CrashScreen({resetErrorBoundary}: FallbackProps) {
  const {t} = useTranslation();
  return (
    <Screen>
      <EmptyState
        icon="wrench"
        title={t('common.crashTitle')}
        message={t('common.crashMessage')}
        action={{
          label: t('common.crashAction'),
          onPress: () => resetErrorBoundary(),
        }}
      />
    </Screen>
  );
}
