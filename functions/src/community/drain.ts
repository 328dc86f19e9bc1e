import type { DocumentData, Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';

const PAGE_SIZE = 400;

/** Works through a query until it matches nothing, so `work` must take each document out of it. */
export async function drain(
  query: Query,
  work: (page: QueryDocumentSnapshot[]) => Promise<unknown>,
) {
  for (;;) {
    const page = await query.limit(PAGE_SIZE).get();
    if (page.empty) {
      return;
    }
    await work(page.docs);
  }
}

export function updateAll(query: Query, fields: DocumentData) {
  return drain(query.select(), page => {
    const batch = query.firestore.batch();
    page.forEach(({ ref }) => batch.update(ref, fields));
    return batch.commit();
  });
}
