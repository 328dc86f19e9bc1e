import type {
  DocumentData,
  DocumentReference,
  Query,
  QueryDocumentSnapshot,
  WriteBatch,
} from 'firebase-admin/firestore';

const PAGE_SIZE = 400;

/**
 * Reruns a query until it is empty, so `work` must delete or change each document that it is given.
 * It keeps no cursor, so an interrupted run can simply start again.
 */
export async function drain<Data>(
  query: Query<Data>,
  work: (page: QueryDocumentSnapshot<Data>[]) => Promise<unknown>,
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
