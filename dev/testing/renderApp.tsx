import {render} from '@testing-library/react-native';

import type {Tokens} from '../../src/api/TokenStorage';
import {App} from '../../src/App';
import type {DeviceServices} from '../../src/contexts/DeviceServices';
import {useSessionStore} from '../../src/stores/session';
import {createMemoryTokenStorage, createSignedInApi} from './accountFactories';
import {createTestDevice} from './testDevice';

interface AppOptions {
  tokens?: Tokens;
  device?: Partial<DeviceServices>;
}

/** Launches the whole app, signed out unless the keychain holds `tokens`. */
export async function renderApp({tokens, device}: AppOptions = {}) {
  useSessionStore.setState(useSessionStore.getInitialState());
  const api = await createSignedInApi(createMemoryTokenStorage(tokens ?? null));
  return render(<App api={api} device={createTestDevice(device)} />);
}
