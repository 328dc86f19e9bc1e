import { applicationDefault, initializeApp } from 'firebase-admin/app';
import { isPortFree, SetupError } from './prerequisites';
import { LOOPBACK_ONLY } from './processes';
import { DEMO_PROJECT, LOOPBACK, portsFrom, type Ports } from './project';

/** Points the Admin SDK, here and in child processes, at the emulators. */
export function pointAtEmulators(ports: Ports) {
  Object.assign(process.env, LOOPBACK_ONLY, {
    DAYWICK_PORT: String(ports.app),
    GCLOUD_PROJECT: DEMO_PROJECT,
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK}:${ports.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK}:${ports.auth}`,
  });
}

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
  pointAtEmulators(ports);
  return initializeApp({ projectId: DEMO_PROJECT, serviceAccountId: 'dev@example.test' });
}
