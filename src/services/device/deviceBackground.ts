import {
  BackgroundTaskResult,
  BackgroundTaskStatus,
  getStatusAsync,
  registerTaskAsync,
  unregisterTaskAsync,
} from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import type { BackgroundService } from '../alerts/alertServices';

/** The system stores the registration under this name, so it never changes. */
const TASK_NAME = 'varsko-warning-check';
/** The shortest interval that the systems allow. */
const MIN_INTERVAL_MINUTES = 15;

export const deviceBackground: BackgroundService = {
  defineTask(runCheck) {
    defineTask(TASK_NAME, async () => {
      const { isSuccess } = await runCheck();
      return isSuccess ? BackgroundTaskResult.Success : BackgroundTaskResult.Failed;
    });
  },
  setEnabled: (isEnabled) =>
    isEnabled
      ? registerTaskAsync(TASK_NAME, { minimumInterval: MIN_INTERVAL_MINUTES })
      : unregisterTaskAsync(TASK_NAME),
  isAllowed: async () => (await getStatusAsync()) === BackgroundTaskStatus.Available,
};
