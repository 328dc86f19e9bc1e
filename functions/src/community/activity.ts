import { isDeepStrictEqual } from 'node:util';
import { Timestamp, type Firestore, type Transaction } from 'firebase-admin/firestore';
import type { ActivityEntry } from '../../../libs/domain/community/activity';
import { fromStored } from '../../../libs/domain/stored';
import { readMember } from '../core/members';

/** Reads a member's Activity inside a transaction, to be saved once the transaction's reads are done. */
export async function openActivity(db: Firestore, transaction: Transaction, uid: string) {
  const ref = db.doc(`activity/${uid}`);
  const stored = ((await transaction.get(ref)).get('entries') ?? []) as object[];
  const entries = stored.map(fromStored<ActivityEntry>);
  return {
    entries,
    save(changed: ActivityEntry[]) {
      if (!isDeepStrictEqual(changed, entries)) {
        transaction.set(ref, {
          entries: changed.map(entry => ({
            ...entry,
            createdAt: Timestamp.fromMillis(entry.createdAt),
          })),
          actorIds: [...new Set(changed.map(entry => entry.actorId))],
        });
      }
    },
  };
}

/** Gives every entry about a member their present name, or removes it if their account is gone. */
export async function refreshMentions(db: Firestore, actorId: string) {
  const mentions = await db
    .collection('activity')
    .where('actorIds', 'array-contains', actorId)
    .select()
    .get();
  for (const { id } of mentions.docs) {
    await db.runTransaction(async transaction => {
      const actor = await readMember(db, actorId, transaction);
      const { entries, save } = await openActivity(db, transaction, id);
      save(
        actor
          ? entries.map(entry =>
              entry.actorId === actorId ? { ...entry, actorName: actor.displayName } : entry,
            )
          : entries.filter(entry => entry.actorId !== actorId),
      );
    });
  }
}
