import {
  FieldPath,
  FieldValue,
  type Firestore,
  type Query,
  type Transaction,
} from 'firebase-admin/firestore';
import * as v from 'valibot';
import { collection } from '../../../libs/domain/collection';
import { feedItems } from '../../../libs/domain/community/feed';
import { encouragements, FEED_LIFETIME_MS, type Post } from '../../../libs/domain/community/post';
import { HOUR_MS, MINUTE_MS } from '../../../libs/domain/localDate';
import { deleteAll, updateAll } from '../core/bulkWrites';
import { collectionOf, docOf, toUpdate } from '../core/collections';
import type { ServerContext } from '../core/feature';
import { readPost } from './posts';

/** A prayed post is dated up to an hour before it was made. */
const FRESH_MS = HOUR_MS + MINUTE_MS;

/** A member's followers, several hundred to a document, so that fan-out needs few reads. */
export const followerChunks = collection(
  'followerChunks',
  v.object({ ownerId: v.string(), followerIds: v.array(v.string()), size: v.number() }),
);

export const followerChunksOf = (db: Firestore, uid: string) =>
  collectionOf(db, followerChunks).where('ownerId', '==', uid);

export const feedItemsBy = (db: Firestore, authorId: string) =>
  collectionOf(db, feedItems).where('post.authorId', '==', authorId);

const expiryOf = (post: Post) => post.createdAt + FEED_LIFETIME_MS;

/** Puts a post in a member's feed: on top if it is fresh, and otherwise at its own time. */
export function addFeedItem(
  { db, now }: ServerContext,
  transaction: Transaction,
  ownerId: string,
  post: Post,
) {
  const { postId, shareId, userId: authorId, createdAt } = post;
  if (expiryOf(post) > now()) {
    const id = `${ownerId}_${shareId}`;
    transaction.set(docOf(db, feedItems, id), {
      id,
      ownerId,
      post: { postId, shareId, authorId },
      changedAt: FieldValue.serverTimestamp(),
      expiresAt: expiryOf(post),
      ...(Math.abs(now() - createdAt) > FRESH_MS && { postedAt: createdAt }),
    });
  }
}

/** Empties feed items, which tells phones to drop their copies. The rules have already ended access. */
export function clearFeedItems(items: Query) {
  return updateAll(
    items,
    toUpdate(feedItems, {
      post: null,
      postedAt: FieldValue.delete(),
      changedAt: FieldValue.serverTimestamp(),
    }),
  );
}

/** Adds a post to its followers' feeds. Each chunk is a transaction, so nothing is added after an unfollow, unshare or deletion. */
async function fanOut(context: ServerContext, post: Post) {
  const { db } = context;
  const chunks = followerChunksOf(db, post.userId).orderBy(FieldPath.documentId()).limit(2);
  const fanOutFirstChunk = (remaining: typeof chunks) =>
    db.runTransaction(async transaction => {
      const [chunk, next] = (await transaction.get(remaining)).docs;
      const current = chunk && (await readPost(db, post.postId, transaction));
      if (!chunk || current?.shareId !== post.shareId) {
        return undefined;
      }
      for (const followerId of chunk.data().followerIds) {
        addFeedItem(context, transaction, followerId, post);
      }
      return next && chunks.startAt(next.id);
    });

  let remaining: typeof chunks | undefined = chunks;
  while (remaining) {
    remaining = await fanOutFirstChunk(remaining);
  }
}

/** Updates feeds after a post is shared, unshared or deleted. Safe to run twice, and in any order. */
export async function syncFeeds(context: ServerContext, before: Post | null, after: Post | null) {
  const { db, now } = context;
  if (before?.shareId === after?.shareId) {
    return;
  }
  if (before) {
    // An expired post's items expire with it, on the server and on phones.
    if (expiryOf(before) > now()) {
      await clearFeedItems(collectionOf(db, feedItems).where('post.shareId', '==', before.shareId));
    }
    await deleteAll(collectionOf(db, encouragements).where('shareId', '==', before.shareId));
  }
  if (after) {
    await fanOut(context, after);
  }
}
