import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK_NAME = 'faseela.deliverNotifications';

/** Android's minimum. iOS chooses its own, much longer, interval. */
const MIN_INTERVAL_MINUTES = 15;

/** Call it at module scope: the system runs the task without mounting the app. */
export function defineBackgroundTask(runTask: () => Promise<void>): void {
  defineTask(TASK_NAME, () =>
    runTask().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  );
}

export function registerBackgroundTask(): Promise<void> {
  return registerTaskAsync(TASK_NAME, { minimumInterval: MIN_INTERVAL_MINUTES });
}

export function unregisterBackgroundTask(): Promise<void> {
  return unregisterTaskAsync(TASK_NAME);
}
