import { createSelector } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { readTime, selectClockTrusted } from '../clock';
import { selectCutOff } from '../statusSlice';
import { versionOf, type Format } from '../storage/format';
import type { RootState, Task, Thunk } from '../types';
import {
  entriesSlow,
  entryQueued,
  entryWithdrawn,
  type OutboxEntry,
  type WithOutbox,
} from './outboxSlice';

const SLOW_AFTER_MS = 4_000;
const SAME_ITEMS = { memoizeOptions: { resultEqualityCheck: shallowEqual } };

/** One kind of work. A lane is sent in order, and never holds up another. */
export function outboxLane<Payload>(kind: string, format: Format<Payload>) {
  const selectEntries = createSelector(
    [(state: WithOutbox) => state.outbox.entries],
    entries =>
      Object.values(entries)
        .filter((entry): entry is OutboxEntry<Payload> => entry.kind === kind)
        .sort((a, b) => a.order - b.order),
    SAME_ITEMS,
  );
  const selectUnsent = createSelector(
    [selectEntries, (state: WithOutbox) => state.outbox.progress],
    (entries, progress) => entries.filter(({ id }) => progress[id] !== 'sent'),
    SAME_ITEMS,
  );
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
    withdraw: (key: string) => entryWithdrawn(`${kind}:${key}`),
    selectEntries,
    /** What the server does not have yet. */
    selectUnsent,
    /** What a screen lays over the server's data. */
    selectWaiting: createSelector([selectEntries], entries => entries.map(entry => entry.payload)),
    selectProgress: (state: WithOutbox, key: string) => state.outbox.progress[`${kind}:${key}`],
    /** Whether matching work has been unsent for long enough that the screen should say so. */
    selectIsPending: (state: RootState, matches: (payload: Payload) => boolean = () => true) =>
      selectUnsent(state).some(
        ({ id, payload }) =>
          (selectCutOff(state) || id in state.outbox.progress) && matches(payload),
      ),
  };
}

export type Lane<Payload> = ReturnType<typeof outboxLane<Payload>>;

export const markSlowEntries: Task = ({ observe, dispatch }) => {
  const timers = new Set<ReturnType<typeof setTimeout>>();
  const seen = new WeakSet<OutboxEntry>();
  const stop = observe(
    state => state.outbox.entries,
    entries => {
      const fresh = Object.values(entries).filter(entry => !seen.has(entry));
      fresh.forEach(entry => seen.add(entry));
      if (fresh.length > 0) {
        const timer = setTimeout(() => {
          timers.delete(timer);
          dispatch(entriesSlow(fresh));
        }, SLOW_AFTER_MS);
        timers.add(timer);
      }
    },
  );
  return () => {
    stop();
    timers.forEach(clearTimeout);
  };
};
