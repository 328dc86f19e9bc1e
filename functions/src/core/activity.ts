import { isDeepStrictEqual } from 'node:util';
import { FieldValue, type Firestore, type Transaction } from 'firebase-admin/firestore';
import { activities, withEntry, type ActivityEntry } from '../../../libs/domain/community/activity';
import { collectionOf, docOf, readDoc, toUpdate } from './collections';

const activityWith = (entries: ActivityEntry[]) => ({
  entries,
  actorIds: [...new Set(entries.map(entry => entry.actorId))],
});

export const activityMentioning = (db: Firestore, actorId: string) =>
  collectionOf(db, activities).where('actorIds', 'array-contains', actorId);

/**
 * Adds an entry to a member's Activity, unless one with its id is there, and tells whether it did.
 * It takes no lock, so a crowd can call it at once. Call it outside any transaction.
 */
export async function addActivity(db: Firestore, uid: string, entry: ActivityEntry) {
  const ref = docOf(db, activities, uid);
  const snapshot = await ref.get();
  const before = snapshot.data()?.entries ?? [];
  const after = withEntry(before, entry);
  if (before.some(({ id }) => id === entry.id) || !after.includes(entry)) {
    return false;
  }
  const { updateTime: lastUpdateTime } = snapshot;
  try {
    await (lastUpdateTime
      ? ref.update(toUpdate(activities, activityWith(after)), { lastUpdateTime })
      : ref.create(activityWith(after)));
  } catch {
    if ((await readDoc(ref))?.entries.some(({ id }) => id === entry.id)) {
      return false;
    }
    // Someone else wrote first. Appending cannot conflict, and the next rewrite tidies the list.
    const stored = (entries: ActivityEntry[]): unknown[] =>
      toUpdate(activities, { entries }).entries;
    const appended = {
      entries: FieldValue.arrayUnion(...stored([entry])),
      actorIds: FieldValue.arrayUnion(entry.actorId),
    };
    const batch = db.batch().set(ref, appended, { merge: true });
    const all: { id: string }[] = snapshot.get('entries') ?? [];
    const overflow = all.filter(({ id }) => !after.some(kept => kept.id === id));
    if (overflow.length > 0) {
      batch.update(ref, { entries: FieldValue.arrayRemove(...overflow) });
    }
    await batch.commit();
  }
  return true;
}

/** Locks a member's Activity, to change or remove entries. Call `save` after the transaction's other reads. */
export async function loadActivity(db: Firestore, transaction: Transaction, uid: string) {
  const ref = docOf(db, activities, uid);
  const saved = (await readDoc(ref, transaction)) ?? activityWith([]);
  return {
    entries: saved.entries,
    save(changed: ActivityEntry[]) {
      if (!isDeepStrictEqual(activityWith(changed), saved)) {
        transaction.set(ref, activityWith(changed));
      }
    },
  };
}
