import type {ReactElement, Ref} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';

import type {Coordinates, MapRegion} from '../domain/coordinates';

export type Unsubscribe = () => void;

/** `denied` can be requested again; `blocked` changes only in system settings. */
export type PermissionState = 'granted' | 'denied' | 'blocked';

export interface Permission {
  checkPermission(): Promise<PermissionState>;
  requestPermission(): Promise<PermissionState>;
}

export interface LocationProvider extends Permission {
  /** Resolves to null when there is no fix before the timeout. */
  getCurrentPosition(): Promise<Coordinates | null>;
}

export interface NetworkMonitor {
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}

export interface MapMarker {
  /** Changes whenever `content` does, because native markers are snapshots. */
  key: string;
  position: Coordinates;
  /** The point of `content` that sits on `position`. */
  anchor: 'center' | 'bottom';
  accessibilityLabel: string;
  content: ReactElement;
  zIndex?: number;
  onPress?: () => void;
}

export interface MapViewHandle {
  animateToRegion(region: MapRegion): void;
}

export interface MapViewProps {
  ref?: Ref<MapViewHandle>;
  initialRegion: MapRegion;
  markers: MapMarker[];
  isDark: boolean;
  /** Height of the controls that cover the map's lower edge and its credit. */
  bottomInset?: number;
  /** Called once the map is ready, and after each pan or zoom. */
  onRegionChange?: (region: MapRegion) => void;
  /** Called for a press on the map, but not for one on a marker. */
  onPress?: (position: Coordinates) => void;
  style?: StyleProp<ViewStyle>;
}

export interface VideoViewProps {
  /** A page that reports to `window.ReactNativeWebView.postMessage`. */
  html: string;
  baseUrl: string;
  onMessage: (message: string) => void;
  /** Called when the page itself fails to load or its process ends. */
  onError: () => void;
  style?: StyleProp<ViewStyle>;
}

export interface PickedMedia {
  /** The value to append to a `FormData` for this file. */
  formPart: Blob | {uri: string; name: string; type: string};
  previewUri: string;
  byteCount: number | null;
  durationSeconds: number | null;
}

export interface MediaPicker {
  /** Resolves to null when cancelled, and rejects when the picker fails. */
  pickMedia(kind: 'photo' | 'video'): Promise<PickedMedia | null>;
}

export interface CachedImageProps {
  uri: string;
  /** The image covers this box. */
  style?: StyleProp<ViewStyle>;
}

export interface ImageCache {
  prefetchImages(uris: string[]): void;
}

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  title: string;
  value: Date;
  minimumDate?: Date;
  onConfirm: (value: Date) => void;
  onCancel: () => void;
}

export interface LinkOpener {
  /** The kind of map app that receives directions. */
  mapScheme: 'maps' | 'geo';
  /** Rejects when no app handles `url`. */
  openUrl(url: string): Promise<void>;
  openSystemSettings(): Promise<void>;
  shareLink(link: {title: string; url: string}): Promise<void>;
  /** Reports the link that launched the app, then each later one. */
  onIncomingUrl(listener: (url: string) => void): Unsubscribe;
}

export interface SystemNotification {
  /** A notification replaces a displayed one that has the same identifier. */
  id: string;
  trackId: string;
  title: string;
  body: string;
}

export interface SystemNotifier extends Permission {
  showNotification(notification: SystemNotification): Promise<void>;
  /** Silently rewrites the notification if it is still displayed. */
  updateNotification(notification: SystemNotification): Promise<void>;
  clearNotifications(): Promise<void>;
  /** Reports the press that launched the app, then each later one. */
  onPress(listener: (notification: SystemNotification) => void): Unsubscribe;
}
