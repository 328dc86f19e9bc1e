import type { Firestore } from 'firebase-admin/firestore';
import { users } from '../../../libs/domain/member';
import { collectionOf } from './collections';
import type { Caller } from './feature';

/** Everyone whom the caller has blocked or is blocked by. One read, for most members. */
export async function blockedEitherWay(db: Firestore, { uid, member }: Caller) {
  const blockers = await collectionOf(db, users)
    .where('blockedIds', 'array-contains', uid)
    .select()
    .get();
  return new Set([...member.blockedIds, ...blockers.docs.map(({ id }) => id)]);
}
