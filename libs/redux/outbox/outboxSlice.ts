import { createSelector, createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

export interface OutboxEntry {
  id: string;
  kind: string;
  order: number;
  payload: unknown;
}

interface WithOutbox {
  outbox: { entries: Record<string, OutboxEntry> };
}

const initialState: WithOutbox['outbox'] = { entries: {} };

/** Work that the server has not confirmed yet. */
export const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    workQueued({ entries }, { payload }: PayloadAction<Omit<OutboxEntry, 'order'>>) {
      const last = Object.values(entries).reduce((order, entry) => Math.max(order, entry.order), 0);
      entries[payload.id] = { ...payload, order: last + 1 };
    },
    workSettled({ entries }, { payload }: PayloadAction<OutboxEntry>) {
      // An entry replaced while it was on its way still has to be sent.
      if (original(entries)?.[payload.id] === payload) {
        delete entries[payload.id];
      }
    },
    workWithdrawn({ entries }, { payload: id }: PayloadAction<string>) {
      delete entries[id];
    },
  },
});

const { workWithdrawn } = outboxSlice.actions;
export const { workQueued, workSettled } = outboxSlice.actions;

export const selectUnsentCount = (state: WithOutbox) => Object.keys(state.outbox.entries).length;

/** One kind of work. A lane is sent in order, and never holds up another. */
export function outboxLane<Payload>(kind: string) {
  const selectEntries = createSelector(
    [(state: WithOutbox) => state.outbox.entries],
    entries =>
      Object.values(entries)
        .filter(entry => entry.kind === kind)
        .sort((a, b) => a.order - b.order),
    { memoizeOptions: { resultEqualityCheck: shallowEqual } },
  );
  return {
    /** Work under the same key replaces what was waiting, and moves to the back. */
    queue: (key: string, payload: Payload) => workQueued({ id: `${kind}:${key}`, kind, payload }),
    withdraw: (key: string) => workWithdrawn(`${kind}:${key}`),
    selectEntries,
    selectWaiting: createSelector([selectEntries], entries =>
      entries.map(entry => entry.payload as Payload),
    ),
  };
}

export type Lane<Payload> = ReturnType<typeof outboxLane<Payload>>;
