import { isDeepStrictEqual } from 'node:util';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { activities, type ActivityEntry } from '../../../libs/domain/community/activity';
import { collectionOf, docOf, readDoc } from '../core/collections';
import { readMember } from '../core/members';

/** Reads a member's Activity in a transaction. Call `save` after the transaction's other reads. */
export async function loadActivity(db: Firestore, transaction: Transaction, uid: string) {
  const ref = docOf(db, activities, uid);
  const entries = (await readDoc(ref, transaction))?.entries ?? [];
  return {
    entries,
    save(changed: ActivityEntry[]) {
      if (!isDeepStrictEqual(changed, entries)) {
        transaction.set(ref, {
          entries: changed,
          actorIds: [...new Set(changed.map(entry => entry.actorId))],
        });
      }
    },
  };
}

/** Updates a member's name in everyone's Activity, or removes their entries if the account is gone. */
export async function syncActivityActor(db: Firestore, actorId: string) {
  const mentions = await collectionOf(db, activities)
    .where('actorIds', 'array-contains', actorId)
    .select()
    .get();
  for (const { id } of mentions.docs) {
    await db.runTransaction(async transaction => {
      const actor = await readMember(db, actorId, transaction);
      const { entries, save } = await loadActivity(db, transaction, id);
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
