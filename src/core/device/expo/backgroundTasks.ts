import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import type { BackgroundTasks } from '../deviceServices';

const TASK_NAME = 'background-sync';
const MINIMUM_INTERVAL_MINUTES = 6 * 60;

export const backgroundTasks: BackgroundTasks = {
  defineTask: (task) =>
    defineTask(TASK_NAME, async () => {
      await task();
      return BackgroundTaskResult.Success;
    }),
  setEnabled: (isEnabled) =>
    isEnabled
      ? registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES })
      : unregisterTaskAsync(TASK_NAME),
};
