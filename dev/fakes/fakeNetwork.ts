import type {NetworkMonitor} from '../../src/contexts/deviceTypes';

export const fakeNetwork: NetworkMonitor = {
  subscribe(listener) {
    const subscription = new AbortController();
    const reportState = () => listener(navigator.onLine);
    for (const type of ['online', 'offline']) {
      window.addEventListener(type, reportState, {signal: subscription.signal});
    }
    reportState();
    return () => subscription.abort();
  },
};
