import type { Query } from 'firebase-admin/firestore';

const PAGE_SIZE = 400;

/** Deletes what a query matches, a page at a time, with no cursor to lose if it is cut off. */
export async function deleteAll(query: Query) {
  for (;;) {
    const page = await query.select().limit(PAGE_SIZE).get();
    if (page.empty) {
      return;
    }
    const batch = query.firestore.batch();
    page.forEach(document => batch.delete(document.ref));
    await batch.commit();
  }
}
