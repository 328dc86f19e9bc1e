import { GrpcStatus, type Firestore } from 'firebase-admin/firestore';

/**
 * A transaction whose read lost a lock is retried in production. The emulator reports it in words
 * that the Admin SDK takes for final, so they are given the code that it retries.
 */
export function retryingLockTimeouts(db: Firestore) {
  const runTransaction = db.runTransaction.bind(db);
  db.runTransaction = (update, options) =>
    runTransaction(
      transaction =>
        update(transaction).catch((error: Error) => {
          throw error.message.includes('Transaction is invalid or closed')
            ? Object.assign(error, { code: GrpcStatus.ABORTED })
            : error;
        }),
      options,
    );
  return db;
}
