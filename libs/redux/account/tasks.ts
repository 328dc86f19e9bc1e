import { deletionReached } from '../practice/practiceSlice';
import type { SessionTasks, Task } from '../session/tasks';

const nameInCrashReports: Task = ({ services: { crashReports }, account }) => {
  crashReports.identify(account.uid);
  return () => crashReports.identify(null);
};

const signOutOnceDeleted: Task = ({ services, observe }) =>
  observe(
    state => state.practice.deletion,
    deletion => deletion === 'done' && services.auth.signOut(),
  );

// A request that a kill cut off must not make some later sign-out pass for a deletion.
const forgetLostRequest: Task = ({ backend, dispatch, getState }) => {
  if (getState().practice.deletion !== 'requested') {
    return () => {};
  }
  const stop = backend.practice.watchMember({
    next(member) {
      stop();
      dispatch(deletionReached(member ? 'none' : 'done'));
    },
  });
  return stop;
};

export const accountTasks: SessionTasks = {
  always: [nameInCrashReports, signOutOnceDeleted, forgetLostRequest],
  afterSignOut: ({ services }) => services.files.clear(),
};
