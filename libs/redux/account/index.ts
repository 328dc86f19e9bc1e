import type { Feature, StateOf } from '../core/feature';
import type { Task } from '../core/types';
import { followSignIn, learnSignIn } from './signIn';
import { signInSlice } from './signInSlice';

const slices = [signInSlice];

declare module '../core/types' {
  interface RootState extends StateOf<typeof slices> {}
}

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
  slices,
  tasks: [nameInCrashReports, signOutOnceDeleted, learnSignIn],
  foregroundTasks: [followSignIn],
  afterSignOut: ({ services }) => services.files.clear(),
};
