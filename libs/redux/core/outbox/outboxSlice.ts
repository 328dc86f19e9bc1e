import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import type { ClockCheck } from '../../../domain/clock';
import { retryRequested } from '../events';

export interface OutboxEntry<Payload = unknown> {
  id: string;
  kind: string;
  order: number;
  payload: Payload;
  payloadVersion: number;
  /** When the member did this, by the server's clock. */
  madeAt: number;
  /** The last check of the clock before `madeAt`, if the clock may have been changed since. */
  uncheckedClock: ClockCheck | null;
}

/**
 * An entry has none of these for its first few seconds.
 * - `slow`: it is still unsent after that.
 * - `stalled`: an attempt got no answer.
 * - `failed`: an attempt met a server error or a bug.
 * - `sent`: the server has it, but the phone's copy of the server's data does not show it yet.
 */
type Progress = 'slow' | 'stalled' | 'failed' | 'sent';

interface OutboxState {
  entries: Record<string, OutboxEntry>;
  /** In memory only, so each launch sends whatever is left. */
  progress: Record<string, Progress>;
}

export interface WithOutbox {
  outbox: OutboxState;
}

const initialState: OutboxState = { entries: {}, progress: {} };

// An entry that was replaced while on its way still has to be sent, so identity is compared.
const isCurrent = (state: OutboxState, entry: OutboxEntry) =>
  original(state)?.entries[entry.id] === entry;

function remove({ entries, progress }: OutboxState, id: string) {
  delete entries[id];
  delete progress[id];
}

/** Work that the phone's copy of the server's data does not reflect yet. */
export const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    entryQueued(state, { payload }: PayloadAction<Omit<OutboxEntry, 'order'>>) {
      const waiting = Object.values(original(state)?.entries ?? {});
      const last = waiting.reduce((order, entry) => Math.max(order, entry.order), 0);
      state.entries[payload.id] = { ...payload, order: last + 1 };
      delete state.progress[payload.id];
    },
    entriesRedated({ entries }, { payload }: PayloadAction<OutboxEntry[]>) {
      payload.forEach(entry => (entries[entry.id] = entry));
    },
    entriesSlow(state, { payload }: PayloadAction<OutboxEntry[]>) {
      for (const entry of payload.filter(one => isCurrent(state, one))) {
        state.progress[entry.id] ??= 'slow';
      }
    },
    entryAttempted(state, { payload }: PayloadAction<{ entry: OutboxEntry; progress: Progress }>) {
      if (isCurrent(state, payload.entry)) {
        state.progress[payload.entry.id] = payload.progress;
      }
    },
    entryFinished(state, { payload }: PayloadAction<OutboxEntry>) {
      if (isCurrent(state, payload)) {
        remove(state, payload.id);
      }
    },
    entryWithdrawn: (state, { payload: id }: PayloadAction<string>) => remove(state, id),
    sentEntriesDropped(state) {
      for (const [id, progress] of Object.entries(state.progress)) {
        if (progress === 'sent') {
          remove(state, id);
        }
      }
    },
  },
  extraReducers: builder =>
    builder.addCase(retryRequested, ({ progress }) => {
      for (const id of Object.keys(progress).filter(key => progress[key] === 'stalled')) {
        progress[id] = 'slow';
      }
    }),
});

export const {
  entryQueued,
  entriesRedated,
  entriesSlow,
  entryAttempted,
  entryFinished,
  entryWithdrawn,
  sentEntriesDropped,
} = outboxSlice.actions;

export const selectUnsentCount = ({ outbox }: WithOutbox) =>
  Object.keys(outbox.entries).filter(id => outbox.progress[id] !== 'sent').length;

export const selectAnyFailed = ({ outbox }: WithOutbox) =>
  Object.values(outbox.progress).includes('failed');
