import { setFollowing, type FollowStatus } from '../../domain/community/people';
import { notify } from '../noticesSlice';
import { outboxLane } from '../outbox/outboxSlice';
import { sender } from '../outbox/sender';
import type { RootState, Thunk } from '../store';
import { followReceived } from './peopleSlice';

export const followLane = outboxLane<{ uid: string; following: boolean }>('follow');

/** The server's record with the member's last tap laid over it. */
export function selectFollowStatus(state: RootState, uid: string): FollowStatus {
  const { follows, profiles } = state.people;
  const tap = followLane.selectWaiting(state).find(waiting => waiting.uid === uid);
  if (!tap) {
    return follows[uid] ?? 'none';
  }
  if (!tap.following) {
    return 'none';
  }
  return follows[uid] === 'accepted' || profiles[uid]?.isPrivate === false ? 'accepted' : 'pending';
}

export const toggleFollow =
  (uid: string): Thunk =>
  (dispatch, getState) => {
    dispatch(
      followLane.queue(uid, { uid, following: selectFollowStatus(getState(), uid) === 'none' }),
    );
  };

export const sendFollows = sender(followLane, {
  async send(tap, { backend, dispatch }) {
    dispatch(followReceived({ uid: tap.uid, status: await backend.call(setFollowing, tap) }));
  },
  onRefused: (_tap, { dispatch }) =>
    dispatch(notify({ text: 'community.follow.refused', tone: 'error' })),
});
