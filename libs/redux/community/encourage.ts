import * as v from 'valibot';
import {
  encouragementId,
  encouragements,
  postKeySchema,
  REMEMBERED_ENCOURAGEMENTS,
  setEncouraged,
  type Post,
  type PostKey,
} from '../../domain/community/post';
import { outboxLane } from '../core/outbox/lane';
import { sender } from '../core/outbox/sender';
import type { RootState, Thunk } from '../core/types';
import { encouragementConfirmed, encouragementsReceived } from './encouragedSlice';
import { selectPost } from './posts';

const lane = outboxLane('encourage', {
  schema: v.object({
    ...postKeySchema.entries,
    given: v.boolean(),
    /** The count to show until the server has counted this tap. */
    count: v.optional(v.number()),
  }),
});

const selectTap = (state: RootState, shareId: string) =>
  lane.selectWaiting(state).find(tap => tap.shareId === shareId);

export const selectEncouraged = (state: RootState, shareId: string) =>
  selectTap(state, shareId)?.given ?? state.encouraged.shareIds.includes(shareId);

export const selectEncouragementPending = (state: RootState, shareId: string) =>
  lane.selectIsPending(state, tap => tap.shareId === shareId);

export function selectEncourageCount(state: RootState, shareId: string) {
  const count = selectTap(state, shareId)?.count ?? selectPost(state, shareId)?.encourageCount;
  return Math.max(count ?? 0, Number(selectEncouraged(state, shareId)));
}

export const toggleEncouragement =
  ({ postId, shareId }: PostKey): Thunk =>
  (dispatch, getState, { services }) => {
    const given = !selectEncouraged(getState(), shareId);
    const count = selectEncourageCount(getState(), shareId) + (given ? 1 : -1);
    dispatch(lane.queue(shareId, { postId, shareId, given, count }));
    services.haptics.tick();
  };

/** Learns of encouragements given before this sign-in or on another phone. A failure waits for the next visit. */
export const catchUpOnEncouragements =
  (): Thunk =>
  (dispatch, getState, { backend, account }) => {
    backend
      .list(encouragements, {
        where: [
          ['userId', '==', account.uid],
          ['createdAt', '>', getState().encouraged.readTo],
        ],
        orderBy: [['createdAt', 'desc']],
        limit: REMEMBERED_ENCOURAGEMENTS,
      })
      .then(
        given => dispatch(encouragementsReceived(given)),
        () => {},
      );
  };

/** Rises when an encouragement is taken back, and not when one is given. */
const takenBack = (post: Post) => post.revision - post.encourageCount;

/** Catching up cannot tell of one that was taken back on another phone. Call it before the posts are stored. */
export const recheckEncouragements =
  (posts: Post[]): Thunk =>
  (dispatch, getState, { backend, account }) =>
    posts.forEach(async post => {
      const { shareId } = post;
      const known = selectPost(getState(), shareId);
      const isInDoubt = () =>
        selectEncouraged(getState(), shareId) && !selectTap(getState(), shareId);
      if (takenBack(post) > (known ? takenBack(known) : 0) && isInDoubt()) {
        const id = encouragementId(shareId, account.uid);
        if (!(await backend.get(encouragements, id).catch(() => true)) && isInDoubt()) {
          dispatch(encouragementConfirmed({ shareId, given: false }));
        }
      }
    });

export const sendEncouragements = sender(lane, {
  async send({ payload: { postId, shareId, given } }, { backend, dispatch }) {
    const revision = await backend.call(setEncouraged, { postId, shareId, given });
    dispatch(encouragementConfirmed({ shareId, given }));
    return revision;
  },
  isReflected: ({ payload }, state, revision) =>
    (selectPost(state, payload.shareId)?.revision ?? Infinity) >= revision,
  onRefused: () => ({ text: 'community.post.encourageRefused' }),
});
