import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { DEMO_PROJECT } from '../../scripts/support/project';
import { communityFakes } from './community';
import { journalFakes } from './journal';
import { retryingLockTimeouts } from './lockTimeouts';
import { premiumFakes } from './premium';

/** The server's dependencies on the emulators, with stand-ins for everything outside them. */
export function devServerDeps(projectId = DEMO_PROJECT, now = Date.now) {
  // With a service account named, the Admin SDK does not go looking for one.
  const app = initializeApp(
    { projectId, serviceAccountId: 'dev@example.test' },
    projectId === DEMO_PROJECT ? undefined : projectId,
  );
  const context = { db: retryingLockTimeouts(getFirestore(app)), auth: getAuth(app), now };
  return { ...context, ...journalFakes(context), ...premiumFakes(context), ...communityFakes() };
}
