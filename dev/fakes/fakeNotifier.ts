import type {
  SystemNotification,
  SystemNotifier,
} from '../../src/contexts/deviceTypes';
import {useDeviceState} from './deviceState';
import {createFakePermission} from './fakePermission';

const pressListeners = new Set<(notification: SystemNotification) => void>();

function getOtherNotifications(id: string): SystemNotification[] {
  return useDeviceState.getState().notifications.filter(item => item.id !== id);
}

export function pressNotification(notification: SystemNotification) {
  useDeviceState.setState({
    notifications: getOtherNotifications(notification.id),
  });
  pressListeners.forEach(listener => listener(notification));
}

const permission = createFakePermission(
  'notifications',
  () => useDeviceState.getState().allowsNotifications,
);

export const fakeNotifier: SystemNotifier = {
  ...permission,
  async showNotification(notification) {
    if ((await permission.checkPermission()) === 'granted') {
      useDeviceState.setState(({alerts}) => ({
        alerts: [...alerts, notification],
        notifications: [
          notification,
          ...getOtherNotifications(notification.id),
        ],
      }));
    }
  },
  async updateNotification(notification) {
    useDeviceState.setState(({notifications}) => ({
      notifications: notifications.map(item =>
        item.id === notification.id ? notification : item,
      ),
    }));
  },
  async clearNotifications() {
    useDeviceState.setState({notifications: []});
  },
  onPress(listener) {
    pressListeners.add(listener);
    return () => pressListeners.delete(listener);
  },
};
