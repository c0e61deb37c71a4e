import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

import { backgroundScheduler } from '../backgroundScheduler';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 'success', Failed: 'failed' },
  registerTaskAsync: jest.fn(),
}));

test('registers the defined task with an interval of 15 minutes', async () => {
  backgroundScheduler.defineTask(jest.fn());
  await backgroundScheduler.startTask();
  const [taskName] = jest.mocked(TaskManager.defineTask).mock.lastCall!;
  expect(BackgroundTask.registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 15 });
});

test.each([
  ['success', () => Promise.resolve()],
  ['failed', () => Promise.reject(new Error('no connection'))],
])('reports the result %s to the system', async (expectedResult, task) => {
  backgroundScheduler.defineTask(task);
  const [, executeTask] = jest.mocked(TaskManager.defineTask).mock.lastCall!;
  expect(await executeTask({} as never)).toBe(expectedResult);
});
