import { completeFeed, feeds, type Authors } from '../../domain/community/feed';
import { setFollowing, type FollowStatus } from '../../domain/community/people';
import { outboxLane } from '../core/outbox/lane';
import { sender } from '../core/outbox/sender';
import type { LiveQuery, RootState, Thunk } from '../core/types';
import { authorsReceived, selectIsInFeed } from './feedSlice';
import { followReceived } from './followsSlice';
import { profileOutdated, selectProfile } from './profile';
import { profilePostsDropped } from './profilePostsSlice';

export const followLane = outboxLane('follow', { schema: setFollowing.input });

/** The server's record with the member's last tap laid over it. */
export function selectFollowStatus(state: RootState, uid: string): FollowStatus {
  const saved = selectIsInFeed(state, uid) ? 'accepted' : (state.follows[uid] ?? 'none');
  const tap = followLane.selectWaiting(state).find(waiting => waiting.uid === uid);
  if (!tap) {
    return saved;
  }
  if (!tap.following) {
    return 'none';
  }
  return saved === 'accepted' || selectProfile(state, uid)?.isPrivate === false
    ? 'accepted'
    : 'pending';
}

export const toggleFollow =
  (uid: string): Thunk =>
  (dispatch, getState) => {
    const status = selectFollowStatus(getState(), uid);
    dispatch(
      followLane.queue(uid, {
        uid,
        following: status === 'none',
        requestOnly: status === 'pending',
      }),
    );
  };

const receiveAuthors =
  (authors: Authors): Thunk =>
  (dispatch, getState) => {
    const known = getState().feed.authors ?? authors;
    const changed = Object.keys({ ...known, ...authors }).filter(
      uid => uid in known !== uid in authors,
    );
    dispatch(authorsReceived(authors));
    for (const uid of changed) {
      dispatch(followReceived({ uid, status: uid in authors ? 'accepted' : 'none' }));
      dispatch(profileOutdated(uid));
      if (uid in known) {
        dispatch(profilePostsDropped(uid));
      }
    }
  };

/** Keeps the member's follows current on every screen, and drops someone's posts as their follow ends. */
export const watchFollowing: LiveQuery =
  ({ error }) =>
  (dispatch, _getState, { backend, account }) =>
    backend.watch(feeds, account.uid, {
      next(feed) {
        if (feed?.complete) {
          dispatch(receiveAuthors(feed.authors));
        } else if (feed) {
          backend.call(completeFeed, {}).catch(error);
        }
      },
      error,
    });

export const sendFollows = sender(followLane, {
  async send({ payload: tap }, { backend, dispatch, getState }) {
    const { authors } = getState().feed;
    const status = await backend.call(setFollowing, tap);
    // News that overtook the reply may be the newer, so then the feed alone says who is followed.
    const isOvertaken = status === 'accepted' && getState().feed.authors !== authors;
    dispatch(followReceived({ uid: tap.uid, status: isOvertaken ? 'none' : status }));
    // The reply can come before the listener's news.
    if (status === 'none' && selectIsInFeed(getState(), tap.uid)) {
      const others = { ...getState().feed.authors };
      delete others[tap.uid];
      dispatch(receiveAuthors(others));
    }
  },
  onRefused: () => ({ text: 'community.follow.refused' }),
});
