import { Timestamp } from 'firebase-admin/firestore';
import { error } from 'firebase-functions/logger';
import { onDocumentCreated } from 'firebase-functions/v2/firestore';
import { deleteAccount } from '../../../libs/domain/account/deletion';
import { HOUR_MS, MINUTE_MS } from '../../../libs/domain/localDate';
import { getServerTime } from '../../../libs/domain/serverTime';
import { refused } from '../../../libs/ports/errors';
import type { ServerContext } from '../core/context';
import { handle, handleWithoutMember, type Feature } from '../core/feature';
import { purge } from './purge';

const RECENT_SIGN_IN_MS = 5 * MINUTE_MS;
/** Outlasts the member's last ID token, and any work that was in flight. */
const TOMBSTONE_MS = 2 * HOUR_MS;

export function accountFeature(context: ServerContext, features: Feature[]): Feature {
  const { db, now } = context;
  return {
    handlers: [
      handleWithoutMember(getServerTime, async () => now()),
      // This one commit ends the account: nothing can be written or called without the users document.
      handle(deleteAccount, async (_input, { uid, signedInAt }) => {
        if (now() - signedInAt > RECENT_SIGN_IN_MS) {
          throw refused('signInAgain');
        }
        await db
          .batch()
          .set(db.doc(`deletions/${uid}`), { requestedAt: Timestamp.fromMillis(now()) })
          .delete(db.doc(`users/${uid}`))
          .delete(db.doc(`profiles/${uid}`))
          .commit();
      }),
    ],
    functions: {
      onDeletion: onDocumentCreated(
        { document: 'deletions/{uid}', retry: true, timeoutSeconds: 540 },
        event => purge(context, features, event.params.uid),
      ),
    },
    jobs: {
      finishDeletions: {
        everyMinutes: 30,
        async run() {
          const due = await db
            .collection('deletions')
            .where('requestedAt', '<=', Timestamp.fromMillis(now() - TOMBSTONE_MS))
            .get();
          for (const tombstone of due.docs) {
            await purge(context, features, tombstone.id).then(
              () => tombstone.ref.delete(),
              failure => error('A deletion is left for the next sweep', failure),
            );
          }
        },
      },
    },
  };
}
