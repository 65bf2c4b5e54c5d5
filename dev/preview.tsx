/** Entry point of the browser preview: the app, with a fake phone around it. */
import {createRoot} from 'react-dom/client';

import {createApiClient} from '../src/api/client';
import {App} from '../src/App';
import type {DeviceServices} from '../src/contexts/DeviceServices';
import {createSocketPushGateway} from '../src/push/socketPushGateway';
import {deviceControls} from './fakes/deviceControls';
import {DevicePanel} from './fakes/DevicePanel';
import {FakeCachedImage, fakeImageCache} from './fakes/FakeCachedImage';
import {FakeDateTimePicker} from './fakes/FakeDateTimePicker';
import {fakeLinks} from './fakes/fakeLinks';
import {fakeLocation} from './fakes/fakeLocation';
import {fakeMediaPicker} from './fakes/fakeMediaPicker';
import {fakeNetwork} from './fakes/fakeNetwork';
import {fakeNotifier} from './fakes/fakeNotifier';
import {fakeTokenStorage} from './fakes/fakeTokenStorage';
import {FakeVideoView} from './fakes/FakeVideoView';
import {FakeMapView} from './fakes/map/FakeMapView';

declare global {
  interface Window {
    /** Set by /settings.js. */
    apiUrl: string;
    deviceControls: typeof deviceControls;
  }
}

const api = createApiClient({
  baseUrl: window.apiUrl,
  tokenStorage: fakeTokenStorage,
});

const device: DeviceServices = {
  location: fakeLocation,
  network: fakeNetwork,
  mediaPicker: fakeMediaPicker,
  imageCache: fakeImageCache,
  links: fakeLinks,
  notificationPermission: fakeNotifier,
  pushGateway: createSocketPushGateway({api, notifier: fakeNotifier}),
  MapView: FakeMapView,
  VideoView: FakeVideoView,
  CachedImage: FakeCachedImage,
  DateTimePicker: FakeDateTimePicker,
};

window.deviceControls = deviceControls;

createRoot(document.getElementById('root')!).render(
  <App api={api} device={device} />,
);

// The panel exists only when the app runs inside the frame of index.html.
const panelElement = window.parent.document.getElementById('device-panel');
if (panelElement) {
  createRoot(panelElement).render(<DevicePanel />);
}
