import {format, isSameDay, roundToNearestMinutes} from 'date-fns';
import {useTranslation} from 'react-i18next';

import {useSentNotices} from '../../api/notices';
import {AppText} from '../../components/AppText';
import {Banner} from '../../components/Banner';
import {SubmitButton} from '../../components/SubmitButton';
import type {Submission} from '../../forms/useSubmission';
import {useNowMs} from '../../stores/clock';

interface Props {
  trackId: string;
  submission: Submission;
}

/** The send button below the track's quota. The server enforces the limit. */
export function SendFooter({trackId, submission}: Props) {
  const {t} = useTranslation();
  const nowMs = useNowMs();
  const quota = useSentNotices(trackId).data?.pages[0].quota;
  const nextAvailableAt = quota?.nextAvailableAt
    ? roundToNearestMinutes(quota.nextAvailableAt, {roundingMethod: 'ceil'})
    : null;
  // An attempt that timed out may have used the last notice, and can be retried.
  const isLimitReached =
    nextAvailableAt !== null &&
    nextAvailableAt.getTime() > nowMs &&
    !submission.canRetry;

  return (
    <>
      {isLimitReached && (
        <Banner
          icon="clock-outline"
          message={t('errors.codes.notice_limit_reached')}
          detail={t(
            isSameDay(nextAvailableAt, nowMs)
              ? 'notices.compose.nextToday'
              : 'notices.compose.nextTomorrow',
            {time: format(nextAvailableAt, 'HH:mm')},
          )}
        />
      )}
      {quota && quota.remaining > 0 && (
        <AppText variant="caption" color="textMuted" align="center">
          {t('notices.compose.quota', quota)}
        </AppText>
      )}
      <SubmitButton
        icon="send"
        label={t('notices.compose.send')}
        disabled={isLimitReached}
        submission={
          isLimitReached ? {...submission, errorMessage: undefined} : submission
        }
        offlineMessage={t('notices.compose.offline')}
      />
    </>
  );
}
