import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {useApi} from '../../api/ApiContext';
import {useRetractNotice} from '../../api/notices';
import type {Schemas} from '../../api/types';
import {useTrackSummary} from '../../components/tracks/useTrackSummary';
import {getRetraction, type Retraction} from '../../domain/notices';
import {syncCatalog} from '../../stores/catalog';
import {
  requestConfirmation,
  showErrorToast,
  showToast,
} from '../../stores/feedback';

/** Withdraws a notice or ends its closure, after a confirmation. */
export function useRetraction(notice: Schemas['Notice']) {
  const {t} = useTranslation();
  const api = useApi();
  const navigation = useNavigation();
  const retract = useRetractNotice(notice);
  const closures = useTrackSummary(notice.trackId)?.closures ?? [];
  const canEndClosure =
    !getRetraction(notice) &&
    closures.some(({noticeId}) => noticeId === notice.id);

  async function offerReopeningNotice(): Promise<void> {
    const isAccepted = await requestConfirmation({
      title: t('notices.sent.reopeningTitle'),
      message: t('notices.sent.reopeningMessage'),
      confirmLabel: t('notices.sent.reopeningAccept'),
      cancelLabel: t('notices.notNow'),
    });
    if (isAccepted) {
      navigation.navigate('ComposeNotice', {
        trackId: notice.trackId,
        isReopening: true,
      });
    }
  }

  async function retractNotice(retraction: Retraction): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t(`notices.sent.${retraction}.confirmTitle`),
      message: t(`notices.sent.${retraction}.confirmMessage`, {
        title: notice.title,
      }),
      confirmLabel: t(`notices.sent.${retraction}.action`),
      isDestructive: retraction === 'withdrawn',
    });
    if (!isConfirmed) {
      return;
    }
    retract.mutate(retraction, {
      onError: showErrorToast,
      onSuccess() {
        syncCatalog(api);
        if (canEndClosure) {
          offerReopeningNotice();
        } else {
          showToast(t('notices.sent.withdrawnToast'));
        }
      },
    });
  }

  return {
    canEndClosure,
    pendingRetraction: retract.isPending ? retract.variables : null,
    retractNotice,
  };
}
