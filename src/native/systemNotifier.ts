import {escape} from 'lodash-es';
import {Platform} from 'react-native';
import notifee, {
  AndroidImportance,
  AndroidStyle,
  type Event,
  EventType,
  type Notification,
} from 'react-native-notify-kit';
import {
  checkNotifications,
  requestNotifications,
} from 'react-native-permissions';

import {createListeners} from '../api/listeners';
import type {SystemNotification, SystemNotifier} from '../contexts/deviceTypes';
import {i18n} from '../i18n';
import {PERMISSION_STATES} from './permissionState';

const CHANNEL_ID = 'notices';

const pressListeners = createListeners<[SystemNotification]>();
/** On Android, only a request tells `blocked` from `denied`. */
let wasRequestBlocked = false;

function readPayload(notification: Notification): SystemNotification {
  return JSON.parse(String(notification.data?.payload));
}

async function dispatchPress({type, detail: {notification}}: Event) {
  if (type === EventType.PRESS && notification) {
    pressListeners.notify(readPayload(notification));
  }
}

// The app's state at the time of the press decides which handler receives it.
notifee.onForegroundEvent(dispatchPress);
notifee.onBackgroundEvent(dispatchPress);

/** The library parses an Android notification's text as HTML. */
function escapeText(text: string): string {
  return Platform.OS === 'android' ? escape(text).replace(/\n/g, '<br>') : text;
}

async function displayNotification(
  notification: SystemNotification,
  ios: Notification['ios'],
): Promise<void> {
  const body = escapeText(notification.body);
  await notifee.createChannel({
    id: CHANNEL_ID,
    name: i18n.t('notices.channelName'),
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  await notifee.displayNotification({
    id: notification.id,
    title: escapeText(notification.title),
    body,
    data: {payload: JSON.stringify(notification)},
    android: {
      channelId: CHANNEL_ID,
      smallIcon: 'ic_notification',
      onlyAlertOnce: true,
      showTimestamp: true,
      style: {type: AndroidStyle.BIGTEXT, text: body},
    },
    ios: {threadId: notification.trackId, ...ios},
  });
}

export const systemNotifier: SystemNotifier = {
  async checkPermission() {
    const {status} = await checkNotifications();
    return status === 'denied' && wasRequestBlocked
      ? 'blocked'
      : PERMISSION_STATES[status];
  },
  async requestPermission() {
    const {status} = await requestNotifications(['alert', 'sound']);
    wasRequestBlocked = status === 'blocked';
    return PERMISSION_STATES[status];
  },
  showNotification(notification) {
    return displayNotification(notification, {sound: 'default'});
  },
  async updateNotification(notification) {
    const displayed = await notifee.getDisplayedNotifications();
    if (displayed.some(({id}) => id === notification.id)) {
      await displayNotification(notification, {
        interruptionLevel: 'passive',
        foregroundPresentationOptions: {banner: false, sound: false},
      });
    }
  },
  clearNotifications() {
    return notifee.cancelDisplayedNotifications();
  },
  onPress(listener) {
    notifee
      .getInitialNotification()
      .then(initial => initial && listener(readPayload(initial.notification)));
    return pressListeners.add(listener);
  },
};
