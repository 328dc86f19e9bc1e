import {
  FieldValue,
  type DocumentData,
  type DocumentReference,
  type Firestore,
  type SetOptions,
} from 'firebase-admin/firestore';
import { groupSignals } from '../../../libs/domain/groups/group';
import { docOf } from './collections';

/** A transaction or a batch. */
export interface Writer {
  set(ref: DocumentReference, data: DocumentData, options: SetOptions): unknown;
}

/** Tells the phones that are showing a group to ask for it again. It takes no lock. */
export function signalGroup(db: Firestore, writer: Writer, groupId: string) {
  writer.set(
    docOf(db, groupSignals, groupId),
    { version: FieldValue.increment(1) },
    { merge: true },
  );
}
