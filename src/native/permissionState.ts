import type {PermissionStatus} from 'react-native-permissions';

import type {PermissionState} from '../contexts/deviceTypes';

export const PERMISSION_STATES: Record<PermissionStatus, PermissionState> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'denied',
  blocked: 'blocked',
  unavailable: 'blocked',
};
