import { error } from 'firebase-functions/logger';
import { onDocumentCreated } from 'firebase-functions/v2/firestore';
import * as v from 'valibot';
import { deleteAccount, DELETED_ACCOUNTS_FUNCTION } from '../../../libs/domain/account/deletion';
import { backdateJoining } from '../../../libs/domain/account/joining';
import { collection, instant } from '../../../libs/domain/collection';
import { profiles } from '../../../libs/domain/community/nameSearch';
import { HOUR_MS, MINUTE_MS } from '../../../libs/domain/localDate';
import { users } from '../../../libs/domain/member';
import { getServerTime } from '../../../libs/domain/serverTime';
import { refused } from '../../../libs/ports/errors';
import { docOf, triggerPath, whereInstant } from '../core/collections';
import { handle, handleWithoutMember, type Feature, type ServerContext } from '../core/feature';
import { backdate } from './backdating';
import { deletedAccounts } from './deletedAccounts';

const RECENT_SIGN_IN_MS = 5 * MINUTE_MS;
/** Outlasts the member's last ID token, and any work that was in flight. */
const TOMBSTONE_MS = 2 * HOUR_MS;

/** By uid: an account that is being deleted. While it exists, the rules let nobody recreate the account. */
const deletions = collection('deletions', v.object({ requestedAt: instant }));

/** This one commit ends the account: nothing can be written or called without the users document. */
export async function startDeletion({ db, now }: ServerContext, uid: string) {
  await db
    .batch()
    .set(docOf(db, deletions, uid), { requestedAt: now() })
    .delete(docOf(db, users, uid))
    .delete(docOf(db, profiles, uid))
    .commit();
}

/** Removes a deleted member's login and all their data. Safe to interrupt and run again. */
export async function purge({ auth }: ServerContext, features: Feature[], uid: string) {
  await auth.deleteUser(uid).catch((failure: { code?: string }) => {
    if (failure.code !== 'auth/user-not-found') {
      throw failure;
    }
  });
  for (const feature of features) {
    await feature.erase?.(uid);
  }
}

export function accountFeature(context: ServerContext, features: Feature[]): Feature {
  const { db, now } = context;
  return {
    handlers: [
      handleWithoutMember(getServerTime, async () => now()),
      handle(backdateJoining, ({ heldAt }, { uid }) => backdate(context, uid, heldAt)),
      handle(deleteAccount, async (_input, { uid, signedInAt }) => {
        if (now() - signedInAt > RECENT_SIGN_IN_MS) {
          throw refused('signInAgain');
        }
        await startDeletion(context, uid);
      }),
    ],
    functions: {
      [DELETED_ACCOUNTS_FUNCTION]: deletedAccounts(context),
      onDeletion: onDocumentCreated(
        { document: triggerPath(deletions), retry: true, timeoutSeconds: 540 },
        event => purge(context, features, event.params.id),
      ),
    },
    jobs: {
      finishDeletions: {
        everyMinutes: 30,
        async run() {
          const due = await whereInstant(
            db,
            deletions,
            'requestedAt',
            '<=',
            now() - TOMBSTONE_MS,
          ).get();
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
