import {
  collection,
  documentId,
  endAt,
  limit,
  orderBy,
  query,
  serverTimestamp,
  startAfter,
  startAt,
  Timestamp,
  where,
  type DocumentSnapshot,
  type Firestore,
  type QuerySnapshot,
} from 'firebase/firestore';
import { parseRecord, toDocument, type Collection } from '../../../libs/domain/collection';
import { SERVER_TIME, type Query } from '../../../libs/ports/backend';
import { failed } from '../../../libs/ports/errors';

export function recordIn<Data>(from: Collection<Data>, snapshot: DocumentSnapshot) {
  const data = snapshot.data();
  try {
    return data ? parseRecord(from, snapshot.id, data) : null;
  } catch (cause) {
    throw failed('unreadable', cause);
  }
}

export const recordsIn = <Data>(from: Collection<Data>, snapshot: QuerySnapshot) =>
  snapshot.docs.flatMap(document => recordIn(from, document) ?? []);

export function documentOf(of: Collection<unknown>, fields: object) {
  const entries = Object.entries(fields).map(([name, value]: [string, unknown]) => [
    name,
    value === SERVER_TIME ? serverTimestamp() : value,
  ]);
  return toDocument(of, Object.fromEntries(entries), Timestamp.fromMillis);
}

export function firestoreQuery<Data>(db: Firestore, from: Collection<Data>, plain: Query<Data>) {
  const { where: filters = [], orderBy: order = [] } = plain;
  const pathOf = (field: string) => (field === 'id' ? documentId() : field);
  const stored = (field: string, value: unknown) =>
    field === 'id' ? value : documentOf(from, { [field]: value })[field];
  const cursor = (values: unknown[]) =>
    values.map((value, index) => stored(order[index]?.[0] ?? 'id', value));
  return query(
    collection(db, from.name),
    ...filters.map(([field, operator, value]) =>
      where(pathOf(field), operator, stored(field, value)),
    ),
    ...order.map(([field, direction]) => orderBy(pathOf(field), direction)),
    ...(plain.startAt ? [startAt(...cursor(plain.startAt))] : []),
    ...(plain.startAfter ? [startAfter(...cursor(plain.startAfter))] : []),
    ...(plain.endAt ? [endAt(...cursor(plain.endAt))] : []),
    ...(plain.limit ? [limit(plain.limit)] : []),
  );
}
