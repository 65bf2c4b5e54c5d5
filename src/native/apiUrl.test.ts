import {NativeModules} from 'react-native';

import {getDebugApiUrl} from './apiUrl';

test.each([
  ['the Android emulator', '10.0.2.2'],
  ['the iOS simulator', 'localhost'],
  ['a phone on the local network', '192.168.1.20'],
])('a debug build on %s calls the host that serves its bundle', (_, host) => {
  jest
    .spyOn(NativeModules.SourceCode, 'getConstants')
    .mockReturnValue({scriptURL: `http://${host}:8081/index.bundle?dev=true`});

  const apiUrl = getDebugApiUrl();

  expect(apiUrl).toBe(`http://${host}:8000`);
});
