import type { Firestore, Transaction } from 'firebase-admin/firestore';
import {
  FEED_LIFETIME_MS,
  feedPosts,
  visiblePost,
  type Post,
} from '../../../libs/domain/community/post';
import { HOUR_MS } from '../../../libs/domain/localDate';
import { collectionOf, docOf, readDoc } from '../core/collections';
import type { ServerContext } from '../core/feature';

const RECENT_POSTS = 15;

/** Null for a post that is missing, unshared or taken down. */
export async function readPost(db: Firestore, postId: string, transaction?: Transaction) {
  return visiblePost(await readDoc(docOf(db, feedPosts, postId), transaction));
}

export const postsBy = (db: Firestore, uid: string) =>
  collectionOf(db, feedPosts).where('userId', '==', uid);

export async function readRecentPosts(db: Firestore, uid: string, transaction?: Transaction) {
  const recent = postsBy(db, uid).orderBy('createdAt', 'desc').limit(RECENT_POSTS);
  const { docs } = await (transaction ? transaction.get(recent) : recent.get());
  return docs.flatMap(snapshot => visiblePost(snapshot.data()) ?? []);
}

export function addPrayedPost(
  { db, now }: ServerContext,
  transaction: Transaction,
  prayer: Pick<Post, 'userId' | 'authorName' | 'streak'>,
) {
  // A random id and a whole hour: the date or the minute of a prayer would hint at a place and a faith.
  const ref = collectionOf(db, feedPosts).doc();
  const createdAt = Math.floor(now() / HOUR_MS) * HOUR_MS;
  transaction.create(ref, {
    ...prayer,
    postId: ref.id,
    shareId: ref.id,
    type: 'prayed',
    reflectionId: null,
    text: null,
    encourageCount: 0,
    createdAt,
    expiresAt: createdAt + FEED_LIFETIME_MS,
  });
  return ref.id;
}
