import {
  getDocFromServer,
  getDocsFromServer,
  onSnapshot,
  type DocumentReference,
  type DocumentSnapshot,
  type Query,
  type QuerySnapshot,
  type SnapshotMetadata,
} from 'firebase/firestore';
import { fromStored } from '../../../libs/domain/stored';
import type { Observer } from '../../../libs/ports/listening';
import { request, toServiceError } from './requests';

function recordOf<Plain>(snapshot: DocumentSnapshot) {
  const data = snapshot.data();
  return data ? fromStored<Plain>(data) : null;
}

function recordsOf<Plain>(snapshot: QuerySnapshot) {
  return snapshot.docs.map(document =>
    fromStored<Plain & { id: string }>({ ...document.data(), id: document.id }),
  );
}

function confirmedOnly<Snapshot extends { metadata: SnapshotMetadata }, Value>(
  read: (snapshot: Snapshot) => Value,
  observer: Observer<Value>,
) {
  return {
    next(snapshot: Snapshot) {
      if (!snapshot.metadata.fromCache && !snapshot.metadata.hasPendingWrites) {
        observer.next(read(snapshot));
      }
    },
    error: (error: unknown) => observer.error?.(toServiceError(error)),
  };
}

export function watchDocument<Plain>(ref: DocumentReference, observer: Observer<Plain | null>) {
  return onSnapshot(
    ref,
    { includeMetadataChanges: true },
    confirmedOnly(recordOf<Plain>, observer),
  );
}

export function watchQuery<Plain>(query: Query, observer: Observer<(Plain & { id: string })[]>) {
  return onSnapshot(
    query,
    { includeMetadataChanges: true },
    confirmedOnly(recordsOf<Plain>, observer),
  );
}

export async function readDocument<Plain>(ref: DocumentReference) {
  return recordOf<Plain>(await request(getDocFromServer(ref)));
}

export async function readQuery<Plain>(query: Query) {
  return recordsOf<Plain>(await request(getDocsFromServer(query)));
}
