import { Timestamp, type Firestore, type Transaction } from 'firebase-admin/firestore';
import { reflectionFromStored, type Reflection } from '../../../libs/domain/journal/reflection';
import { EMPTY_SUMMARY, type JournalSummary } from '../../../libs/domain/journal/summary';
import type { LocalDate } from '../../../libs/domain/localDate';
import { readData } from '../core/documents';

export const reflectionRef = (db: Firestore, id: string) => db.doc(`reflections/${id}`);

export const summaryRef = (db: Firestore, uid: string) => db.doc(`journals/${uid}`);

/** What is left of deleted reflections: no words, only enough to know a late save for what it is. */
export const tombstones = (db: Firestore) => db.collection('deletedReflections');

export const reflectionsOf = (db: Firestore, uid: string) =>
  db.collection('reflections').where('userId', '==', uid);

/** A stretch of the journal's own index, so it needs no other. */
export const reflectionsOn = (db: Firestore, uid: string, date: LocalDate) =>
  reflectionsOf(db, uid)
    .orderBy('localDate', 'desc')
    .orderBy('createdAt', 'desc')
    .startAt(date)
    .endAt(date);

export async function readReflection(db: Firestore, id: string, transaction?: Transaction) {
  const data = await readData(reflectionRef(db, id), transaction);
  return data ? reflectionFromStored(id, data) : null;
}

export function writeReflection(
  db: Firestore,
  { id, createdAt, updatedAt, ...fields }: Reflection,
  transaction: Transaction,
) {
  transaction.set(reflectionRef(db, id), {
    ...fields,
    createdAt: Timestamp.fromMillis(createdAt),
    updatedAt: Timestamp.fromMillis(updatedAt),
  });
}

export async function readSummary(db: Firestore, uid: string, transaction: Transaction) {
  const saved = await transaction.get(summaryRef(db, uid));
  return (saved.data() as JournalSummary | undefined) ?? EMPTY_SUMMARY;
}
