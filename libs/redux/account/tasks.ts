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

export const accountTasks: SessionTasks = {
  always: [nameInCrashReports, signOutOnceDeleted],
  afterSignOut: ({ services }) => services.files.clear(),
};
