import { feedPosts, visiblePosts } from '../../domain/community/post';
import { isRefusal } from '../../ports/errors';
import type { Stop } from '../../ports/listening';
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

const watchPosts =
  (uid: string): LiveQuery =>
  progress =>
  (dispatch, _getState, { backend }) =>
    backend.watchList(feedPosts, pageOfPosts(['userId', '==', uid]), {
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

const selectGroupsKey = (state: RootState) => selectMember(state).groupIds.join();

export const watchProfilePosts =
  (uid: string): LiveQuery =>
  progress =>
  (dispatch, getState, { account, observe }) => {
    dispatch(catchUpOnEncouragements());
    let stopWatching: Stop | undefined;
    // Losing a group changes no post, so only a new listener has the rules asked again.
    const stopObserving = observe(selectGroupsKey, () => {
      stopWatching?.();
      stopWatching = dispatch(watchPosts(uid)(progress));
    });
    return stopAll(stopObserving, () => {
      stopWatching?.();
      // Only a follower would still hear that their access had ended.
      if (uid !== account.uid && !selectIsInFeed(getState(), uid)) {
        dispatch(profilePostsDropped(uid));
      }
    });
  };
