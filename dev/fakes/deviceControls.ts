import {useDeviceState} from './deviceState';
import {emitIncomingUrl} from './fakeLinks';
import {pressNotification} from './fakeNotifier';

/** What the end-to-end tests reach through `window.deviceControls`. */
export const deviceControls = {
  getState: useDeviceState.getState,
  setState: useDeviceState.setState,
  emitIncomingUrl,
  pressNotification,
};
