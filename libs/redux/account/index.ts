import type { Feature } from '../core/feature';
import type { Task } from '../core/types';

const nameInCrashReports: Task = ({ services: { crashReports }, account: { uid } }) => {
  crashReports.identify(uid);
  return () => crashReports.identify(null);
};

const signOutOnceDeleted: Task = ({ services, observe }) =>
  observe(
    state => state.member.deleted,
    deleted => deleted && services.auth.signOut(),
  );

export const accountFeature: Feature = {
  tasks: [nameInCrashReports, signOutOnceDeleted],
  afterSignOut: ({ services }) => services.files.clear(),
};
