import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK_NAME = 'sheaf-notification-sync';
// The shortest interval that Android allows. Either system can wait much longer.
const MINIMUM_INTERVAL_MINUTES = 15;

export const backgroundTask = {
  /** Must be called while the bundle loads: a background launch mounts no component. */
  defineTask(runTask) {
    defineTask(TASK_NAME, () =>
      runTask().then(
        () => BackgroundTaskResult.Success,
        () => BackgroundTaskResult.Failed,
      ),
    );
  },
  registerTask: () => registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES }),
  unregisterTask: () => unregisterTaskAsync(TASK_NAME),
};
