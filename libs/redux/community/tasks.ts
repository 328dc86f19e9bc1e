import { untilNextResume, type SessionTasks, type Task } from '../session/tasks';
import { watchActivity } from './activitySlice';
import { sendEncouragements } from './encourage';
import { feedTrimmed } from './feedSlice';
import { sendFollows } from './follows';
import { tokenReceived } from './pushSlice';

// Only at launch: later it would pull the list from under someone who has scrolled far down.
const trimFeed: Task = ({ dispatch, services }) => {
  dispatch(feedTrimmed(services.clock.now()));
  return () => {};
};

const keepUnreadMark: Task = ({ dispatch }) => dispatch(watchActivity({ next() {} }));

const attachPushToken: Task = ({ services: { push }, backend, dispatch }) => {
  const stop = push.onToken(pushToken => {
    dispatch(tokenReceived(pushToken));
    backend.practice
      .amendMember(saved => saved.pushToken !== pushToken && { pushToken })
      .catch(untilNextResume);
  });
  push.register().catch(untilNextResume);
  return stop;
};

export const communityTasks: SessionTasks = {
  always: [trimFeed, sendFollows, sendEncouragements],
  inForeground: [keepUnreadMark, attachPushToken],
  async beforeSignOut({ backend, getState }) {
    const { token } = getState().push;
    if (token) {
      await backend.practice.amendMember(saved => saved.pushToken === token && { pushToken: null });
    }
  },
  // Covers a sign-out that could not reach the server.
  afterSignOut: ({ services }) => services.push.unregister(),
};
