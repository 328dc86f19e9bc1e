import {
  FieldPath,
  FieldValue,
  Timestamp,
  type Firestore,
  type Query,
  type Transaction,
} from 'firebase-admin/firestore';
import { FEED_LIFETIME_MS, type Post } from '../../../libs/domain/community/post';
import { HOUR_MS, MINUTE_MS } from '../../../libs/domain/localDate';
import type { ServerContext } from '../core/context';
import { deleteAll, updateAll } from '../core/documents';
import { postIn } from './posts';

/** A prayed post is dated up to an hour before it was made. */
const FRESH_MS = HOUR_MS + MINUTE_MS;

export const chunksOf = (db: Firestore, uid: string) =>
  db.collection('followerChunks').where('ownerId', '==', uid);

export const itemsFrom = (db: Firestore, authorId: string) =>
  db.collection('feedItems').where('post.authorId', '==', authorId);

const expiryOf = (post: Post) => post.createdAt + FEED_LIFETIME_MS;

/** Puts a post in a member's feed: on top if it is fresh, and otherwise at its own time. */
export function deliver(
  { db, now }: ServerContext,
  transaction: Transaction,
  ownerId: string,
  post: Post,
) {
  const { postId, shareId, userId: authorId, createdAt } = post;
  if (expiryOf(post) > now()) {
    transaction.set(db.doc(`feedItems/${ownerId}_${shareId}`), {
      ownerId,
      post: { postId, shareId, authorId },
      changedAt: FieldValue.serverTimestamp(),
      expiresAt: Timestamp.fromMillis(expiryOf(post)),
      ...(Math.abs(now() - createdAt) > FRESH_MS && { postedAt: Timestamp.fromMillis(createdAt) }),
    });
  }
}

/** Tells phones to drop their copies. Access itself has already ended, by the rule on `feedPosts`. */
export function recall(items: Query) {
  return updateAll(items, {
    post: null,
    postedAt: FieldValue.delete(),
    changedAt: FieldValue.serverTimestamp(),
  });
}

/** One transaction a chunk, so that no item lands after an unfollow, an unsharing or a deletion. */
async function fanOut(context: ServerContext, post: Post) {
  const { db } = context;
  const chunks = chunksOf(db, post.userId).orderBy(FieldPath.documentId()).limit(2);
  const deliverFirstOf = (remaining: Query) =>
    db.runTransaction(async transaction => {
      const [chunk, next] = (await transaction.get(remaining)).docs;
      const current = chunk && postIn(await transaction.get(db.doc(`feedPosts/${post.postId}`)));
      if (!chunk || current?.shareId !== post.shareId) {
        return undefined;
      }
      for (const followerId of chunk.get('followerIds') as string[]) {
        deliver(context, transaction, followerId, post);
      }
      return next && chunks.startAt(next.id);
    });

  let remaining: Query | undefined = chunks;
  while (remaining) {
    remaining = await deliverFirstOf(remaining);
  }
}

/** Follows one change to a post. Safe to run twice, and in any order. */
export async function spreadPost(context: ServerContext, before: Post | null, after: Post | null) {
  const { db, now } = context;
  if (before?.shareId === after?.shareId) {
    return;
  }
  if (before) {
    // An expired post's items expire with it, on the server and on phones.
    if (expiryOf(before) > now()) {
      await recall(db.collection('feedItems').where('post.shareId', '==', before.shareId));
    }
    await deleteAll(db.collection('encouragements').where('shareId', '==', before.shareId));
  }
  if (after) {
    await fanOut(context, after);
  }
}
