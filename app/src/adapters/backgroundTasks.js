import {
  BackgroundTaskResult,
  BackgroundTaskStatus,
  getStatusAsync,
  registerTaskAsync,
} from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK_NAME = 'daymoon.sync';
const MINIMUM_INTERVAL_MINUTES = 15;

export const backgroundTasks = {
  /**
   * Must be called at module scope, because the OS runs the task without mounting any screen.
   * `runTask` resolves to `true` on success.
   */
  async registerTask(runTask) {
    defineTask(TASK_NAME, async () =>
      (await runTask()) ? BackgroundTaskResult.Success : BackgroundTaskResult.Failed,
    );
    if ((await getStatusAsync()) === BackgroundTaskStatus.Available) {
      await registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES });
    }
  },
};
