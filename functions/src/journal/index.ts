import { onRequest } from 'firebase-functions/v2/https';
import {
  deleteReflection,
  getPhotoUrl,
  getPhotoUrls,
  listReflections,
  putPhoto,
  saveReflection,
} from '../../../libs/domain/journal/endpoints';
import { MINUTE_MS } from '../../../libs/domain/localDate';
import { refused } from '../../../libs/ports/errors';
import { whereInstant } from '../core/collections';
import { handle, type Feature } from '../core/feature';
import type { JournalContext } from './adapters';
import { markPhotoStored, remove, save } from './changes';
import { eraseJournal } from './erase';
import { deleteUnusedPhotos, linkToPhoto, photoChecks, receivePhoto } from './photos';
import { readAfter } from './records';
import { PHOTO_FUNCTION } from './signedLinks';

/** No request lasts this long, so an older check was left by one that failed. */
const ABANDONED_AFTER_MS = 10 * MINUTE_MS;

export function journalFeature(context: JournalContext, features: Feature[]): Feature {
  const { db, now, servePhoto } = context;
  return {
    handlers: [
      handle(saveReflection, (input, { uid }) => save({ ...context, features }, uid, input)),
      handle(deleteReflection, (input, { uid }) => remove({ ...context, features }, uid, input)),
      handle(listReflections, ({ after, limit }, { uid }) => readAfter(db, uid, after, limit)),
      handle(putPhoto, async ({ jpeg, ...photo }, { uid }) => {
        await receivePhoto(context, { ...photo, userId: uid }, jpeg);
        return markPhotoStored({ ...context, features }, uid, photo);
      }),
      handle(getPhotoUrl, async (photo, { uid }) => {
        const url = await linkToPhoto(context, { ...photo, userId: uid });
        if (!url) {
          throw refused('noPhoto');
        }
        return { url };
      }),
      handle(getPhotoUrls, (photos, { uid }) =>
        Promise.all(photos.map(photo => linkToPhoto(context, { ...photo, userId: uid }))),
      ),
    ],
    functions: {
      [PHOTO_FUNCTION]: onRequest({ memory: '1GiB' }, servePhoto),
    },
    jobs: {
      sweepPhotos: {
        everyMinutes: 30,
        run() {
          const cutoff = now() - ABANDONED_AFTER_MS;
          return deleteUnusedPhotos(context, whereInstant(db, photoChecks, 'notedAt', '<', cutoff));
        },
      },
    },
    erase: uid => eraseJournal(context, uid),
  };
}
