import { reportOnce } from '../../../common/reportOnce';
import { isUnreachable } from '../../../ports/errors';
import { appResumed, reconnected, retryRequested } from '../events';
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
  const answers = new WeakMap<Entry, { answer: Answer }>();
  const delays = new Map<Entry, Delay>();
  let failures = new WeakMap<Entry, number>();
  let sending = false;
  let stopped = false;

  function selectNext(state: RootState) {
    const ready = lane.selectUnsent(state).filter(entry => !isHeldBack?.(entry.payload, state));
    const due = ready.filter(entry => !delays.has(entry));
    const isBlocked = ready.some(entry => delays.get(entry)?.blocksLane);
    return selectCutOff(state) || stopped
      ? undefined
      : (due.find(entry => isUrgent?.(entry.payload)) ?? (isBlocked ? undefined : due[0]));
  }

  const selectReflected = (state: RootState) =>
    lane.selectEntries(state).find(entry => {
      const sent = answers.get(entry);
      return sent && isReflected?.(entry, state, sent.answer);
    });

  async function deliver(entry: Entry) {
    let answer;
    try {
      answer = await send(entry, context);
    } catch (error) {
      return stopped || rollBack(entry, error, delivery, context);
    }
    answers.set(entry, { answer });
    return isReflected
      ? dispatch(entryAttempted({ entry, progress: 'sent' }))
      : finish(entry, context);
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
    observe(selectReflected, entry => entry && finish(entry, context)),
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
