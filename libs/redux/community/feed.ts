import {
  authorsSince,
  completeFeed,
  cursorAfterAll,
  hourOfPage,
  pageOf,
  planPage,
  type FeedCursor,
  type FeedPage,
} from '../../domain/community/feed';
import { feedPosts, visiblePosts, type PostRecord } from '../../domain/community/post';
import type { Query } from '../../ports/backend';
import { isRefusal } from '../../ports/errors';
import type { Stop } from '../../ports/listening';
import { readTime } from '../core/clock';
import { loadOnce } from '../core/liveQuery';
import { createSelector } from '../core/memoize';
import { stopAll } from '../core/tasks';
import type { LiveQuery, RootState, Thunk } from '../core/types';
import { catchUpOnEncouragements, recheckEncouragements } from './encourage';
import { changesReceived, feedOpened, firstPageReceived, olderPageReceived } from './feedSlice';
import { followLane } from './follows';
import { newestPosts, pageOfPosts } from './posts';

export const selectFeedKnown = (state: RootState) => state.feed.posts !== null;

export const selectFeedCursor = (state: RootState) => state.feed.next;

/** The feed, without anyone whose unfollow is still on its way. */
export const selectFeed = createSelector(
  [(state: RootState) => state.feed.posts, followLane.selectWaiting],
  (posts, taps) =>
    (posts ?? []).filter(({ userId }) => !taps.some(tap => tap.uid === userId && !tap.following)),
);

const readPage =
  (after: FeedCursor | null): Thunk<Promise<FeedPage>> =>
  async (dispatch, getState, { backend }) => {
    const plan = planPage(getState().feed.authors ?? {}, after, dispatch(readTime()));
    const found = await Promise.all(
      plan.batches.map(uids =>
        backend.list(feedPosts, {
          ...pageOfPosts(['userId', 'in', uids], ['createdAt', '>=', plan.since]),
          ...(after && { startAfter: [after.createdAt, after.postId] }),
        }),
      ),
    );
    return pageOf(found.map(visiblePosts), plan);
  };

const loadFirstPage: LiveQuery = progress => (dispatch, getState) => {
  const authors = getState().feed.authors ?? {};
  const load = loadOnce(readPage(null), page => () => {
    const syncedTo = hourOfPage(authors, page, dispatch(readTime()));
    dispatch(firstPageReceived({ ...page, syncedTo }));
  });
  return dispatch(load(progress));
};

export const loadOlderPosts = (after: FeedCursor) =>
  loadOnce(readPage(after), page => (dispatch, getState) => {
    // The feed may have started over while the page was on its way.
    if (selectFeedCursor(getState()) === after) {
      dispatch(olderPageReceived(page));
    }
  });

const selectWatched = createSelector(
  [
    (state: RootState) => state.feed.authors,
    (state: RootState) => state.feed.posts?.at(-1)?.createdAt ?? state.feed.syncedTo,
  ],
  (authors, oldest) => authorsSince(authors ?? {}, oldest ?? Infinity),
);

/**
 * Changes are dated only to the hour. If the feed ends inside that hour, asking for its own posts
 * again costs less than asking for the whole hour's.
 */
const selectEndInLastHour = ({ feed: { next, syncedTo } }: RootState) =>
  next && next.createdAt >= (syncedTo ?? Infinity) ? next : null;

/** A withdrawn post has no date, so it is missing from an answer by date. */
function selectWithdrawn(state: RootState, uids: string[], answer: PostRecord[]) {
  const found = new Set(answer.map(({ id }) => id));
  return (state.feed.posts ?? [])
    .filter(({ userId, postId }) => uids.includes(userId) && !found.has(postId))
    .map(({ userId, postId }): PostRecord => ({ id: postId, userId }));
}

/** Hears of new posts, edits, counts and withdrawals: those since `syncedTo`, or else as far as `end`. */
const watchChanges =
  (end: FeedCursor | null): LiveQuery =>
  progress =>
  (dispatch, getState, { backend }) => {
    const { batches, wholeSince } = selectWatched(getState());
    const { syncedTo } = getState().feed;
    const answers = new Map<string[], PostRecord[]>();
    function receiveOnceAllAnswered() {
      if (answers.size === batches.length) {
        const changes = [...answers.values()].flat();
        dispatch(recheckEncouragements(visiblePosts(changes)));
        const withdrawn = end ? selectWithdrawn(getState(), batches.flat(), changes) : [];
        // A new post is a change too, so the answer has all that were made since.
        const reach = end ?? cursorAfterAll(Math.max(syncedTo ?? Infinity, wholeSince));
        dispatch(changesReceived({ changes: [...changes, ...withdrawn], reach }));
        progress.next();
      }
    }
    receiveOnceAllAnswered();
    const queryFor = (uids: string[]): Query<PostRecord> =>
      end
        ? { ...newestPosts(['userId', 'in', uids]), endAt: [end.createdAt, end.postId] }
        : {
            where: [
              ['userId', 'in', uids],
              ['changedAt', '>=', syncedTo],
            ],
          };
    const watchBatch = (uids: string[]) =>
      backend.watchList(feedPosts, queryFor(uids), {
        next(changes) {
          answers.set(uids, changes);
          receiveOnceAllAnswered();
        },
        // A refusal means that a follow has ended, and the new list of authors is on its way.
        error: error => isRefusal(error) || progress.error?.(error),
      });
    return stopAll(...batches.map(watchBatch));
  };

/** Changes whenever the feed has to ask the server something else. */
const selectQueryKey = createSelector(
  [(state: RootState) => state.feed, selectWatched],
  ({ authors, syncedTo }, { batches }) =>
    authors &&
    (syncedTo === null
      ? `page ${Object.keys(authors).sort()}`
      : `changes ${batches.flat().sort()}`),
);

function selectQuery({ feed }: RootState, end: FeedCursor | null): LiveQuery {
  if (!feed.authors) {
    return ({ error }) =>
      loadOnce((_dispatch, _getState, { backend }) => backend.call(completeFeed, {}))({
        next() {},
        error,
      });
  }
  return feed.syncedTo === null ? loadFirstPage : watchChanges(end);
}

export const watchFeed: LiveQuery =
  progress =>
  (dispatch, getState, { observe }) => {
    dispatch(catchUpOnEncouragements());
    dispatch(feedOpened(dispatch(readTime())));
    // Only until the reader pages on, or each page would have every earlier one read again.
    const end = selectEndInLastHour(getState());
    const selectEnd = (state: RootState) => (selectFeedCursor(state) === end ? end : null);
    const selectKey = createSelector([selectQueryKey, selectEnd], (key, to) => `${key} ${!to}`);
    let stopQuery: Stop | undefined;
    const stopObserving = observe(selectKey, () => {
      stopQuery?.();
      stopQuery = dispatch(selectQuery(getState(), selectEnd(getState()))(progress));
    });
    return stopAll(stopObserving, () => stopQuery?.());
  };
