import type { DocumentReference, Firestore, Query, Transaction } from 'firebase-admin/firestore';
import * as v from 'valibot';
import { collection, instant } from '../../../libs/domain/collection';
import type { PhotoRef } from '../../../libs/domain/journal/photo';
import { photoKeysOf, reflections } from '../../../libs/domain/journal/reflection';
import { refused, unreachable } from '../../../libs/ports/errors';
import { drain } from '../core/bulkWrites';
import { collectionOf, docOf, readDoc } from '../core/collections';
import type { ServerContext } from '../core/feature';
import type { JournalContext } from './adapters';
import { sanitizeJpeg } from './jpeg';

interface OwnedPhoto extends PhotoRef {
  userId: string;
}

export interface PhotoCheck {
  ref: DocumentReference;
  photo: OwnedPhoto;
}

const CHECKS_AT_ONCE = 50;

/** Ids cannot contain a dot, so no member can construct another member's key. */
export const storeKey = ({ userId, reflectionId, photoKey }: OwnedPhoto) =>
  [userId, reflectionId, photoKey].join('.');

/** Photos that may no longer belong to a reflection, each waiting to be checked and deleted. */
export const photoChecks = collection(
  'photoChecks',
  v.object({
    userId: v.string(),
    reflectionId: v.string(),
    photoKey: v.string(),
    notedAt: instant,
  }),
);

async function isAttached(db: Firestore, photo: OwnedPhoto, transaction?: Transaction) {
  const reflection = await readDoc(docOf(db, reflections, photo.reflectionId), transaction);
  return reflection?.userId === photo.userId && photoKeysOf(reflection).includes(photo.photoKey);
}

/** The photo store has no transactions, so a photo that may be orphaned is recorded in Firestore first. */
export function queuePhotoCheck(
  { db, now }: ServerContext,
  transaction: Transaction,
  photo: OwnedPhoto,
): PhotoCheck {
  const ref = collectionOf(db, photoChecks).doc();
  transaction.create(ref, { ...photo, notedAt: now() });
  return { ref, photo };
}

/** Deletes the photo unless it is still attached to its reflection, and then the check. */
export async function deletePhotoIfUnused(
  { db, photoStore }: JournalContext,
  { ref, photo }: PhotoCheck,
) {
  if (!(await isAttached(db, photo))) {
    await photoStore.delete(storeKey(photo));
  }
  await ref.delete();
}

export function deleteUnusedPhotos(context: JournalContext, checks: Query<OwnedPhoto>) {
  return drain(
    checks,
    page =>
      Promise.all(
        page.map(check => deletePhotoIfUnused(context, { ref: check.ref, photo: check.data() })),
      ),
    CHECKS_AT_ONCE,
  );
}

function storeUnreachable(cause: unknown): never {
  throw unreachable('photoStore', cause);
}

export async function receivePhoto(context: JournalContext, photo: OwnedPhoto, base64: string) {
  const { db, photoStore } = context;
  const jpeg = sanitizeJpeg(Buffer.from(base64, 'base64'));
  const check = await db.runTransaction(async transaction => {
    // Without this, a free account would have storage without limit.
    if (!(await isAttached(db, photo, transaction))) {
      throw refused('noPhoto');
    }
    return queuePhotoCheck(context, transaction, photo);
  });
  await photoStore.put(storeKey(photo), jpeg).catch(storeUnreachable);
  // The reflection may have been deleted while the bytes were on their way.
  await deletePhotoIfUnused(context, check);
}

/** Null unless one of the member's own reflections holds the photo. */
export async function linkToPhoto({ db, photoStore }: JournalContext, photo: OwnedPhoto) {
  return (await isAttached(db, photo))
    ? photoStore.getUrl(storeKey(photo)).catch(storeUnreachable)
    : null;
}
