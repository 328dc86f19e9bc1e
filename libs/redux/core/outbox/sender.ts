import { reportOnce } from '../../../common/reportOnce';
import { isUnreachable } from '../../../ports/errors';
import { appResumed, reconnected, retryRequested } from '../events';
import { createSelector } from '../memoize';
import { notify } from '../notices';
import { selectCutOff, selectOnline } from '../statusSlice';
import type { Format } from '../storage/format';
import { retryDelayAfter, stopAll } from '../tasks';
import type { RootState, SessionContext, Task } from '../types';
import { finish, redateLane, rollBack, type Delivery } from './delivery';
import type { Lane } from './lane';
import { entryAttempted, selectAnyFailed, type OutboxEntry } from './outboxSlice';

export interface Sender {
  kind: string;
  format: Format<unknown>;
  createsMember: boolean;
  task: Task;
}

/** An entry that is waiting to be tried again. */
interface Delay {
  timer: ReturnType<typeof setTimeout>;
  blocksLane: boolean;
}

function sendLane<Payload, Answer>(
  lane: Lane<Payload>,
  delivery: Delivery<Payload, Answer>,
  context: SessionContext,
) {
  type Entry = OutboxEntry<Payload>;
  const { dispatch, getState, observe, on, services } = context;
  const { send, isReflected, isUrgent, isHeldBack } = delivery;
  /** For each entry that is sent and not yet reflected. */
  const answers = new Map<Entry, Answer>();
  const delays = new Map<Entry, Delay>();
  let failures = new WeakMap<Entry, number>();
  let sending = false;
  let stopped = false;

  const selectUrgent = createSelector([lane.selectEntries], entries =>
    isUrgent ? entries.filter(entry => isUrgent(entry.payload)) : [],
  );

  // This runs at every action, so it looks no further down the lane than it must.
  function selectNext(state: RootState) {
    if (selectCutOff(state) || stopped) {
      return undefined;
    }
    const entries = lane.selectEntries(state);
    const isReady = ({ id, payload }: Entry) =>
      state.outbox.progress[id] !== 'sent' && !isHeldBack?.(payload, state);
    const isDue = (entry: Entry) => !delays.has(entry) && isReady(entry);
    const isBlocked = [...delays].some(
      ([entry, { blocksLane }]) => blocksLane && entries.includes(entry) && isReady(entry),
    );
    return selectUrgent(state).find(isDue) ?? (isBlocked ? undefined : entries.find(isDue));
  }

  const selectReflected = (state: RootState) =>
    [...answers].find(([entry, answer]) => isReflected?.(entry, state, answer))?.[0];

  async function deliver(entry: Entry) {
    let answer;
    try {
      answer = await send(entry, context);
    } catch (error) {
      return stopped || rollBack(entry, error, delivery, context);
    }
    if (!isReflected) {
      return finish(entry, context);
    }
    answers.set(entry, answer);
    return dispatch(entryAttempted({ entry, progress: 'sent' }));
  }

  function delay(entry: Entry, error: unknown) {
    const earlier = failures.get(entry) ?? 0;
    failures.set(entry, earlier + 1);
    const timer = setTimeout(() => delays.delete(entry) && drain(), retryDelayAfter(earlier));
    // A bad connection keeps the lane in order. An entry that fails while the server answers is passed.
    const blocksLane = isUnreachable(error) && (earlier === 0 || !selectOnline(getState()));
    delays.set(entry, { timer, blocksLane });
  }

  function noteFailure(entry: Entry, error: unknown) {
    const wasFailing = selectAnyFailed(getState());
    dispatch(entryAttempted({ entry, progress: isUnreachable(error) ? 'stalled' : 'failed' }));
    if (!wasFailing && selectAnyFailed(getState())) {
      dispatch(notify({ text: 'common.sendFailed', tone: 'error', whileTrue: selectAnyFailed }));
    }
    reportOnce(services.crashReports, error);
  }

  async function drain() {
    if (sending) {
      return;
    }
    sending = true;
    for (let entry; (entry = selectNext(getState()));) {
      const failuresBefore = failures;
      try {
        await (entry.uncheckedClock ? redateLane(lane, delivery, context) : deliver(entry));
      } catch (error) {
        // A reconnect during a doomed attempt should not have to wait out a delay.
        if (!stopped && failures === failuresBefore) {
          delay(entry, error);
          noteFailure(entry, error);
        }
      }
    }
    sending = false;
  }

  function clearDelays() {
    delays.forEach(({ timer }) => clearTimeout(timer));
    delays.clear();
    failures = new WeakMap();
  }

  return stopAll(
    observe(selectNext, drain),
    observe(selectReflected, entry => entry && answers.delete(entry) && finish(entry, context)),
    on([appResumed, reconnected, retryRequested], () => {
      clearDelays();
      drain();
    }),
    clearDelays,
    () => (stopped = true),
  );
}

/** What empties one lane. A feature lists it under `senders`. */
export function sender<Payload, Answer>(
  lane: Lane<Payload>,
  delivery: Delivery<Payload, Answer>,
): Sender {
  const { kind, format } = lane;
  const task: Task = context => sendLane(lane, delivery, context);
  return { kind, format, task, createsMember: !!delivery.createsMember };
}
