import {waitFor} from '@testing-library/react-native';
import {Platform} from 'react-native';
import notifee, {EventType} from 'react-native-notify-kit';
import {
  checkNotifications,
  requestNotifications,
} from 'react-native-permissions';

import {systemNotifier} from './systemNotifier';

jest.mock('react-native-notify-kit', () =>
  require('react-native-notify-kit/jest-mock'),
);
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

const NOTIFICATION = {id: 'n1', trackId: 't1', title: 'Closed', body: 'Rain'};

async function showNotification(overrides = {}) {
  await systemNotifier.showNotification({...NOTIFICATION, ...overrides});
  return notifee.displayNotification.mock.lastCall[0];
}

beforeEach(() => {
  notifee.displayNotification.mockClear();
  notifee.getInitialNotification.mockResolvedValue(null);
});

test.each(['granted', 'denied', 'blocked'])(
  'the permission status %s is reported',
  async status => {
    checkNotifications.mockResolvedValue({status, settings: {}});
    requestNotifications.mockResolvedValue({status, settings: {}});

    const states = [
      await systemNotifier.checkPermission(),
      await systemNotifier.requestPermission(),
    ];

    expect(states).toEqual([status, status]);
  },
);

test.each([
  ['denied', 'blocked'],
  ['granted', 'granted'],
])(
  'after a blocked request, the status %s is reported as %s',
  async (status, expectedState) => {
    requestNotifications.mockResolvedValue({status: 'blocked', settings: {}});
    checkNotifications.mockResolvedValue({status, settings: {}});
    await systemNotifier.requestPermission();

    const state = await systemNotifier.checkPermission();

    expect(state).toBe(expectedState);
  },
);

test('a notification uses a channel that exists', async () => {
  const {android} = await showNotification();

  expect(android.channelId).toBe(notifee.createChannel.mock.lastCall[0].id);
});

test.each([
  ['android', '&lt;65 cc &amp; up<br>Sunday'],
  ['ios', '<65 cc & up\nSunday'],
])('markup in a notice stays text on %s', async (os, expectedBody) => {
  jest.replaceProperty(Platform, 'OS', os);

  const {body} = await showNotification({body: '<65 cc & up\nSunday'});

  expect(body).toBe(expectedBody);
});

test('an update rewrites a displayed notification silently', async () => {
  notifee.getDisplayedNotifications.mockResolvedValue([{id: 'n1'}]);

  await systemNotifier.updateNotification({...NOTIFICATION, title: 'Changed'});

  expect(notifee.displayNotification.mock.lastCall[0]).toMatchObject({
    id: 'n1',
    title: 'Changed',
    android: {onlyAlertOnce: true},
    ios: {interruptionLevel: 'passive'},
  });
});

test('an update does not restore a dismissed notification', async () => {
  notifee.getDisplayedNotifications.mockResolvedValue([{id: 'n2'}]);

  await systemNotifier.updateNotification(NOTIFICATION);

  expect(notifee.displayNotification).not.toHaveBeenCalled();
});

test.each(['onForegroundEvent', 'onBackgroundEvent'])(
  '%s reports a press and ignores a dismissal',
  async handlerName => {
    const [handleEvent] = notifee[handlerName].mock.lastCall;
    const detail = {notification: await showNotification()};
    const listener = jest.fn();
    systemNotifier.onPress(listener);

    await handleEvent({type: EventType.DISMISSED, detail});
    await handleEvent({type: EventType.PRESS, detail});

    expect(listener.mock.calls).toEqual([[NOTIFICATION]]);
  },
);

test('the press that launched the app is reported', async () => {
  const notification = await showNotification();
  notifee.getInitialNotification.mockResolvedValue({notification});
  const listener = jest.fn();

  systemNotifier.onPress(listener);

  await waitFor(() => expect(listener).toHaveBeenCalledWith(NOTIFICATION));
});
