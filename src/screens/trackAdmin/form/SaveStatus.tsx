import {useTranslation} from 'react-i18next';

import {useIsOffline} from '../../../api/connectivity';
import {isTransientError} from '../../../api/errors';
import {UploadCancelledError} from '../../../api/uploads';
import {Banner} from '../../../components/Banner';
import {OfflineBanner} from '../../../components/OfflineBanner';
import type {Submission} from '../../../forms/useSubmission';
import {getErrorMessage} from '../../../i18n/errorMessages';
import type {SaveInterruption} from './useTrackForm';

interface Props {
  submission: Submission;
  interruption?: SaveInterruption;
}

/** Says why the form is not saved, and offers Retry where it can help. */
export function SaveStatus({submission, interruption}: Props) {
  const {t} = useTranslation();
  const isOffline = useIsOffline();
  const retry = {label: t('common.retry'), onPress: submission.submit};

  if (isOffline) {
    return <OfflineBanner message={t('trackAdmin.form.offline')} />;
  }
  if (!interruption) {
    return (
      <Banner
        tone="error"
        icon="alert-circle"
        message={submission.errorMessage ?? ''}
        action={submission.canRetry ? retry : undefined}
      />
    );
  }
  if ('conflictNames' in interruption) {
    const fields = interruption.conflictNames
      .map(name => t(`trackAdmin.fields.${name}`))
      .join(', ');
    return (
      <Banner
        icon="account-edit"
        message={t('errors.codes.version_conflict')}
        detail={t('trackAdmin.form.conflictDetail', {fields})}
      />
    );
  }

  const {failedKind, error} = interruption;
  const detailsSaved = t('trackAdmin.media.detailsSaved');
  if (error instanceof UploadCancelledError) {
    return (
      <Banner
        icon="cancel"
        message={t('trackAdmin.media.cancelled')}
        detail={detailsSaved}
        action={retry}
      />
    );
  }
  // A refused file has its reason beside its field.
  const canRetry = isTransientError(error);
  return (
    <Banner
      tone="error"
      icon="alert-circle"
      message={t(`trackAdmin.media.${failedKind}.failed`)}
      detail={
        canRetry ? `${getErrorMessage(error)} ${detailsSaved}` : detailsSaved
      }
      action={canRetry ? retry : undefined}
    />
  );
}
