import { readTime, selectClockTrusted } from '../clock';
import { createSelector } from '../memoize';
import { selectCutOff } from '../statusSlice';
import { versionOf, type Format } from '../storage/format';
import type { RootState, Task, Thunk } from '../types';
import {
  entriesSlow,
  entryQueued,
  entryWithdrawn,
  laneOf,
  selectLastOrder,
  type OutboxEntry,
  type WithOutbox,
} from './outboxSlice';

const SLOW_AFTER_MS = 4_000;

const isUnsent = ({ outbox }: WithOutbox, { id }: OutboxEntry) => outbox.progress[id] !== 'sent';

const isSlow = ({ outbox }: WithOutbox, { id, order }: OutboxEntry) =>
  order <= outbox.slowUpTo || id in outbox.progress;

/** One kind of work. A lane is sent in order, and never holds up another. */
export function outboxLane<Payload>(kind: string, format: Format<Payload>) {
  const selectEntries = (state: WithOutbox) => laneOf(state.outbox, kind) as OutboxEntry<Payload>[];
  return {
    kind,
    format,
    /** Work under the same key replaces what was waiting, and moves to the back. It is dated after `laterThan`. */
    queue:
      (key: string, payload: Payload, laterThan = 0): Thunk =>
      (dispatch, getState) => {
        const madeAt = Math.max(dispatch(readTime()), laterThan + 1);
        const uncheckedClock = selectClockTrusted(getState()) ? null : getState().clock;
        const payloadVersion = versionOf(format);
        dispatch(
          entryQueued({
            id: `${kind}:${key}`,
            kind,
            payload,
            payloadVersion,
            madeAt,
            uncheckedClock,
          }),
        );
      },
    withdraw: (key: string) => entryWithdrawn({ id: `${kind}:${key}`, kind }),
    selectEntries,
    /** What the server does not have yet. */
    selectUnsent: (state: WithOutbox) =>
      selectEntries(state).filter(entry => isUnsent(state, entry)),
    selectHasUnsent: (state: WithOutbox) =>
      selectEntries(state).some(entry => isUnsent(state, entry)),
    /** What a screen lays over the server's data. */
    selectWaiting: createSelector([selectEntries], entries => entries.map(entry => entry.payload)),
    selectProgress: (state: WithOutbox, key: string) => state.outbox.progress[`${kind}:${key}`],
    /** Whether matching work has been unsent for long enough that the screen should say so. */
    selectIsPending: (state: RootState, matches: (payload: Payload) => boolean = () => true) =>
      selectEntries(state).some(
        entry =>
          (selectCutOff(state) || isSlow(state, entry)) &&
          matches(entry.payload) &&
          isUnsent(state, entry),
      ),
  };
}

export type Lane<Payload> = ReturnType<typeof outboxLane<Payload>>;

export const markSlowEntries: Task = ({ observe, dispatch }) => {
  const timers = new Set<ReturnType<typeof setTimeout>>();
  const stop = observe(selectLastOrder, order => {
    if (order > 0) {
      const timer = setTimeout(() => {
        timers.delete(timer);
        dispatch(entriesSlow(order));
      }, SLOW_AFTER_MS);
      timers.add(timer);
    }
  });
  return () => {
    stop();
    timers.forEach(clearTimeout);
  };
};
