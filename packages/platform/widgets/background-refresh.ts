import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK_NAME = 'refresh-widgets';
const MINIMUM_INTERVAL_MINUTES = 30;

/** Call it at the entry point: the system starts the bundle without the app to run the task. */
export function registerBackgroundRefresh(refreshWidgets: () => Promise<void>): Promise<void> {
  defineTask(TASK_NAME, async () => {
    try {
      await refreshWidgets();
      return BackgroundTaskResult.Success;
    } catch (error) {
      console.warn(`task ${TASK_NAME} failed`, error);
      return BackgroundTaskResult.Failed;
    }
  });
  return registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES });
}
