import { photoKeysOf } from '../../../libs/domain/journal/reflection';
import { journals } from '../../../libs/domain/journal/summary';
import { deleteAll } from '../core/bulkWrites';
import { collectionOf, docOf } from '../core/collections';
import type { JournalContext } from './adapters';
import { deleteUnusedPhotos, photoChecks, queuePhotoCheck } from './photos';
import { deletedReflections, reflectionsOf } from './records';

const PAGE_SIZE = 200;

/** One commit deletes a reflection and queues its photo, so an interruption leaves no photo untracked. */
function erasePage(context: JournalContext, userId: string) {
  const { db } = context;
  return db.runTransaction(async transaction => {
    const page = await transaction.get(
      reflectionsOf(db, userId).select('photoKey', 'storedPhotoKey').limit(PAGE_SIZE),
    );
    page.forEach(reflection => {
      const photoKeys = photoKeysOf({
        photoKey: reflection.get('photoKey'),
        storedPhotoKey: reflection.get('storedPhotoKey'),
      });
      for (const photoKey of photoKeys) {
        queuePhotoCheck(context, transaction, { userId, reflectionId: reflection.id, photoKey });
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
  await deleteAll(collectionOf(db, deletedReflections).where('userId', '==', uid));
  await docOf(db, journals, uid).delete();
  await deleteUnusedPhotos(context, collectionOf(db, photoChecks).where('userId', '==', uid));
}
