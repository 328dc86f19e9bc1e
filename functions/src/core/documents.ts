import type {
  DocumentData,
  DocumentReference,
  Query,
  QueryDocumentSnapshot,
  Transaction,
  WriteBatch,
} from 'firebase-admin/firestore';

const PAGE_SIZE = 400;

/** Undefined for a missing document. Inside a transaction this also locks it. */
export async function readData(ref: DocumentReference, transaction?: Transaction) {
  return (await (transaction ? transaction.get(ref) : ref.get())).data();
}

/**
 * Works through a query until it matches nothing, so `work` must take each document out of it.
 * There is no cursor to lose if it is cut off.
 */
export async function drain(
  query: Query,
  work: (page: QueryDocumentSnapshot[]) => Promise<unknown>,
  pageSize = PAGE_SIZE,
) {
  for (;;) {
    const page = await query.limit(pageSize).get();
    if (page.empty) {
      return;
    }
    await work(page.docs);
  }
}

function writeEach(query: Query, write: (batch: WriteBatch, ref: DocumentReference) => void) {
  return drain(query.select(), page => {
    const batch = query.firestore.batch();
    page.forEach(({ ref }) => write(batch, ref));
    return batch.commit();
  });
}

export const updateAll = (query: Query, fields: DocumentData) =>
  writeEach(query, (batch, ref) => batch.update(ref, fields));

export const deleteAll = (query: Query) => writeEach(query, (batch, ref) => batch.delete(ref));
