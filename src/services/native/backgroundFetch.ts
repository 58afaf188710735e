import NetInfo from '@react-native-community/netinfo';
import Scheduler from 'react-native-background-fetch';
import {createBackgroundTasks} from '../backgroundTasks';
import type {BackgroundFetch} from '../system';

const FETCH_INTERVAL_MINUTES = 15;

const subscribedTasks = createBackgroundTasks();

/** The system penalizes an app that does not finish a task, so this always does. */
async function runScheduledTask(
  taskId: string,
  task: () => Promise<void>,
): Promise<void> {
  try {
    // The last known connectivity may be hours old.
    await NetInfo.refresh();
    await task();
  } finally {
    Scheduler.finish(taskId);
  }
}

export const nativeBackgroundFetch: BackgroundFetch = {
  subscribe(task) {
    const unsubscribe = subscribedTasks.subscribe(task);
    Scheduler.configure(
      {
        minimumFetchInterval: FETCH_INTERVAL_MINUTES,
        requiredNetworkType: Scheduler.NETWORK_TYPE_ANY,
        enableHeadless: true,
        startOnBoot: true,
        stopOnTerminate: false,
      },
      taskId => runScheduledTask(taskId, subscribedTasks.runAll),
      taskId => Scheduler.finish(taskId),
    ).catch(() => {
      // The user turned background refresh off. Work is sent while the app is open.
    });
    return unsubscribe;
  },
};

/** Registers what Android runs after the app was closed, when nothing is subscribed. */
export function registerHeadlessTask(task: () => Promise<void>): void {
  Scheduler.registerHeadlessTask(async ({taskId, timeout}) => {
    if (timeout) {
      Scheduler.finish(taskId);
      return;
    }
    await runScheduledTask(
      taskId,
      subscribedTasks.isEmpty() ? task : subscribedTasks.runAll,
    );
  });
}
