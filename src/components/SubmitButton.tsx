import type {ComponentProps} from 'react';
import {useTranslation} from 'react-i18next';

import {useIsOffline} from '../api/connectivity';
import type {Submission} from '../forms/useSubmission';
import {Banner} from './Banner';
import {Button} from './Button';
import {OfflineBanner} from './OfflineBanner';

interface Props extends ComponentProps<typeof Button> {
  submission: Submission;
  /** Says which action needs a connection. */
  offlineMessage: string;
}

/** A form's main button, below the reason that it failed or is disabled. */
export function SubmitButton({
  submission,
  offlineMessage,
  disabled,
  ...buttonProps
}: Props) {
  const {t} = useTranslation();
  const isOffline = useIsOffline();
  const {submit, isSubmitting, errorMessage, canRetry} = submission;
  return (
    <>
      <OfflineBanner message={offlineMessage} />
      {errorMessage !== undefined && !isOffline && (
        <Banner
          tone="error"
          icon="alert-circle"
          message={errorMessage}
          action={
            canRetry ? {label: t('common.retry'), onPress: submit} : undefined
          }
        />
      )}
      <Button
        onPress={submit}
        isLoading={isSubmitting}
        disabled={disabled || isOffline}
        {...buttonProps}
      />
    </>
  );
}
