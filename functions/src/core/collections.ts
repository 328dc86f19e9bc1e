import {
  Timestamp,
  type DocumentData,
  type DocumentReference,
  type DocumentSnapshot,
  type Firestore,
  type FirestoreDataConverter,
  type Transaction,
  type UpdateData,
  type WhereFilterOp,
} from 'firebase-admin/firestore';
import { parseRecord, toDocument, type Collection } from '../../../libs/domain/collection';

/** A collection whose `get`, `set` and `create` take and give records, with instants as epoch milliseconds. */
export function collectionOf<Data extends object>(db: Firestore, collection: Collection<Data>) {
  const converter: FirestoreDataConverter<Data> = {
    toFirestore: (record: object) => toStored(collection, record),
    // After `select()` a document is incomplete, so use its `id`, `ref` or `get()`, never `data()`.
    fromFirestore: snapshot => parseRecord(collection, snapshot.id, snapshot.data()),
  };
  return db.collection(collection.name).withConverter(converter);
}

function toStored(collection: Collection<unknown>, fields: object): DocumentData {
  return toDocument(collection, { ...fields }, Timestamp.fromMillis);
}

export function docOf<Data extends object>(
  db: Firestore,
  collection: Collection<Data>,
  id: string,
) {
  return collectionOf(db, collection).doc(id);
}

/** Null for a missing document. Inside a transaction this also locks it. */
export async function readDoc<Data>(ref: DocumentReference<Data>, transaction?: Transaction) {
  return (await (transaction ? transaction.get(ref) : ref.get())).data() ?? null;
}

/** The argument for `update`, which the SDK does not pass through the converter. */
export function toUpdate<Data>(
  collection: Collection<Data>,
  fields: NoInfer<UpdateData<Data>> & object,
) {
  return toStored(collection, fields);
}

/** Compares an instant field with epoch milliseconds, which `where` does not convert either. */
export function whereInstant<Data extends object>(
  db: Firestore,
  collection: Collection<Data>,
  field: keyof Data & string,
  operator: WhereFilterOp,
  millis: number,
) {
  return collectionOf(db, collection).where(field, operator, Timestamp.fromMillis(millis));
}

/** A trigger's `document` option for a whole collection. The document's id is `params.id`. */
export const triggerPath = ({ name }: Collection<unknown>) => `${name}/{id}` as const;

/** The record in an untyped snapshot, such as a trigger's. Null for a missing document. */
export function parseSnapshot<Data>(
  collection: Collection<Data>,
  snapshot: DocumentSnapshot | undefined,
) {
  const data = snapshot?.data();
  return snapshot && data ? parseRecord(collection, snapshot.id, data) : null;
}
