import BackgroundFetch from 'react-native-background-fetch';

/** Both operating systems refuse a shorter interval. */
const INTERVAL_MINUTES = 15;

/** Runs `task` whenever the operating system grants background time. */
export async function scheduleBackgroundTask(
  task: () => Promise<void>,
): Promise<void> {
  async function runTask(taskId: string) {
    try {
      await task();
    } catch (error) {
      console.warn('The background task failed', error);
    } finally {
      BackgroundFetch.finish(taskId);
    }
  }

  // Android calls this instead of `runTask` after the app is terminated.
  BackgroundFetch.registerHeadlessTask(async ({taskId, timeout}) =>
    timeout ? BackgroundFetch.finish(taskId) : runTask(taskId),
  );
  try {
    await BackgroundFetch.configure(
      {
        minimumFetchInterval: INTERVAL_MINUTES,
        requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
        stopOnTerminate: false,
        startOnBoot: true,
        enableHeadless: true,
      },
      runTask,
      BackgroundFetch.finish,
    );
  } catch (error) {
    // iOS rejects while Background App Refresh is switched off.
    console.info('Background fetch is unavailable', error);
  }
}
