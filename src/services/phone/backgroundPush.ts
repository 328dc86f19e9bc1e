import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import pLimit from 'p-limit';
import type { CommunityDevice } from '../../../libs/ports/community';

const TASK = 'wakeUp';
/** The shortest wait. The system decides how much longer it is. */
const INTERVAL_MINUTES = 4 * 60;

/** Call it while the entry file loads, since a wake-up may be why the app was started. */
export function defineWakeUp(work: () => Promise<void>) {
  defineTask(TASK, async () => {
    await work();
    return BackgroundTaskResult.Success;
  });
}

const oneAtATime = pLimit(1);

/** With no push provider, no token ever arrives. The system wakes the app to look for itself. */
export const backgroundPush: CommunityDevice['push'] = {
  register: () => oneAtATime(() => registerTaskAsync(TASK, { minimumInterval: INTERVAL_MINUTES })),
  onToken: () => () => {},
  unregister: () => oneAtATime(() => unregisterTaskAsync(TASK)),
};
