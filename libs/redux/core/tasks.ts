import pTimeout from 'p-timeout';
import { unreachable } from '../../ports/errors';
import type { Observer, Stop } from '../../ports/listening';
import { reconnected, retryRequested, type AppEvent } from './events';
import type { LiveQuery, Selector, SessionContext, Task, Thunk } from './types';

const WAIT_LIMIT_MS = 15_000;
const FIRST_RETRY_MS = 2_000;
const LONGEST_RETRY_MS = 60_000;

export const retryDelayAfter = (earlierFailures: number) =>
  Math.min(FIRST_RETRY_MS * 2 ** earlierFailures, LONGEST_RETRY_MS);

export function stopAll(...stops: (Stop | void)[]): Stop {
  return () => stops.forEach(stop => stop?.());
}

export const startAll = (tasks: Task[], context: SessionContext) =>
  stopAll(...tasks.map(task => task(context)));

/** Runs tasks while `selectKey` gives anything but null or false, and restarts them when it changes. */
export function during(
  selectKey: Selector<string | number | boolean | null>,
  ...tasks: Task[]
): Task {
  return context => {
    let stopTasks: Stop | undefined;
    const stopObserving = context.observe(selectKey, key => {
      stopTasks?.();
      stopTasks = key === null || key === false ? undefined : startAll(tasks, context);
    });
    return stopAll(stopObserving, () => stopTasks?.());
  };
}

/** A query as a task. If it fails, it starts again at the next reconnect or pull to refresh. */
export const retryOnReconnect =
  (
    query: LiveQuery,
    progress: Observer<void> = { next() {} },
    events: AppEvent[] = [reconnected, retryRequested],
  ) =>
  ({ dispatch, on }: Pick<SessionContext, 'dispatch' | 'on'>) => {
    let hasFailed = false;
    function error(cause: unknown) {
      hasFailed = true;
      progress.error?.(cause);
    }
    const start = () => dispatch(query({ next: progress.next, error }));
    let stop = start();
    const stopRetrying = on(events, () => {
      if (hasFailed) {
        hasFailed = false;
        stop();
        stop = start();
      }
    });
    return stopAll(stopRetrying, () => stop());
  };

/** After a call, waits until a listener has brought the change that it made. */
export const waitUntil =
  (isTrue: Selector<boolean>, milliseconds = WAIT_LIMIT_MS): Thunk<Promise<void>> =>
  (_dispatch, _getState, { observe }) => {
    let stop: Stop;
    const happened = new Promise<void>(resolve => {
      stop = observe(isTrue, now => now && resolve());
    });
    return pTimeout(happened, { milliseconds, message: unreachable('timeout') }).finally(() =>
      stop(),
    );
  };
