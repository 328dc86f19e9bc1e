import type { PostKey } from '../../domain/community/post';
import { notify } from '../noticesSlice';
import { outboxLane } from '../outbox/outboxSlice';
import { sender } from '../outbox/sender';
import type { RootState, Thunk } from '../store';
import { encouragementsReceived } from './encouragedSlice';
import { selectPost } from './posts';
import { encouragementSettled } from './postsSlice';

const lane = outboxLane<PostKey & { given: boolean }>('encourage');

const selectConfirmed = (state: RootState, shareId: string) =>
  state.encouraged.shareIds.includes(shareId);

export const selectEncouraged = (state: RootState, shareId: string) =>
  lane.selectWaiting(state).find(tap => tap.shareId === shareId)?.given ??
  selectConfirmed(state, shareId);

/** The server's count, plus the member's own tap until the server has counted it. */
export function selectEncourageCount(state: RootState, shareId: string) {
  const counted = selectPost(state, shareId)?.encourageCount ?? 0;
  const uncounted = state.posts.uncounted[shareId];
  const unsent = Number(selectEncouraged(state, shareId)) - Number(selectConfirmed(state, shareId));
  return Math.max(0, counted + unsent + (uncounted?.from === counted ? uncounted.change : 0));
}

export const toggleEncouragement =
  ({ postId, shareId }: PostKey): Thunk =>
  (dispatch, getState, { services }) => {
    dispatch(
      lane.queue(shareId, { postId, shareId, given: !selectEncouraged(getState(), shareId) }),
    );
    services.haptics.tick();
  };

/** Learns of encouragements given before this sign-in or on another phone. A failure waits for the next visit. */
export const catchUpOnEncouragements =
  (): Thunk =>
  (dispatch, getState, { backend }) => {
    backend.community.readEncouragements(getState().encouraged.readTo).then(
      given => dispatch(encouragementsReceived(given)),
      () => {},
    );
  };

/** Catching up cannot tell of one that was taken back on another phone. */
export const recheckEncouragement =
  (shareId: string): Thunk<Promise<void>> =>
  async (dispatch, getState, { backend }) => {
    const { shareIds } = getState().encouraged;
    const isGone =
      shareIds.includes(shareId) &&
      !(await backend.community.hasEncouraged(shareId).catch(() => true));
    if (isGone && getState().encouraged.shareIds === shareIds) {
      dispatch(encouragementSettled({ shareId, given: false, countBefore: null }));
    }
  };

export const sendEncouragements = sender(lane, {
  async send({ given, ...key }, { backend, dispatch, getState }) {
    const count = selectPost(getState(), key.shareId)?.encourageCount ?? null;
    const changed = await backend.community.setEncouraged(key, given);
    dispatch(
      encouragementSettled({ shareId: key.shareId, given, countBefore: changed ? count : null }),
    );
  },
  onRefused: (_tap, { dispatch }) =>
    dispatch(notify({ text: 'community.post.encourageRefused', tone: 'error' })),
});
