import type { FirebaseApp } from 'firebase/app';
import { initializeAuth, type Persistence } from 'firebase/auth';
import {
  disableNetwork,
  enableNetwork,
  initializeFirestore,
  memoryEagerGarbageCollector,
  memoryLocalCache,
} from 'firebase/firestore';
import { getFunctions, httpsCallable } from 'firebase/functions';
import { DELETED_ACCOUNTS_FUNCTION } from '../../../libs/domain/account/deletion';
import type { Cloud, Device } from '../../../libs/ports/services';
import { firebaseAuth } from './auth';
import { callAs } from './calls';
import { firestoreDatabase } from './database';
import { request } from './requests';

export function firebaseClients(app: FirebaseApp, persistence: Persistence) {
  return {
    auth: initializeAuth(app, { persistence }),
    // Eager collection forgets a document with its last listener, so none lingers into the next account.
    db: initializeFirestore(app, {
      localCache: memoryLocalCache({ garbageCollector: memoryEagerGarbageCollector() }),
    }),
    functions: getFunctions(app),
    identityApi: 'https://identitytoolkit.googleapis.com',
    tokenApi: 'https://securetoken.googleapis.com',
  };
}

export function firebaseCloud(
  { db, functions, ...identity }: ReturnType<typeof firebaseClients>,
  device: Pick<Device, 'storage' | 'apple'>,
): Cloud {
  let networkEnabled = true;
  return {
    auth: firebaseAuth(identity, device),

    backendFor: uid => ({
      call: callAs(functions, uid),
      ...firestoreDatabase(db, () => identity.auth.currentUser?.uid === uid),
    }),

    async findDeleted(uids) {
      const ask = httpsCallable<string[], string[]>(functions, DELETED_ACCOUNTS_FUNCTION);
      return (await request(ask(uids))).data;
    },

    setNetworkEnabled(enabled) {
      if (enabled !== networkEnabled) {
        networkEnabled = enabled;
        (enabled ? enableNetwork : disableNetwork)(db);
      }
    },
  };
}
