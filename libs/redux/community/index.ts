import { users, type Member } from '../../domain/member';
import { readTime } from '../core/clock';
import type { Feature, StateOf } from '../core/feature';
import { selectLanguage } from '../core/statusSlice';
import { retryOnReconnect } from '../core/tasks';
import type { LiveQuery, Task } from '../core/types';
import { amendMember } from '../member/updateMember';
import { activitySeenSlice, activitySlice, watchActivity } from './activitySlice';
import { sendEncouragements } from './encourage';
import { encouragedSlice } from './encouragedSlice';
import { feedSlice, feedRestored } from './feedSlice';
import { sendFollows, watchFollowing } from './follows';
import { followsSlice } from './followsSlice';
import { profilePostsSlice } from './profilePostsSlice';
import { pushSlice, tokenReceived } from './pushSlice';

const slices = [
  feedSlice,
  encouragedSlice,
  activitySlice,
  activitySeenSlice,
  profilePostsSlice,
  followsSlice,
  pushSlice,
];

declare module '../core/types' {
  interface RootState extends StateOf<typeof slices> {}
}

// Only at launch: later it would pull the list from under someone who has scrolled far down.
const restoreFeed: Task = ({ dispatch }) => {
  dispatch(feedRestored(dispatch(readTime())));
};

const attachPushToken: LiveQuery =
  progress =>
  (dispatch, getState, { services: { push }, backend, account }) => {
    const stop = push.onToken(pushToken => {
      dispatch(tokenReceived(pushToken));
      const pushLanguage = selectLanguage(getState());
      const changesTo = (saved: Member) =>
        (saved.pushToken !== pushToken || saved.pushLanguage !== pushLanguage) && {
          pushToken,
          pushLanguage,
        };
      // The listener on the record answers this `get`, where a transaction would cost a read at each open.
      backend
        .get(users, account.uid)
        .then(saved => (saved && changesTo(saved) ? dispatch(amendMember(changesTo)) : undefined))
        .catch(progress.error);
    });
    push.register().catch(progress.error);
    return stop;
  };

export const communityFeature: Feature = {
  slices,
  senders: [sendFollows, sendEncouragements],
  tasks: [restoreFeed],
  foregroundTasks: [
    retryOnReconnect(watchActivity),
    retryOnReconnect(watchFollowing),
    retryOnReconnect(attachPushToken),
  ],
  async beforeSignOut({ dispatch, getState }) {
    const { token } = getState().push;
    if (token) {
      await dispatch(
        amendMember(saved => saved.pushToken === token && { pushToken: null, pushLanguage: null }),
      );
    }
  },
  // Covers a sign-out that could not reach the server.
  afterSignOut: ({ services }) => services.push.unregister(),
};
