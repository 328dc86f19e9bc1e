import {
  doc,
  getDocFromServer,
  getDocsFromServer,
  onSnapshot,
  runTransaction,
  setDoc,
  type DocumentSnapshot,
  type Firestore,
  type QuerySnapshot,
  type SnapshotMetadata,
} from 'firebase/firestore';
import type { Collection } from '../../../libs/domain/collection';
import type { Database } from '../../../libs/ports/backend';
import { isRefusal, unreachable } from '../../../libs/ports/errors';
import type { Observer } from '../../../libs/ports/listening';
import { documentOf, firestoreQuery, recordIn, recordsIn } from './documents';
import { orderedRequests, request, toServiceError } from './requests';

const WITH_METADATA = { includeMetadataChanges: true };

export function firestoreDatabase(db: Firestore, isSignedIn: () => boolean): Database {
  const inOrder = orderedRequests();
  const refTo = ({ name }: Collection<unknown>, id: string) => doc(db, name, id);

  // The rules deny everything to someone who is signed out, and no work may be dropped for that.
  function errorOf(cause: unknown) {
    const error = toServiceError(cause);
    return isRefusal(error) && !isSignedIn() ? unreachable('signedOut', cause) : error;
  }

  function rethrow(cause: unknown): never {
    throw errorOf(cause);
  }

  function confirmedOnly<Snapshot extends { metadata: SnapshotMetadata }, Value>(
    read: (snapshot: Snapshot) => Value,
    observer: Observer<Value>,
  ) {
    const error = (cause: unknown) => observer.error?.(errorOf(cause));
    function next(snapshot: Snapshot) {
      try {
        if (snapshot.metadata.fromCache) {
          observer.interrupted?.();
        } else if (!snapshot.metadata.hasPendingWrites) {
          observer.next(read(snapshot));
        }
      } catch (cause) {
        error(cause);
      }
    }
    return { next, error };
  }

  return {
    get: (from, id) =>
      request(getDocFromServer(refTo(from, id))).then(found => recordIn(from, found), rethrow),

    list: (from, query) =>
      request(getDocsFromServer(firestoreQuery(db, from, query))).then(
        found => recordsIn(from, found),
        rethrow,
      ),

    watch: (from, id, observer) =>
      onSnapshot(
        refTo(from, id),
        WITH_METADATA,
        confirmedOnly((found: DocumentSnapshot) => recordIn(from, found), observer),
      ),

    watchList: (from, query, observer) =>
      onSnapshot(
        firestoreQuery(db, from, query),
        WITH_METADATA,
        confirmedOnly((found: QuerySnapshot) => recordsIn(from, found), observer),
      ),

    set: (into, id, fields) =>
      request(setDoc(refTo(into, id), documentOf(into, fields))).catch(rethrow),

    transact: work =>
      inOrder(() =>
        runTransaction(db, transaction =>
          work({
            get: async (from, id) => recordIn(from, await transaction.get(refTo(from, id))),
            merge: (into, id, fields) =>
              transaction.set(refTo(into, id), documentOf(into, fields), { merge: true }),
            delete: (from, id) => transaction.delete(refTo(from, id)),
          }),
        ),
      ).catch(rethrow),

    // The rules deny this path, and a denial is an answer that is not billed.
    async ping() {
      await request(getDocFromServer(doc(db, 'server/ping'))).catch(
        (error: unknown) => isRefusal(error) || Promise.reject(error),
      );
    },
  };
}
