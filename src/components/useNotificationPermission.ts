import {useQuery, useQueryClient} from '@tanstack/react-query';

import {useDeviceServices} from '../contexts/DeviceServices';
import type {PermissionState} from '../contexts/deviceTypes';

const PERMISSION_QUERY_KEY = ['notificationPermission'];

interface NotificationPermission {
  /** Checked again whenever the app returns from the system settings. */
  state: PermissionState | undefined;
  /** Shows the system prompt, or the system settings once that is blocked. */
  requestPermission: () => Promise<void>;
}

export function useNotificationPermission(): NotificationPermission {
  const {links, notificationPermission} = useDeviceServices();
  const queryClient = useQueryClient();
  const {data: state} = useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: () => notificationPermission.checkPermission(),
    networkMode: 'always',
  });

  async function requestPermission(): Promise<void> {
    if (state === 'blocked') {
      await links.openSystemSettings();
      return;
    }
    const nextState = await notificationPermission.requestPermission();
    queryClient.setQueryData(PERMISSION_QUERY_KEY, nextState);
  }

  return {state, requestPermission};
}
