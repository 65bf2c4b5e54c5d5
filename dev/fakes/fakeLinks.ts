import type {LinkOpener} from '../../src/contexts/deviceTypes';
import {useDeviceState} from './deviceState';

const urlListeners = new Set<(url: string) => void>();

export function emitIncomingUrl(url: string) {
  urlListeners.forEach(listener => listener(url));
}

async function openUrl(url: string) {
  const {hasMapApp, openedUrls} = useDeviceState.getState();
  if (url.startsWith('geo:') && !hasMapApp) {
    throw new Error(`No app handles the URL ${url}`);
  }
  useDeviceState.setState({openedUrls: [...openedUrls, url]});
}

/** Records links instead of opening them. `?link=URL` is the launch link. */
export const fakeLinks: LinkOpener = {
  mapScheme: 'geo',
  openUrl,
  openSystemSettings: () => openUrl('app-settings:'),
  async shareLink({url}) {
    useDeviceState.setState(({sharedUrls}) => ({
      sharedUrls: [...sharedUrls, url],
    }));
  },
  onIncomingUrl(listener) {
    const launchUrl = new URLSearchParams(location.search).get('link');
    if (launchUrl) {
      listener(launchUrl);
    }
    urlListeners.add(listener);
    return () => urlListeners.delete(listener);
  },
};
