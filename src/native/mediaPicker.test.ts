import {launchImageLibrary} from 'react-native-image-picker';

import {mediaPicker} from './mediaPicker';

jest.mock('react-native-image-picker', () => ({launchImageLibrary: jest.fn()}));

test('a picked video has a form part, a size and a duration', async () => {
  const file = {uri: 'file:///lap.mp4', type: 'video/mp4'};
  launchImageLibrary.mockResolvedValue({
    assets: [{...file, fileName: 'lap.mp4', fileSize: 2048, duration: 95}],
  });

  const media = await mediaPicker.pickMedia('video');

  expect(media).toEqual({
    formPart: {...file, name: 'lap.mp4'},
    previewUri: file.uri,
    byteCount: 2048,
    durationSeconds: 95,
  });
});

test('a photo without metadata can still be uploaded', async () => {
  launchImageLibrary.mockResolvedValue({assets: [{uri: 'content://media/1'}]});

  const media = await mediaPicker.pickMedia('photo');

  expect(media).toMatchObject({
    formPart: {name: 'photo', type: 'application/octet-stream'},
    byteCount: null,
    durationSeconds: null,
  });
});

test('a cancelled picker resolves to null', async () => {
  launchImageLibrary.mockResolvedValue({didCancel: true});

  const media = await mediaPicker.pickMedia('photo');

  expect(media).toBeNull();
});

test.each(['permission', 'others'])(
  'the error code "%s" rejects',
  async errorCode => {
    launchImageLibrary.mockResolvedValue({errorCode});

    const result = mediaPicker.pickMedia('photo');

    await expect(result).rejects.toThrow(errorCode);
  },
);
