/** The phone's entry point: it gives the app the adapters from src/native/. */
// uuid needs crypto.getRandomValues, which Hermes lacks.
import 'react-native-get-random-values';

import {createElement} from 'react';
import {AppRegistry, Platform} from 'react-native';

import {name as appName} from './app.json';
import {createApiClient} from './src/api/client';
import {App} from './src/App';
import {AndroidDateTimePicker} from './src/native/AndroidDateTimePicker';
import {getApiUrl} from './src/native/apiUrl';
import {scheduleBackgroundTask} from './src/native/backgroundScheduler';
import {CachedImage, imageCache} from './src/native/CachedImage';
import {fetchWithoutTimers} from './src/native/fetchWithoutTimers';
import {GoogleMapView} from './src/native/GoogleMapView';
import {IosDateTimePicker} from './src/native/IosDateTimePicker';
import {keychainTokenStorage as tokenStorage} from './src/native/keychainTokenStorage';
import {linkOpener} from './src/native/linkOpener';
import {locationProvider} from './src/native/locationProvider';
import {mediaPicker} from './src/native/mediaPicker';
import {networkMonitor} from './src/native/networkMonitor';
import {systemNotifier as notifier} from './src/native/systemNotifier';
import {VideoView} from './src/native/VideoView';
import {createSocketPushGateway} from './src/push/socketPushGateway';
import {pollNotices} from './src/tasks/pollNotices';

const baseUrl = getApiUrl();
const api = createApiClient({baseUrl, tokenStorage});

/** @type {import('./src/contexts/DeviceServices').DeviceServices} */
const device = {
  location: locationProvider,
  network: networkMonitor,
  mediaPicker,
  imageCache,
  links: linkOpener,
  notificationPermission: notifier,
  pushGateway: createSocketPushGateway({api, notifier}),
  MapView: GoogleMapView,
  VideoView,
  CachedImage,
  DateTimePicker:
    Platform.OS === 'ios' ? IosDateTimePicker : AndroidDateTimePicker,
};

/** ios/Berm/SceneDelegate.swift supplies `launchUrl`. */
function Root({launchUrl}) {
  return createElement(App, {api, device, launchUrl});
}

AppRegistry.registerComponent(appName, () => Root);
scheduleBackgroundTask(() =>
  pollNotices({baseUrl, fetch: fetchWithoutTimers, tokenStorage, notifier}),
);
