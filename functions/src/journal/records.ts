import { FieldPath, Timestamp, type Firestore, type Transaction } from 'firebase-admin/firestore';
import * as v from 'valibot';
import { collection, instant, orNull } from '../../../libs/domain/collection';
import { reflections, type Reflection } from '../../../libs/domain/journal/reflection';
import { EMPTY_SUMMARY, journals } from '../../../libs/domain/journal/summary';
import { DAY_MS, type LocalDate } from '../../../libs/domain/localDate';
import { collectionOf, docOf, readDoc } from '../core/collections';

/** A tombstone for each deleted reflection, so that a late save cannot bring it back. It holds no text. */
export const deletedReflections = collection(
  'deletedReflections',
  v.object({ userId: v.string(), revisions: v.array(v.string()), expiresAt: orNull(instant) }),
);

export const TOMBSTONE_LIFETIME_MS = 400 * DAY_MS;

export const tombstoneRef = (db: Firestore, uid: string, reflectionId: string) =>
  docOf(db, deletedReflections, `${uid}.${reflectionId}`);

export const reflectionsOf = (db: Firestore, uid: string) =>
  collectionOf(db, reflections).where('userId', '==', uid);

const journalOf = (db: Firestore, uid: string) =>
  reflectionsOf(db, uid).orderBy('localDate', 'desc').orderBy('createdAt', 'desc');

/** Written as a range of the journal's query, so that it needs no index of its own. */
export const reflectionsOn = (db: Firestore, uid: string, date: LocalDate) =>
  journalOf(db, uid).startAt(date).endAt(date);

export async function readAfter(
  db: Firestore,
  uid: string,
  { localDate, createdAt, id }: Pick<Reflection, 'localDate' | 'createdAt' | 'id'>,
  limit: number,
) {
  const page = await journalOf(db, uid)
    .orderBy(FieldPath.documentId(), 'desc')
    .startAfter(localDate, Timestamp.fromMillis(createdAt), id)
    .limit(limit)
    .get();
  return page.docs.map(found => found.data());
}

export async function readSummary(db: Firestore, uid: string, transaction: Transaction) {
  return (await readDoc(docOf(db, journals, uid), transaction)) ?? EMPTY_SUMMARY;
}
