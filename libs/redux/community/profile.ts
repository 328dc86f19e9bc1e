import { feedPosts, visiblePosts } from '../../domain/community/post';
import { isRefusal } from '../../ports/errors';
import { reporting } from '../core/liveQuery';
import { stopAll } from '../core/tasks';
import type { LiveQuery, RootState } from '../core/types';
import { selectMember } from '../member/selectors';
import { catchUpOnEncouragements, recheckEncouragements } from './encourage';
import { selectIsInFeed } from './feedSlice';
import { peopleApi } from './peopleApi';
import { pageOfPosts } from './posts';
import { profilePostsDropped, profilePostsReceived } from './profilePostsSlice';

/** Undefined until it has been read; null for an account that is gone. */
export const selectProfile = (state: RootState, uid: string) =>
  peopleApi.endpoints.profile.select(uid)(state).data;

export const profileOutdated = (uid: string) =>
  peopleApi.util.invalidateTags([{ type: 'Profile', id: uid }]);

export const selectBlocked = (state: RootState, uid: string) =>
  selectMember(state).blockedIds.includes(uid);

/** Undefined until they have been read, and once they may no longer be seen. */
export const selectProfilePosts = (state: RootState, uid: string) =>
  selectBlocked(state, uid) ? undefined : state.profilePosts[uid];

export const watchProfilePosts =
  (uid: string): LiveQuery =>
  progress =>
  (dispatch, getState, { backend, account }) => {
    dispatch(catchUpOnEncouragements());
    const stopWatching = backend.watchList(feedPosts, pageOfPosts(['userId', '==', uid]), {
      ...reporting(progress, records => {
        const posts = visiblePosts(records);
        dispatch(recheckEncouragements(posts));
        dispatch(profilePostsReceived({ uid, posts }));
      }),
      error(error) {
        dispatch(profilePostsDropped(uid));
        return isRefusal(error) ? dispatch(profileOutdated(uid)) : progress.error?.(error);
      },
    });
    return stopAll(stopWatching, () => {
      // Only a follower would still hear that their access had ended.
      if (uid !== account.uid && !selectIsInFeed(getState(), uid)) {
        dispatch(profilePostsDropped(uid));
      }
    });
  };
