import { BackgroundTaskResult, registerTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";

const TASK_NAME = "roundmark-sync";
const MINIMUM_INTERVAL_MINUTES = 15;

export interface BackgroundTaskService {
  /**
   * Has the operating system call `runTask`, which reports success, from time to time. Call it
   * while the entry module loads: a background launch mounts no component.
   */
  registerTask: (runTask: () => Promise<boolean>) => Promise<void>;
}

export const deviceBackgroundTask: BackgroundTaskService = {
  registerTask: (runTask) => {
    defineTask(TASK_NAME, async () =>
      (await runTask()) ? BackgroundTaskResult.Success : BackgroundTaskResult.Failed
    );
    return registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES });
  },
};
