import {useQueryClient} from '@tanstack/react-query';
import {noop} from 'lodash-es';
import {useEffect, useEffectEvent} from 'react';

import {useApi} from '../../api/ApiContext';
import {useIsOffline} from '../../api/connectivity';
import {addNoticeToInboxes} from '../../api/inbox';
import {getTrackNoticesKey} from '../../api/notices';
import {useProfile} from '../../api/profile';
import type {Schemas} from '../../api/types';
import {useNotificationPermission} from '../../components/useNotificationPermission';
import {useDeviceServices} from '../../contexts/DeviceServices';
import {applyTrackSummary} from '../../stores/catalog';
import {useOpenNotice} from './useOpenNotice';

/** Reports the push token, again whenever the permission changes. */
function usePushRegistration(): void {
  const api = useApi();
  const {pushGateway} = useDeviceServices();
  const {state: permission} = useNotificationPermission();
  const isOffline = useIsOffline();

  useEffect(() => {
    if (permission && !isOffline) {
      pushGateway
        .register()
        .then(pushToken => api.http.PUT('/me/push-token', {body: {pushToken}}))
        // Delivery does not depend on the token, and the next launch sends it again.
        .catch(noop);
    }
  }, [api, pushGateway, permission, isOffline]);
}

/** Keeps the catalog and the notice lists current while the user is signed in. */
export function useNoticeEffects(): void {
  const queryClient = useQueryClient();
  const {pushGateway} = useDeviceServices();
  const {followedTrackIds} = useProfile();
  const openNotice = useEffectEvent(useOpenNotice());
  const applyFrame = useEffectEvent(
    ({notice, track}: Schemas['NoticeFrame']) => {
      addNoticeToInboxes(
        queryClient,
        notice,
        followedTrackIds.includes(notice.trackId),
      );
      queryClient.invalidateQueries({
        queryKey: getTrackNoticesKey(notice.trackId),
      });
      if (track) {
        applyTrackSummary(track);
      }
    },
  );

  usePushRegistration();
  useEffect(
    () => pushGateway.onMessage(frame => applyFrame(frame)),
    [pushGateway],
  );
  useEffect(
    () => pushGateway.onOpen(notice => openNotice(notice)),
    [pushGateway],
  );
}
