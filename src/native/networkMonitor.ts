import NetInfo from '@react-native-community/netinfo';

import type {NetworkMonitor} from '../contexts/deviceTypes';

// The default reachability probe requests a Google host. The API client
// already detects an unreachable server.
NetInfo.configure({reachabilityShouldRun: () => false});

export const networkMonitor: NetworkMonitor = {
  subscribe(listener) {
    // `isConnected` is null while the state is unknown.
    return NetInfo.addEventListener(({isConnected}) =>
      listener(isConnected ?? true),
    );
  },
};
