import {waitFor} from '@testing-library/react-native';
import {Linking, Platform, Share} from 'react-native';

import {linkOpener} from './linkOpener';

const SHARE_URL = 'https://berm.example/t/1';

test('a URL that no app handles rejects', async () => {
  Linking.openURL.mockRejectedValue(new Error('No Activity found'));

  const result = linkOpener.openUrl('geo:0,0?q=40.6,-3.7');

  await expect(result).rejects.toThrow('No Activity found');
});

test.each([
  ['ios', {url: SHARE_URL}],
  ['android', {message: `Valle Rojo\n${SHARE_URL}`}],
])('a link is shared in the field that %s reads', async (os, expected) => {
  jest.replaceProperty(Platform, 'OS', os);
  const share = jest
    .spyOn(Share, 'share')
    .mockResolvedValue({action: 'dismissedAction'});

  await linkOpener.shareLink({title: 'Valle Rojo', url: SHARE_URL});

  expect(share).toHaveBeenLastCalledWith(expect.objectContaining(expected));
});

test('the link that launched the app is reported', async () => {
  Linking.getInitialURL.mockResolvedValue('berm://tracks/1');
  const listener = jest.fn();

  linkOpener.onIncomingUrl(listener);

  await waitFor(() => expect(listener).toHaveBeenCalledWith('berm://tracks/1'));
});

test('a link that arrives later is reported', async () => {
  Linking.getInitialURL.mockResolvedValue(null);
  const listener = jest.fn();
  linkOpener.onIncomingUrl(listener);

  await Linking.addEventListener.mock.lastCall[1]({url: 'berm://tracks/2'});

  expect(listener.mock.calls).toEqual([['berm://tracks/2']]);
});
