import NetInfo from '@react-native-community/netinfo';

import {networkMonitor} from './networkMonitor';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

test.each([
  [{type: 'wifi', isConnected: true, isInternetReachable: false}, true],
  [{type: 'none', isConnected: false}, false],
  [{type: 'unknown', isConnected: null}, true],
])('the state %j is reported as connected: %s', (state, expected) => {
  const listener = jest.fn();
  networkMonitor.subscribe(listener);

  NetInfo.addEventListener.mock.lastCall[0](state);

  expect(listener).toHaveBeenCalledWith(expected);
});

test('the probe of a third-party host is disabled', () => {
  const [{reachabilityShouldRun}] = NetInfo.configure.mock.lastCall;

  const shouldRun = reachabilityShouldRun();

  expect(shouldRun).toBe(false);
});
