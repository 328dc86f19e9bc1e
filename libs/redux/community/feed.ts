import { createSelector } from '@reduxjs/toolkit';
import { recalledIn, referencesOf, type FeedCursor } from '../../domain/community/feed';
import { reporting } from '../liveQuery';
import type { LiveQuery, RootState, Thunk } from '../store';
import { catchUpOnEncouragements } from './encourage';
import { latestReceived, olderReceived } from './feedSlice';
import { followLane } from './follows';
import { postsRecalled } from './peopleSlice';
import { selectPost } from './posts';

/** A write's timestamp is taken just before it commits, so two can become visible out of order. */
export const OVERLAP_MS = 5_000;

export const selectFeedKnown = (state: RootState) => state.feed.known !== null;

export const selectFeedCursor = (state: RootState) => state.feed.known?.readTo ?? null;

/** The feed, without anyone whose unfollow is still on its way. */
export const selectFeed = createSelector(
  [(state: RootState) => state.feed.known, followLane.selectWaiting],
  (feed, taps) =>
    (feed ? referencesOf(feed) : []).filter(
      ({ authorId }) => !taps.some(tap => tap.uid === authorId && !tap.following),
    ),
);

/** The part of the feed that can be shown with no network. */
export const selectFeedAtHand = (state: RootState) =>
  selectFeed(state).filter(({ shareId }) => selectPost(state, shareId));

/** Reads only what has changed since the saved feed. */
export const watchFeed: LiveQuery =
  progress =>
  (dispatch, getState, { backend, account }) => {
    dispatch(catchUpOnEncouragements());
    return backend.community.watchFeed(
      (getState().feed.known?.newest ?? 0) - OVERLAP_MS,
      reporting(progress, page => {
        dispatch(latestReceived(page));
        dispatch(postsRecalled(recalledIn(page, account.uid)));
      }),
    );
  };

export const loadOlderPosts =
  (after: FeedCursor): Thunk<Promise<void>> =>
  async (dispatch, _getState, { backend }) => {
    dispatch(olderReceived({ after, page: await backend.community.readFeedAfter(after) }));
  };
