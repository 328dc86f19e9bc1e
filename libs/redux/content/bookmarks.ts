import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import { withChanges } from '../../domain/choices';
import { bookmarkChangesSchema, bookmarks, type Bookmarks } from '../../domain/content/bookmarks';
import { prayerSettings } from '../../domain/times/settings';
import { reporting } from '../core/liveQuery';
import { createSelector } from '../core/memoize';
import { settingsLane } from '../core/outbox/settingsLane';
import { cached } from '../core/storage/persist';
import { during, retryOnReconnect } from '../core/tasks';
import type { LiveQuery, RootState, SessionContext } from '../core/types';

const NONE = v.parse(bookmarks.schema, {});

const slice = createSlice({
  name: 'bookmarks',
  initialState: NONE,
  reducers: { received: (_state, { payload }: PayloadAction<Bookmarks | null>) => payload ?? NONE },
});

export const bookmarksSlice = cached(slice, { schema: bookmarks.schema });

export const bookmarksLane = settingsLane({
  kind: 'bookmarks',
  format: { schema: bookmarkChangesSchema },
  collection: bookmarks,
  selectSaved: state => state.bookmarks,
  alsoWrite({ uid, saved, now, transaction }) {
    const changedAt = Math.max(now, (saved?.changedAt ?? 0) + 1);
    // Every phone already listens to the prayer settings, so a stamp there saves a read at each launch.
    transaction.merge(prayerSettings, uid, { userId: uid, chosenAt: { bookmarks: changedAt } });
    return { changedAt };
  },
});

export const changeBookmarks = bookmarksLane.change;

const withUnsent = (saved: Bookmarks, waiting: object[]) =>
  waiting.reduce<Bookmarks>(withChanges, saved);

export const selectBookmarks = createSelector(
  [(state: RootState) => state.bookmarks, bookmarksLane.selectWaiting],
  withUnsent,
);

export const flaggedIn = (flags: Record<string, boolean>) =>
  Object.keys(flags).filter(id => flags[id]);

const selectIsBehind = (state: RootState) =>
  (state.times.settings?.chosenAt.bookmarks ?? 0) > state.bookmarks.changedAt;

const watchBookmarks: LiveQuery =
  progress =>
  (dispatch, _getState, { backend, account }) =>
    backend.watch(
      bookmarks,
      account.uid,
      reporting(progress, saved => dispatch(slice.actions.received(saved))),
    );

export const catchUpOnBookmarks = during(selectIsBehind, retryOnReconnect(watchBookmarks));

export async function exportBookmarks({ backend, account, getState }: SessionContext) {
  const waiting = bookmarksLane.selectWaiting(getState());
  const saved = await backend.get(bookmarks, account.uid);
  const { quotesFrom, favourites, finishedDays } = withUnsent(saved ?? NONE, waiting);
  return {
    bookmarks: {
      quotesFrom,
      favouriteQuotes: flaggedIn(favourites),
      finishedCourseDays: flaggedIn(finishedDays),
    },
  };
}
