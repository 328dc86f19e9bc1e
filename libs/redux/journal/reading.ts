// The journal's one pager. The list, search and export all read through it, into one copy.
import { weakMapMemoize, type UnknownAction } from '@reduxjs/toolkit';
import pLimit from 'p-limit';
import type { ChangeReceipt } from '../../domain/journal/endpoints';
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
  dayReceived,
  journalUpdated,
  pagesReceived,
  summaryReceived,
  type Changed,
} from './journalSlices';
import { selectHasDay, selectJournalKnown, selectLoaded } from './selectors';

// Small enough that a page of long reflections arrives within a request's time limit.
const LARGEST_PAGE = 250;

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
    return pagesReceived(await readPage(tools, loaded, size, state.journal.summary?.count ?? 0));
  });

export const readDay = (date: LocalDate) =>
  readUntilDone(async (state, tools) =>
    selectHasDay(state, date)
      ? null
      : dayReceived({ date, reflections: await list(tools, { startAt: [date], endAt: [date] }) }),
  );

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
