import {storage} from '../storage';
import {orderedStorage} from './orderedStorage';

afterEach(() => jest.restoreAllMocks());

test('keeps the last value when an earlier write is slower', async () => {
  const {setItem} = storage;
  jest.spyOn(storage, 'setItem').mockImplementationOnce(async (key, value) => {
    await new Promise(setImmediate);
    await setItem(key, value);
  });

  await Promise.all([
    orderedStorage.setItem('key', 'first'),
    orderedStorage.setItem('key', 'second'),
  ]);

  expect(await storage.getItem('key')).toBe('second');
});

test('writes again after a failure', async () => {
  jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('Disk full'));

  await Promise.all([
    orderedStorage.setItem('key', 'first'),
    orderedStorage.setItem('key', 'second'),
  ]);

  expect(await storage.getItem('key')).toBe('second');
});
