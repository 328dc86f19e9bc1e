import {
  Timestamp,
  type DocumentReference,
  type Firestore,
  type Query,
  type Transaction,
} from 'firebase-admin/firestore';
import type { PhotoRef } from '../../../libs/domain/journal/photo';
import { refused, unreachable } from '../../../libs/ports/errors';
import type { ServerContext } from '../core/context';
import { drain } from '../core/documents';
import type { JournalContext } from './adapters';
import { bareJpeg } from './jpeg';
import { readReflection } from './records';

interface OwnedPhoto extends PhotoRef {
  userId: string;
}

export interface PhotoCheck {
  ref: DocumentReference;
  photo: OwnedPhoto;
}

const CHECKS_AT_ONCE = 50;

/** No id holds a dot, so no member can spell another's key. */
export const storeKey = ({ userId, reflectionId, photoKey }: OwnedPhoto) =>
  [userId, reflectionId, photoKey].join('.');

export const photoChecks = (db: Firestore) => db.collection('photoChecks');

async function isHeld(db: Firestore, photo: OwnedPhoto, transaction?: Transaction) {
  const reflection = await readReflection(db, photo.reflectionId, transaction);
  return reflection?.userId === photo.userId && reflection.photoKey === photo.photoKey;
}

/** The store is outside any transaction, so a photo that may be left without a reflection is noted first. */
export function noteCheck(
  { db, now }: ServerContext,
  transaction: Transaction,
  photo: OwnedPhoto,
): PhotoCheck {
  const ref = photoChecks(db).doc();
  transaction.create(ref, { ...photo, notedAt: Timestamp.fromMillis(now()) });
  return { ref, photo };
}

/** Deletes the noted photo's bytes, unless its reflection still holds it. */
export async function runCheck({ db, photoStore }: JournalContext, { ref, photo }: PhotoCheck) {
  if (!(await isHeld(db, photo))) {
    await photoStore.delete(storeKey(photo));
  }
  await ref.delete();
}

export function runChecks(context: JournalContext, checks: Query) {
  return drain(
    checks,
    page =>
      Promise.all(
        page.map(check => runCheck(context, { ref: check.ref, photo: check.data() as OwnedPhoto })),
      ),
    CHECKS_AT_ONCE,
  );
}

function storeUnreachable(cause: unknown): never {
  throw unreachable('photoStore', cause);
}

export async function receivePhoto(context: JournalContext, photo: OwnedPhoto, base64: string) {
  const { db, photoStore } = context;
  const jpeg = bareJpeg(Buffer.from(base64, 'base64'));
  const check = await db.runTransaction(async transaction => {
    // Without this, a free account would have storage without limit.
    if (!(await isHeld(db, photo, transaction))) {
      throw refused('noPhoto');
    }
    return noteCheck(context, transaction, photo);
  });
  await photoStore.put(storeKey(photo), jpeg).catch(storeUnreachable);
  // The reflection may have been deleted while the bytes were on their way.
  await runCheck(context, check);
}

export async function linkToPhoto({ db, photoStore }: JournalContext, photo: OwnedPhoto) {
  if (!(await isHeld(db, photo))) {
    throw refused('noPhoto');
  }
  return { url: await photoStore.getUrl(storeKey(photo)).catch(storeUnreachable) };
}
