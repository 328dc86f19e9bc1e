import { Timestamp } from 'firebase-admin/firestore';
import { onRequest } from 'firebase-functions/v2/https';
import {
  deleteReflection,
  getPhotoUrl,
  putPhoto,
  saveReflection,
} from '../../../libs/domain/journal/endpoints';
import { MINUTE_MS } from '../../../libs/domain/localDate';
import { handle, type Feature } from '../core/feature';
import type { JournalContext } from './adapters';
import { remove, save } from './changes';
import { eraseJournal } from './erase';
import { linkToPhoto, photoChecks, receivePhoto, runChecks } from './photos';
import { PHOTO_FUNCTION } from './signedLinks';

/** No request lasts this long, so an older check was left by one that failed. */
const ABANDONED_AFTER_MS = 10 * MINUTE_MS;

export function journalFeature(context: JournalContext): Feature {
  const { db, now, servePhoto } = context;
  return {
    handlers: [
      handle(saveReflection, (input, { uid }) => save(context, uid, input)),
      handle(deleteReflection, (input, { uid }) => remove(context, uid, input)),
      handle(putPhoto, ({ jpeg, ...photo }, { uid }) =>
        receivePhoto(context, { ...photo, userId: uid }, jpeg),
      ),
      handle(getPhotoUrl, (photo, { uid }) => linkToPhoto(context, { ...photo, userId: uid })),
    ],
    functions: {
      [PHOTO_FUNCTION]: onRequest({ memory: '1GiB', maxInstances: 20 }, servePhoto),
    },
    jobs: {
      sweepPhotos: {
        everyMinutes: 30,
        run() {
          const cutoff = Timestamp.fromMillis(now() - ABANDONED_AFTER_MS);
          return runChecks(context, photoChecks(db).where('notedAt', '<', cutoff));
        },
      },
    },
    erase: uid => eraseJournal(context, uid),
  };
}
