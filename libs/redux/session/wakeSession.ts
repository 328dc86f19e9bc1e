import pTimeout from 'p-timeout';
import { reportOnce } from '../../common/reportOnce';
import { retryRequested, wakeUpEnded } from '../core/events';
import type { Feature } from '../core/feature';
import { selectUnsentCount } from '../core/outbox/outboxSlice';
import { selectCutOff, selectForeground } from '../core/statusSlice';
import { waitUntil } from '../core/tasks';
import type { SessionContext } from '../core/types';
import { refreshClock } from './phoneTasks';

/** Well inside what either system allows a background task. */
const LIMIT_MS = 25_000;
/** A session that fell asleep offline takes a moment to find that it no longer is. */
const RECONNECT_MS = 3_000;

/** What a session does when the system wakes the app: it sends its outbox, and each feature has its turn. */
export async function wakeSession(
  features: Feature[],
  context: SessionContext,
  isClosed: () => boolean,
) {
  const { dispatch, getState, services } = context;
  let ended = false;
  // An open app does all of this by itself.
  const isOver = () => ended || isClosed() || selectForeground(getState());

  async function work() {
    await Promise.allSettled([dispatch(waitUntil(state => !selectCutOff(state), RECONNECT_MS))]);
    if (!isOver()) {
      const jobs = [
        dispatch(waitUntil(state => selectUnsentCount(state) === 0 || selectCutOff(state))),
        ...features.map(feature => feature.onWakeUp?.(context, isOver)),
      ];
      await Promise.all(
        jobs.map(job => job?.catch(error => reportOnce(services.crashReports, error))),
      );
    }
  }

  if (isOver()) {
    return;
  }
  dispatch(refreshClock);
  dispatch(retryRequested());
  await pTimeout(work(), { milliseconds: LIMIT_MS, message: false });
  const isStillAsleep = !isOver();
  ended = true;
  if (isStillAsleep) {
    dispatch(wakeUpEnded());
    await context.saveNow();
  }
}
