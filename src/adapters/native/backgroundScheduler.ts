import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

import type { BackgroundScheduler } from '../BackgroundScheduler';

const TASK_NAME = 'fetch-notifications';
// The shortest interval that Android accepts.
const INTERVAL_MINUTES = 15;

export const backgroundScheduler: BackgroundScheduler = {
  defineTask: (task) =>
    TaskManager.defineTask(TASK_NAME, () =>
      task().then(
        () => BackgroundTask.BackgroundTaskResult.Success,
        () => BackgroundTask.BackgroundTaskResult.Failed,
      ),
    ),
  startTask: () => BackgroundTask.registerTaskAsync(TASK_NAME, { minimumInterval: INTERVAL_MINUTES }),
  stopTask: () => BackgroundTask.unregisterTaskAsync(TASK_NAME),
};
