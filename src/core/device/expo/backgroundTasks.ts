import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { logError } from '../../logError';
import { createTaskHandlers } from '../createTaskHandlers';
import type { BackgroundTasks } from '../deviceServices';

const TASK_NAME = 'background-sync';
const MINIMUM_INTERVAL_MINUTES = 6 * 60;

export function createBackgroundTasks(): BackgroundTasks {
  const { setHandler, runHandler } = createTaskHandlers();

  defineTask(TASK_NAME, async () => {
    try {
      await runHandler();
      return BackgroundTaskResult.Success;
    } catch (error) {
      logError('run the background task')(error);
      return BackgroundTaskResult.Failed;
    }
  });

  return {
    setHandler,
    setEnabled: (isEnabled) =>
      isEnabled
        ? registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES })
        : unregisterTaskAsync(TASK_NAME),
  };
}
