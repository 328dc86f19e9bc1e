import { getProfile } from '../../domain/community/people';
import { selectMember } from '../practice/member';
import type { LiveQuery, RootState, Thunk } from '../store';
import { catchUpOnEncouragements } from './encourage';
import { followReceived, profileReceived } from './peopleSlice';
import { selectPost } from './posts';

/** Undefined until it has been read; null for an account that is gone. */
export const selectProfile = (state: RootState, uid: string) => state.people.profiles[uid];

export const selectBlocked = (state: RootState, uid: string) =>
  selectMember(state).blockedIds.includes(uid);

export function selectProfilePosts(state: RootState, uid: string) {
  const posts = selectBlocked(state, uid) ? [] : (selectProfile(state, uid)?.posts ?? []);
  return posts.filter(({ shareId }) => selectPost(state, shareId));
}

export const loadProfile =
  (uid: string): Thunk<Promise<void>> =>
  async (dispatch, _getState, { backend }) => {
    dispatch(profileReceived({ uid, profile: await backend.call(getProfile, { uid }) }));
  };

/** Reads a profile, and again whenever the member's follow of them changes. */
export const watchProfile =
  (uid: string): LiveQuery =>
  progress =>
  (dispatch, getState, { backend }) => {
    const load = () => dispatch(loadProfile(uid)).then(progress.next, progress.error);
    // In turn, so that an earlier answer never lands on a later one.
    let loading = load();
    dispatch(catchUpOnEncouragements());
    return backend.community.watchFollow(uid, {
      next(status) {
        dispatch(followReceived({ uid, status }));
        const isCurrent = () =>
          selectProfile(getState(), uid)?.followed === (status === 'accepted');
        loading = loading.then(() => (isCurrent() ? undefined : load()));
      },
    });
  };
