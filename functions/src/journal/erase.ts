import { deleteAll } from '../core/documents';
import type { JournalContext } from './adapters';
import { noteCheck, photoChecks, runChecks } from './photos';
import { reflectionsOf, summaryRef, tombstones } from './records';

const PAGE_SIZE = 200;

/** Each reflection goes in the commit that notes its photo, so being cut off loses track of none. */
function erasePage(context: JournalContext, userId: string) {
  const { db } = context;
  return db.runTransaction(async transaction => {
    const page = await transaction.get(
      reflectionsOf(db, userId).select('photoKey').limit(PAGE_SIZE),
    );
    page.forEach(reflection => {
      const photoKey = reflection.get('photoKey') as string | null;
      if (photoKey) {
        noteCheck(context, transaction, { userId, reflectionId: reflection.id, photoKey });
      }
      transaction.delete(reflection.ref);
    });
    return page.size;
  });
}

export async function eraseJournal(context: JournalContext, uid: string) {
  const { db } = context;
  let erased;
  do {
    erased = await erasePage(context, uid);
  } while (erased === PAGE_SIZE);
  await deleteAll(tombstones(db).where('userId', '==', uid));
  await summaryRef(db, uid).delete();
  await runChecks(context, photoChecks(db).where('userId', '==', uid));
}
