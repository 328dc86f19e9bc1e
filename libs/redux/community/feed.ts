import { createSelector } from '@reduxjs/toolkit';
import type { RecordOf } from '../../domain/collection';
import {
  FEED_PAGE_SIZE,
  feedItems,
  referencesOf,
  revokedIn,
  type FeedCursor,
} from '../../domain/community/feed';
import type { Query } from '../../ports/backend';
import { reporting } from '../core/liveQuery';
import type { LiveQuery, RootState, Thunk } from '../core/types';
import { catchUpOnEncouragements } from './encourage';
import { latestReceived, olderReceived } from './feedSlice';
import { followLane } from './follows';
import { peopleApi } from './peopleApi';
import { selectPost } from './posts';
import { postsRevoked } from './postsSlice';

/** A write's timestamp is taken just before it commits, so two can become visible out of order. */
export const OVERLAP_MS = 5_000;

type FeedQuery = Query<RecordOf<typeof feedItems>>;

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
export const selectOfflineFeed = (state: RootState) =>
  selectFeed(state).filter(({ shareId }) => selectPost(state, shareId));

const pageOf = (uid: string, ...filters: NonNullable<FeedQuery['where']>): FeedQuery => ({
  where: [['ownerId', '==', uid], ...filters],
  orderBy: [
    ['changedAt', 'desc'],
    ['id', 'desc'],
  ],
  limit: FEED_PAGE_SIZE,
});

/** Reads only what has changed since the saved feed. */
export const watchFeed: LiveQuery =
  progress =>
  (dispatch, getState, { backend, account }) => {
    dispatch(catchUpOnEncouragements());
    return backend.watchList(
      feedItems,
      pageOf(account.uid, ['changedAt', '>', (getState().feed.known?.newest ?? 0) - OVERLAP_MS]),
      reporting(progress, page => {
        dispatch(latestReceived(page));
        const revoked = revokedIn(page, account.uid);
        dispatch(postsRevoked(revoked));
        // Whatever ended the access may have closed the whole profile.
        dispatch(peopleApi.util.invalidateTags(revoked.map(id => ({ type: 'Profile', id }))));
      }),
    );
  };

export const loadOlderPosts =
  (after: FeedCursor): Thunk<Promise<void>> =>
  async (dispatch, _getState, { backend, account }) => {
    const older = { ...pageOf(account.uid), startAfter: [after.changedAt, after.id] };
    dispatch(olderReceived({ after, page: await backend.list(feedItems, older) }));
  };
