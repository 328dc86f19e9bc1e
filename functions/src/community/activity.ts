import type { Firestore } from 'firebase-admin/firestore';
import { activities } from '../../../libs/domain/community/activity';
import { loadActivity } from '../core/activity';
import { collectionOf } from '../core/collections';
import { readMember } from '../core/members';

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
