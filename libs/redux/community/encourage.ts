import * as v from 'valibot';
import {
  encouragementId,
  encouragements,
  postKeySchema,
  REMEMBERED_ENCOURAGEMENTS,
  type PostKey,
} from '../../domain/community/post';
import { SERVER_TIME } from '../../ports/backend';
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

/** Catching up cannot tell of one that was taken back on another phone. */
export const recheckEncouragement =
  (shareId: string): Thunk<Promise<void>> =>
  async (dispatch, getState, { backend, account }) => {
    const { shareIds } = getState().encouraged;
    const isGone =
      shareIds.includes(shareId) &&
      !(await backend.get(encouragements, encouragementId(shareId, account.uid)).catch(() => true));
    if (isGone && getState().encouraged.shareIds === shareIds) {
      dispatch(encouragementConfirmed({ shareId, given: false }));
    }
  };

const selectCountedAt = (state: RootState, shareId: string) =>
  selectPost(state, shareId)?.countedAt ?? 0;

export const sendEncouragements = sender(lane, {
  async send({ payload: { postId, shareId, given } }, { backend, account, dispatch, getState }) {
    const id = encouragementId(shareId, account.uid);
    const countedBefore = selectCountedAt(getState(), shareId);
    const changed = await backend.transact(async transaction => {
      if (!!(await transaction.get(encouragements, id)) === given) {
        return false;
      }
      if (given) {
        transaction.merge(encouragements, id, {
          postId,
          shareId,
          userId: account.uid,
          createdAt: SERVER_TIME,
        });
      } else {
        transaction.delete(encouragements, id);
      }
      return true;
    });
    dispatch(encouragementConfirmed({ shareId, given }));
    return { changed, countedBefore };
  },
  isReflected: ({ payload: { shareId } }, state, { changed, countedBefore }) =>
    !changed || !selectPost(state, shareId) || selectCountedAt(state, shareId) > countedBefore,
  onRefused: () => ({ text: 'community.post.encourageRefused' }),
});
