import {useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';

import {useApi} from '../../../api/ApiContext';
import {useIsOffline} from '../../../api/connectivity';
import {confirmTrackDetails} from '../../../api/trackAdmin';
import type {Schemas} from '../../../api/types';
import {AppText} from '../../../components/AppText';
import {ListRow} from '../../../components/ListRow';
import {formatAge} from '../../../i18n/formatAge';
import {useNowMs} from '../../../stores/clock';
import {showErrorToast, showToast} from '../../../stores/feedback';
import {useTheme} from '../../../theme';
import {useTrackCache} from '../../../components/trackAdmin/useTrackCache';

export function ConfirmDetailsRow({track}: {track: Schemas['TrackDetail']}) {
  const {t} = useTranslation();
  const api = useApi();
  const {colors} = useTheme();
  const isOffline = useIsOffline();
  const nowMs = useNowMs();
  const {applyTrack} = useTrackCache();
  const confirmation = useMutation({
    mutationFn: () => confirmTrackDetails(api, track.id),
    onSuccess(confirmedTrack) {
      applyTrack(confirmedTrack);
      showToast(t('trackAdmin.myTracks.confirmed'));
    },
    onError: showErrorToast,
  });

  return (
    <ListRow
      icon="check-decagram"
      title={t('trackAdmin.myTracks.confirmDetails')}
      subtitle={
        track.detailsConfirmedAt
          ? t('trackAdmin.myTracks.confirmedAgo', {
              age: formatAge(Date.parse(track.detailsConfirmedAt), nowMs),
            })
          : t('trackAdmin.myTracks.neverConfirmed')
      }
      trailing={
        confirmation.isPending ? (
          <ActivityIndicator aria-hidden color={colors.primary} />
        ) : (
          <AppText variant="label" color="primary">
            {t('trackAdmin.myTracks.confirm')}
          </AppText>
        )
      }
      disabled={isOffline || confirmation.isPending}
      onPress={() => confirmation.mutate()}
    />
  );
}
