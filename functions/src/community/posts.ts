import {
  Timestamp,
  type DocumentSnapshot,
  type Firestore,
  type Transaction,
} from 'firebase-admin/firestore';
import { FEED_LIFETIME_MS, type Post } from '../../../libs/domain/community/post';
import { HOUR_MS } from '../../../libs/domain/localDate';
import { fromStored } from '../../../libs/domain/stored';
import type { ServerContext } from '../core/context';

const RECENT_POSTS = 15;

/** Null for a post that is missing, unshared or taken down. */
export function postIn(snapshot: DocumentSnapshot) {
  const data = snapshot.data();
  return data?.shareId && !data.takenDown ? fromStored<Post>(data) : null;
}

export const postsBy = (db: Firestore, uid: string) =>
  db.collection('feedPosts').where('userId', '==', uid);

export async function readRecentPosts(db: Firestore, uid: string, transaction?: Transaction) {
  const recent = postsBy(db, uid).orderBy('createdAt', 'desc').limit(RECENT_POSTS);
  const { docs } = await (transaction ? transaction.get(recent) : recent.get());
  return docs.flatMap(snapshot => postIn(snapshot) ?? []);
}

export function addPrayedPost(
  { db, now }: ServerContext,
  transaction: Transaction,
  prayer: Pick<Post, 'userId' | 'authorName' | 'streak'>,
) {
  // A random id and a whole hour: the date or the minute of a prayer would hint at a place and a faith.
  const ref = db.collection('feedPosts').doc();
  const createdAt = Math.floor(now() / HOUR_MS) * HOUR_MS;
  transaction.create(ref, {
    ...prayer,
    postId: ref.id,
    shareId: ref.id,
    type: 'prayed',
    reflectionId: null,
    text: null,
    encourageCount: 0,
    createdAt: Timestamp.fromMillis(createdAt),
    expiresAt: Timestamp.fromMillis(createdAt + FEED_LIFETIME_MS),
  });
  return ref.id;
}
