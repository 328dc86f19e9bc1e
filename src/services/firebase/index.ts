import type { FirebaseApp } from 'firebase/app';
import { initializeAuth, type Persistence } from 'firebase/auth';
import {
  disableNetwork,
  enableNetwork,
  initializeFirestore,
  memoryEagerGarbageCollector,
  memoryLocalCache,
} from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';
import type { Cloud, Device } from '../../../libs/ports/services';
import { accountBackend } from './account';
import { firebaseAuth } from './auth';
import { communityBackend } from './community';
import { callAs } from './connection';
import { contentBackend } from './content';
import { globeBackend } from './globe';
import { groupsBackend } from './groups';
import { journalBackend } from './journal';
import { leaderboardBackend } from './leaderboard';
import { practiceBackend } from './practice';
import { timesBackend } from './times';

export function firebaseClients(app: FirebaseApp, persistence: Persistence) {
  return {
    auth: initializeAuth(app, { persistence }),
    // Eager collection forgets a document with its last listener, so none lingers into the next account.
    db: initializeFirestore(app, {
      localCache: memoryLocalCache({ garbageCollector: memoryEagerGarbageCollector() }),
    }),
    functions: getFunctions(app),
    identityApi: 'https://identitytoolkit.googleapis.com',
  };
}

export function firebaseCloud(
  { db, functions, ...identity }: ReturnType<typeof firebaseClients>,
  device: Pick<Device, 'storage' | 'apple'>,
): Cloud {
  let networkEnabled = true;
  return {
    auth: firebaseAuth(identity, device),

    backendFor(uid) {
      const connection = { db, uid, call: callAs(functions, uid) };
      return {
        call: connection.call,
        practice: practiceBackend(connection),
        journal: journalBackend(connection),
        times: timesBackend(connection),
        content: contentBackend(connection),
        community: communityBackend(connection),
        groups: groupsBackend(connection),
        leaderboard: leaderboardBackend(connection),
        globe: globeBackend(connection),
        account: accountBackend(connection),
      };
    },

    setNetworkEnabled(enabled) {
      if (enabled !== networkEnabled) {
        networkEnabled = enabled;
        (enabled ? enableNetwork : disableNetwork)(db);
      }
    },
  };
}
