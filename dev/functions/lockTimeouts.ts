import { GrpcStatus, type Firestore } from 'firebase-admin/firestore';

/**
 * A transaction whose read lost a lock is retried in production. The emulator reports it with an
 * error that the Admin SDK does not retry, so this changes the error's code to ABORTED.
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
