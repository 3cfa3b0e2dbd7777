import BackgroundFetch from 'react-native-background-fetch';
import type {BackgroundSync} from '../ports/device';

const schedule = {
  minimumFetchInterval: 15,
  // Reminders need topping up with no network too.
  requiredNetworkType: BackgroundFetch.NETWORK_TYPE_NONE,
  stopOnTerminate: false,
  startOnBoot: true,
  enableHeadless: true,
};

const finish = async (taskId: string): Promise<void> =>
  BackgroundFetch.finish(taskId);

export const backgroundSync: BackgroundSync = {
  register: task => {
    // The system gives fewer turns to an app that leaves one unfinished.
    const run = (taskId: string): Promise<void> =>
      task()
        .catch(console.warn)
        .then(() => finish(taskId));

    BackgroundFetch.registerHeadlessTask(({taskId, timeout}) =>
      timeout ? finish(taskId) : run(taskId),
    );
    // iOS rejects when the user has turned Background App Refresh off.
    BackgroundFetch.configure(schedule, run, finish).catch(() => undefined);
  },
};
