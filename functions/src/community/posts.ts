import { FieldValue, type Firestore, type Transaction } from 'firebase-admin/firestore';
import {
  FEED_LIFETIME_MS,
  feedPosts,
  hourOf,
  postSchema,
  visiblePost,
  type Post,
} from '../../../libs/domain/community/post';
import { collectionOf, docOf, readDoc } from '../core/collections';
import type { ServerContext } from '../core/feature';

/** Null for a post that is missing, unshared or taken down. */
export async function readPost(db: Firestore, postId: string, transaction?: Transaction) {
  return visiblePost(await readDoc(docOf(db, feedPosts, postId), transaction));
}

export const postsBy = (db: Firestore, uid: string) =>
  collectionOf(db, feedPosts).where('userId', '==', uid);

export const latestPostBy = (db: Firestore, uid: string) =>
  postsBy(db, uid).orderBy('createdAt', 'desc').orderBy('postId', 'desc').limit(1);

/** Empties a post of all but its author's id, for as long as a phone may hold a copy. */
export function withdrawnFields(now: number) {
  const fields = Object.keys(postSchema.entries).filter(field => field !== 'userId');
  return {
    ...Object.fromEntries(fields.map(field => [field, FieldValue.delete()])),
    changedAt: hourOf(now),
    expiresAt: hourOf(now) + FEED_LIFETIME_MS,
  };
}

export function addPrayedPost(
  { db, now }: ServerContext,
  transaction: Transaction,
  prayer: Pick<Post, 'userId' | 'authorName' | 'streak'>,
) {
  // A random id, since the date of a prayer would hint at a place.
  const ref = collectionOf(db, feedPosts).doc();
  const createdAt = hourOf(now());
  transaction.create(ref, {
    ...prayer,
    id: ref.id,
    postId: ref.id,
    shareId: ref.id,
    type: 'prayed',
    reflectionId: null,
    text: null,
    encourageCount: 0,
    createdAt,
    changedAt: createdAt,
    expiresAt: createdAt + FEED_LIFETIME_MS,
  });
  return ref.id;
}
