import { setFollowing, type FollowStatus } from '../../domain/community/people';
import { outboxLane } from '../core/outbox/lane';
import { sender } from '../core/outbox/sender';
import type { RootState, Thunk } from '../core/types';
import { followReceived } from './followsSlice';
import { selectProfile } from './profile';

export const followLane = outboxLane('follow', { schema: setFollowing.input });

/** The server's record with the member's last tap laid over it. */
export function selectFollowStatus(state: RootState, uid: string): FollowStatus {
  const saved = state.follows[uid] ?? 'none';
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
    dispatch(
      followLane.queue(uid, { uid, following: selectFollowStatus(getState(), uid) === 'none' }),
    );
  };

export const sendFollows = sender(followLane, {
  async send({ payload: tap }, { backend, dispatch }) {
    dispatch(followReceived({ uid: tap.uid, status: await backend.call(setFollowing, tap) }));
  },
  onRefused: () => ({ text: 'community.follow.refused' }),
});
