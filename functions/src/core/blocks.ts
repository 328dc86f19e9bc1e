import type { Firestore } from 'firebase-admin/firestore';
import { users } from '../../../libs/domain/member';
import { collectionOf } from './collections';
import type { Caller } from './feature';

/** One read, for most members. */
export async function blockersOf(db: Firestore, uid: string) {
  const blockers = await collectionOf(db, users)
    .where('blockedIds', 'array-contains', uid)
    .select()
    .get();
  return blockers.docs.map(({ id }) => id);
}

/** Everyone whom the caller has blocked or is blocked by. */
export const blockedEitherWay = async (db: Firestore, { uid, member }: Caller) =>
  new Set([...member.blockedIds, ...(await blockersOf(db, uid))]);
