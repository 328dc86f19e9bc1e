import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import { firebaseClients } from '../src/services/firebase';
import { DEMO_PROJECT, LOOPBACK, type Ports } from '../scripts/support/project';

/** The real Firebase clients, pointed at the emulators. */
export function emulatedClients(ports: Ports, persistence: Persistence, appName?: string) {
  const clients = firebaseClients(
    initializeApp({ projectId: DEMO_PROJECT, apiKey: 'emulator' }, appName),
    persistence,
  );
  const authUrl = `http://${LOOPBACK}:${ports.auth}`;
  connectAuthEmulator(clients.auth, authUrl, { disableWarnings: true });
  connectFirestoreEmulator(clients.db, LOOPBACK, ports.firestore);
  connectFunctionsEmulator(clients.functions, LOOPBACK, ports.functions);
  return {
    ...clients,
    identityApi: `${authUrl}/identitytoolkit.googleapis.com`,
    tokenApi: `${authUrl}/securetoken.googleapis.com`,
  };
}
