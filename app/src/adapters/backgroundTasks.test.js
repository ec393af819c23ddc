import {
  BackgroundTaskResult,
  BackgroundTaskStatus,
  getStatusAsync,
  registerTaskAsync,
} from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { backgroundTasks } from './backgroundTasks.js';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  ...jest.requireActual('expo-background-task'),
  getStatusAsync: jest.fn(),
  registerTaskAsync: jest.fn(),
}));

beforeEach(() => {
  registerTaskAsync.mockClear();
  getStatusAsync.mockResolvedValue(BackgroundTaskStatus.Available);
});

test('registers the task at the shortest allowed interval', async () => {
  await backgroundTasks.registerTask(async () => true);

  expect(registerTaskAsync).toHaveBeenCalledWith('daymoon.sync', { minimumInterval: 15 });
});

test('does not register the task where background work is restricted', async () => {
  getStatusAsync.mockResolvedValue(BackgroundTaskStatus.Restricted);

  await backgroundTasks.registerTask(async () => true);

  expect(registerTaskAsync).not.toHaveBeenCalled();
});

test.each([
  [true, 'Success'],
  [false, 'Failed'],
])('a task that resolves to %s reports %s', async (isSuccessful, expectedResult) => {
  await backgroundTasks.registerTask(async () => isSuccessful);

  const [, executeTask] = defineTask.mock.lastCall;
  expect(await executeTask()).toBe(BackgroundTaskResult[expectedResult]);
});
