import BackgroundFetch from 'react-native-background-fetch';

import {scheduleBackgroundTask} from './backgroundScheduler';

jest.mock('react-native-background-fetch', () => ({
  configure: jest.fn(),
  registerHeadlessTask: jest.fn(),
  finish: jest.fn(),
}));

async function getHandlers(task) {
  await scheduleBackgroundTask(task);
  const [, onEvent, onTimeout] = BackgroundFetch.configure.mock.lastCall;
  const [onHeadlessEvent] = BackgroundFetch.registerHeadlessTask.mock.lastCall;
  return {onEvent, onTimeout, onHeadlessEvent};
}

beforeEach(() => jest.resetAllMocks());

test('an event runs the task and finishes', async () => {
  const task = jest.fn();
  const {onEvent} = await getHandlers(task);

  await onEvent('fetch');

  expect(task).toHaveBeenCalledTimes(1);
  expect(BackgroundFetch.finish).toHaveBeenCalledWith('fetch');
});

test('an event finishes when the task fails', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const {onEvent} = await getHandlers(() => Promise.reject(new Error('Down')));

  await onEvent('fetch');

  expect(BackgroundFetch.finish).toHaveBeenCalledWith('fetch');
});

test('a timeout finishes the event', async () => {
  const {onTimeout} = await getHandlers(jest.fn());

  onTimeout('fetch');

  expect(BackgroundFetch.finish).toHaveBeenCalledWith('fetch');
});

test.each([
  [false, 1],
  [true, 0],
])(
  'a headless event with timeout %s runs the task %i times',
  async (timeout, expectedRunCount) => {
    const task = jest.fn();
    const {onHeadlessEvent} = await getHandlers(task);

    await onHeadlessEvent({taskId: 'fetch', timeout});

    expect(task).toHaveBeenCalledTimes(expectedRunCount);
    expect(BackgroundFetch.finish).toHaveBeenCalledWith('fetch');
  },
);

test('scheduling resolves when background refresh is denied', async () => {
  jest.spyOn(console, 'info').mockImplementation();
  BackgroundFetch.configure.mockRejectedValue(new Error('1'));

  const result = scheduleBackgroundTask(jest.fn());

  await expect(result).resolves.toBeUndefined();
});
