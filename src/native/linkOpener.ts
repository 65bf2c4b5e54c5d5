import {Linking, Platform, Share} from 'react-native';

import type {LinkOpener} from '../contexts/deviceTypes';

export const linkOpener: LinkOpener = {
  mapScheme: Platform.OS === 'ios' ? 'maps' : 'geo',
  openUrl: url => Linking.openURL(url),
  openSystemSettings: () => Linking.openSettings(),
  async shareLink({title, url}) {
    // Android shares `message` only.
    await Share.share(
      Platform.OS === 'ios'
        ? {message: title, url}
        : {title, message: `${title}\n${url}`},
    );
  },
  onIncomingUrl(listener) {
    Linking.getInitialURL().then(url => url && listener(url));
    const subscription = Linking.addEventListener('url', ({url}) =>
      listener(url),
    );
    return () => subscription.remove();
  },
};
