import { followId, follows } from '../../domain/community/people';
import type { Stop } from '../../ports/listening';
import type { RootState, Thunk } from '../core/types';
import { selectMember } from '../member/selectors';
import { followReceived } from './followsSlice';
import { peopleApi } from './peopleApi';
import { selectPost } from './posts';

/** Undefined until it has been read; null for an account that is gone. */
export const selectProfile = (state: RootState, uid: string) =>
  peopleApi.endpoints.profile.select(uid)(state).data;

export const selectBlocked = (state: RootState, uid: string) =>
  selectMember(state).blockedIds.includes(uid);

export function selectProfilePosts(state: RootState, uid: string) {
  const posts = selectBlocked(state, uid) ? [] : (selectProfile(state, uid)?.posts ?? []);
  return posts.filter(({ shareId }) => selectPost(state, shareId));
}

/** Keeps the member's follow of someone live, and has their profile read again when it changes. */
export const watchFollow =
  (uid: string): Thunk<Stop> =>
  (dispatch, getState, { backend, account }) =>
    backend.watch(follows, followId(account.uid, uid), {
      async next(follow) {
        dispatch(followReceived({ uid, status: follow?.status ?? 'none' }));
        await dispatch(peopleApi.util.getRunningQueryThunk('profile', uid));
        if (selectProfile(getState(), uid)?.followed !== (follow?.status === 'accepted')) {
          dispatch(peopleApi.util.invalidateTags([{ type: 'Profile', id: uid }]));
        }
      },
    });
