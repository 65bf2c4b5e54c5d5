import FastImage from '@d11/react-native-fast-image';
import {render} from '@testing-library/react-native';

import {CachedImage, imageCache} from './CachedImage';

jest.mock('@d11/react-native-fast-image', () =>
  Object.assign(
    jest.fn(() => null),
    {preload: jest.fn()},
  ),
);

test('an image is displayed from the source under which it was prefetched', () => {
  const uri = 'https://berm.example/media/1/thumbnail';
  imageCache.prefetchImages([uri]);

  render(<CachedImage uri={uri} />);

  const [{source}] = FastImage.mock.lastCall;
  expect(source).toEqual({uri});
  expect(FastImage.preload).toHaveBeenCalledWith([source]);
});
