import {union} from 'lodash-es';

import type {Permission} from '../../src/contexts/deviceTypes';
import {useDeviceState} from './deviceState';

/** As on a phone, the permission is `denied` until its first request. */
export function createFakePermission(
  name: string,
  isAllowed: () => boolean | Promise<boolean>,
): Permission {
  async function checkPermission() {
    if (!useDeviceState.getState().requestedPermissions.includes(name)) {
      return 'denied';
    }
    return (await isAllowed()) ? 'granted' : 'blocked';
  }

  function requestPermission() {
    useDeviceState.setState(state => ({
      requestedPermissions: union(state.requestedPermissions, [name]),
    }));
    return checkPermission();
  }

  return {checkPermission, requestPermission};
}
