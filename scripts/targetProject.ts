import { applicationDefault, initializeApp } from 'firebase-admin/app';
import { DEMO_PROJECT, portsFrom } from '../dev/project';
import { aimAtEmulators } from '../dev/run/emulators';
import { isPortFree, SetupError } from '../dev/run/prerequisites';

/** A back-office script works on the local emulators, unless it is given a real project by name. */
export async function targetProject(projectId: string | undefined) {
  if (projectId) {
    const redirect = ['FIRESTORE_EMULATOR_HOST', 'FIREBASE_AUTH_EMULATOR_HOST'].find(
      name => process.env[name],
    );
    if (redirect) {
      throw new SetupError(`Unset ${redirect}, or nothing will reach ${projectId}.`);
    }
    return initializeApp({ projectId, credential: applicationDefault() });
  }
  const ports = portsFrom(process.env.DAYWICK_PORT);
  if (await isPortFree(ports.firestore)) {
    throw new SetupError(
      `No project was named, and the emulators are not running (port ${ports.firestore}).\nStart them with "npm run dev", or name a real project with "-- --project ID".`,
    );
  }
  aimAtEmulators(ports);
  return initializeApp({ projectId: DEMO_PROJECT, serviceAccountId: 'dev@example.test' });
}
