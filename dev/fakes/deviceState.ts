import {create} from 'zustand';
import {persist} from 'zustand/middleware';

import type {SystemNotification} from '../../src/contexts/deviceTypes';

export interface DeviceSettings {
  hasGpsSignal: boolean;
  hasMapApp: boolean;
  allowsNotifications: boolean;
}

export interface DeviceState extends DeviceSettings {
  requestedPermissions: string[];
  /** The notification tray. */
  notifications: SystemNotification[];
  /** Every notification that raised an alert, including repeated ones. */
  alerts: SystemNotification[];
  openedUrls: string[];
  sharedUrls: string[];
}

const INITIAL_STATE: DeviceState = {
  hasGpsSignal: true,
  hasMapApp: true,
  allowsNotifications: true,
  requestedPermissions: [],
  notifications: [],
  alerts: [],
  openedUrls: [],
  sharedUrls: [],
};

/** The fake operating system's state, which outlives a restart of the app. */
export const useDeviceState = create<DeviceState>()(
  persist(() => INITIAL_STATE, {name: 'device/state'}),
);
