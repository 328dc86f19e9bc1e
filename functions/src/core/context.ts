import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';

/** What every handler works with. Tests hand in their own clock. */
export interface ServerContext {
  db: Firestore;
  auth: Auth;
  now(): number;
}
