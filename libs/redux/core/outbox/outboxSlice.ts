import { createAction, type UnknownAction } from '@reduxjs/toolkit';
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
 * How the last attempt at an entry ended.
 * - `stalled`: it got no answer.
 * - `retried`: the same, and the member has asked for another.
 * - `failed`: it met a server error or a bug.
 * - `sent`: the server has it, but the phone's copy of the server's data does not show it yet.
 */
type Progress = 'stalled' | 'retried' | 'failed' | 'sent';

/** By kind, oldest first. An empty lane is left out. */
export type Lanes = Record<string, OutboxEntry[]>;

/** Only `entries` is stored, so each launch sends whatever is left. */
interface OutboxState {
  entries: Lanes;
  progress: Record<string, Progress>;
  /** Keeps the `order` of an entry that has gone from being given out again. */
  lastOrder: number;
  /** Entries up to this `order` have waited for more than a few seconds. */
  slowUpTo: number;
}

export interface WithOutbox {
  outbox: OutboxState;
}

const initialState: OutboxState = { entries: {}, progress: {}, lastOrder: 0, slowUpTo: 0 };

type EntryName = Pick<OutboxEntry, 'id' | 'kind'>;

export const entryQueued = createAction<Omit<OutboxEntry, 'order'>>('outbox/entryQueued');
export const entriesRedated = createAction<{ kind: string; entries: OutboxEntry[] }>(
  'outbox/entriesRedated',
);
export const entriesSlow = createAction<number>('outbox/entriesSlow');
export const entryAttempted = createAction<{ entry: OutboxEntry; progress: Progress }>(
  'outbox/entryAttempted',
);
export const entryFinished = createAction<OutboxEntry>('outbox/entryFinished');
export const entryWithdrawn = createAction<EntryName>('outbox/entryWithdrawn');
export const sentEntriesDropped = createAction('outbox/sentEntriesDropped');

const NONE: OutboxEntry[] = [];

export const laneOf = ({ entries }: OutboxState, kind: string) => entries[kind] ?? NONE;

// An entry that was replaced while on its way still has to be sent, so identity is compared.
const isCurrent = (state: OutboxState, entry: OutboxEntry) =>
  laneOf(state, entry.kind).includes(entry);

function withLane(state: OutboxState, kind: string, lane: OutboxEntry[]): OutboxState {
  const entries = { ...state.entries, [kind]: lane };
  if (lane.length === 0) {
    delete entries[kind];
  }
  return { ...state, entries };
}

function without(state: OutboxState, { id, kind }: EntryName) {
  const index = laneOf(state, kind).findIndex(entry => entry.id === id);
  if (index < 0) {
    return state;
  }
  const lane = laneOf(state, kind).slice();
  lane.splice(index, 1);
  const progress = { ...state.progress };
  delete progress[id];
  return withLane(
    { ...state, progress, lastOrder: selectLastOrder({ outbox: state }) },
    kind,
    lane,
  );
}

export const selectLastOrder = ({ outbox }: WithOutbox) =>
  Math.max(outbox.lastOrder, ...Object.values(outbox.entries).map(lane => lane.at(-1)?.order ?? 0));

// Not `createSlice`: immer would visit every waiting entry at each change of one.
function reducer(state = initialState, action: UnknownAction): OutboxState {
  if (entryQueued.match(action)) {
    const entry = { order: selectLastOrder({ outbox: state }) + 1, ...action.payload };
    const rest = without(state, entry);
    return withLane(rest, entry.kind, laneOf(rest, entry.kind).concat([entry]));
  }
  if (entriesRedated.match(action)) {
    const { kind, entries } = action.payload;
    const redated = new Map(entries.map(entry => [entry.id, entry]));
    return withLane(
      state,
      kind,
      laneOf(state, kind).map(entry => redated.get(entry.id) ?? entry),
    );
  }
  if (entriesSlow.match(action) && Object.keys(state.entries).length > 0) {
    return { ...state, slowUpTo: action.payload };
  }
  if (entryAttempted.match(action) && isCurrent(state, action.payload.entry)) {
    const { entry, progress } = action.payload;
    return { ...state, progress: { ...state.progress, [entry.id]: progress } };
  }
  if (
    entryWithdrawn.match(action) ||
    (entryFinished.match(action) && isCurrent(state, action.payload))
  ) {
    return without(state, action.payload);
  }
  if (sentEntriesDropped.match(action)) {
    return Object.values(state.entries)
      .flat()
      .filter(({ id }) => state.progress[id] === 'sent')
      .reduce(without, state);
  }
  if (retryRequested.match(action)) {
    const retried = Object.entries(state.progress).map(([id, last]) => [
      id,
      last === 'stalled' ? 'retried' : last,
    ]);
    return { ...state, progress: Object.fromEntries(retried) };
  }
  return state;
}

/** Work that the phone's copy of the server's data does not reflect yet. */
export const outboxSlice = { name: 'outbox', reducer };

export const selectUnsentCount = ({ outbox }: WithOutbox) =>
  Object.values(outbox.entries).reduce((count, lane) => count + lane.length, 0) -
  Object.values(outbox.progress).filter(progress => progress === 'sent').length;

export const selectAnyFailed = ({ outbox }: WithOutbox) =>
  Object.values(outbox.progress).includes('failed');
