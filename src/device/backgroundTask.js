import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK_NAME = 'refresh';
// A lower bound: the system chooses the time, and runs the task only with a network.
const MINIMUM_INTERVAL_MINUTES = 60;

export const backgroundTask = {
  /** Call at module scope: the system can start the bundle for the task alone. runTask resolves with success. */
  define(runTask) {
    defineTask(TASK_NAME, async () => ((await runTask()) ? BackgroundTaskResult.Success : BackgroundTaskResult.Failed));
  },
  register: () => registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES }),
  unregister: () => unregisterTaskAsync(TASK_NAME),
};
