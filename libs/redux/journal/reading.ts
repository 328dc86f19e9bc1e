// The journal's one pager. The list, search and export all read through it, into one copy.
import { weakMapMemoize, type UnknownAction } from '@reduxjs/toolkit';
import pLimit from 'p-limit';
import { listReflections, MAX_LISTED, type ChangeReceipt } from '../../domain/journal/endpoints';
import {
  NOTHING_LOADED,
  PAGE_SIZE,
  withPage,
  withReflection,
  type LoadedReflections,
} from '../../domain/journal/paging';
import { reflections, type Reflection } from '../../domain/journal/reflection';
import { changedSince, EMPTY_SUMMARY, journals } from '../../domain/journal/summary';
import type { LocalDate } from '../../domain/localDate';
import type { Backend, Query } from '../../ports/backend';
import { isRefusal } from '../../ports/errors';
import type { RootState, Thunk, ThunkTools } from '../core/types';
import {
  anniversariesReceived,
  dayReceived,
  journalUpdated,
  pagesReceived,
  summaryReceived,
  type Changed,
} from './journalSlices';
import {
  selectHasDay,
  selectJournalKnown,
  selectLacksAnniversary,
  selectLoaded,
  selectOldAnniversaries,
} from './selectors';

// Small enough that a page of long reflections arrives within a request's time limit.
const LARGEST_PAGE = 250;
const CHARACTERS_PER_CALL = 500_000;

const queueOf = weakMapMemoize((_backend: Backend) => pLimit(1));

/**
 * Repeats `read` until it finds nothing left to do. Reads take turns, so two callers never fetch
 * the same thing. One that a save overtook is made again, since it could undo that save.
 */
const readUntilDone =
  (
    read: (state: RootState, tools: ThunkTools) => Promise<UnknownAction | null>,
  ): Thunk<Promise<void>> =>
  async (dispatch, getState, tools) => {
    async function readOnce() {
      const state = getState();
      const action = await read(state, tools);
      if (action && getState().journal.summary === state.journal.summary) {
        dispatch(action);
      }
      return action === null;
    }
    for (let done = false; !done;) {
      done = await queueOf(tools.backend)(readOnce);
    }
  };

const list = ({ backend, account }: ThunkTools, range: Query<Reflection>) =>
  backend.list(reflections, {
    where: [['userId', '==', account.uid]],
    orderBy: [
      ['localDate', 'desc'],
      ['createdAt', 'desc'],
      ['id', 'desc'],
    ],
    ...range,
  });

async function readPage(tools: ThunkTools, loaded: LoadedReflections, size: number, total: number) {
  const last = loaded.reflections.at(-1);
  // Asking for one more than is left costs nothing, and shows that this page is the last.
  const limit = size + Number(loaded.reflections.length + size === total);
  const startAfter = last && [last.localDate, last.createdAt, last.id];
  return withPage(loaded, await list(tools, { startAfter, limit }), limit);
}

/**
 * Firestore's SDK spends far longer on each document than parsing it takes, so a long journal
 * comes as plain JSON from a function. The last page read suggests how many will fit in a call.
 */
async function readInBulk({ backend }: ThunkTools, loaded: LoadedReflections, last: Reflection) {
  const sample = loaded.reflections.slice(-PAGE_SIZE);
  const length = sample.reduce((sum, { text }) => sum + text.length, 0) / sample.length;
  const limit = Math.min(MAX_LISTED, Math.ceil(CHARACTERS_PER_CALL / length));
  const after = { localDate: last.localDate, createdAt: last.createdAt, id: last.id };
  return withPage(loaded, await backend.call(listReflections, { after, limit }), limit);
}

async function readEach({ backend }: ThunkTools, ids: string[]): Promise<Changed> {
  // The rules deny a reflection that is gone.
  const read = (id: string) =>
    backend.get(reflections, id).catch(error => (isRefusal(error) ? null : Promise.reject(error)));
  return Object.fromEntries(await Promise.all(ids.map(async id => [id, await read(id)])));
}

const withChanged = (loaded: LoadedReflections, changed: Changed) =>
  Object.entries(changed).reduce((built, [id, saved]) => withReflection(built, id, saved), loaded);

/** Reads what other devices have changed, or the first page when too much has. */
export const catchUp = () =>
  readUntilDone(async (state, tools) => {
    const summary = state.journalBrowsing.latest;
    if (!summary || summary.version === state.journal.recentVersion) {
      return null;
    }
    const ids = changedSince(summary, state.journal.recentVersion);
    const changed = ids && (await readEach(tools, ids));
    const loaded = changed
      ? withChanged(selectLoaded(state), changed)
      : await readPage(tools, NOTHING_LOADED, PAGE_SIZE, summary.count);
    // What was read can be a moment ahead of the summary.
    const count = Math.max(summary.count, loaded.reflections.length);
    return journalUpdated({
      summary: { ...summary, count },
      version: summary.version,
      loaded,
      changed,
    });
  });

/** Catches up without waiting for the summary's listener. */
export const refreshJournal =
  (): Thunk<Promise<void>> =>
  async (dispatch, _getState, { backend, account }) => {
    dispatch(summaryReceived((await backend.get(journals, account.uid)) ?? EMPTY_SUMMARY));
    await dispatch(catchUp());
  };

/** Pages on until the newest `count` reflections are loaded. */
export const readUpTo = (count: number, signal?: AbortSignal) =>
  readUntilDone(async (state, tools) => {
    const loaded = selectLoaded(state);
    const size = Math.min(LARGEST_PAGE, count - loaded.reflections.length);
    if (loaded.complete || size <= 0 || signal?.aborted || !selectJournalKnown(state)) {
      return null;
    }
    const total = state.journal.summary?.count ?? 0;
    const readDirectly = () => readPage(tools, loaded, size, total);
    const last = loaded.reflections.at(-1);
    const isLong = Math.min(count, total) - loaded.reflections.length > LARGEST_PAGE;
    return pagesReceived(
      await (last && isLong ? readInBulk(tools, loaded, last).catch(readDirectly) : readDirectly()),
    );
  });

const listDay = (tools: ThunkTools, date: LocalDate) =>
  list(tools, { startAt: [date], endAt: [date] });

export const readDay = (date: LocalDate) =>
  readUntilDone(async (state, tools) =>
    selectHasDay(state, date)
      ? null
      : dayReceived({ date, reflections: await listDay(tools, date) }),
  );

export const readAnniversaries = () =>
  readUntilDone(async (state, tools) => {
    if (!selectLacksAnniversary(state)) {
      return null;
    }
    const days = selectOldAnniversaries(state).map(async date => [
      date,
      await listDay(tools, date),
    ]);
    return anniversariesReceived(Object.fromEntries(await Promise.all(days)));
  });

/** Takes in the server's answer to this phone's own change, which saves reading it back. */
export const confirmChange =
  (id: string, { reflection, summary, previousVersion }: ChangeReceipt): Thunk =>
  (dispatch, getState) => {
    const { recentVersion } = getState().journal;
    if (summary.version >= (recentVersion ?? 0)) {
      const changed = { [id]: reflection };
      const loaded = withChanged(selectLoaded(getState()), changed);
      const version = recentVersion === previousVersion ? summary.version : recentVersion;
      dispatch(journalUpdated({ summary, version, loaded, changed }));
    }
  };
