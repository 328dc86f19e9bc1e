import { FieldValue, Timestamp, type Transaction } from 'firebase-admin/firestore';
import { followId, type FollowStatus } from '../../../libs/domain/community/people';
import type { ServerContext } from '../core/context';
import { chunksOf, deliver } from './feedItems';
import { readRecentPosts } from './posts';

/** Fan-out reads one `followerChunks` document for this many followers. */
export const CHUNK_SIZE = 400;

/**
 * One member's follow of another, inside a transaction. The follower can read the `follows`
 * document, so whether a request is really waiting is kept apart, in `followRequests`.
 */
export async function openFollow(
  context: ServerContext,
  transaction: Transaction,
  followerId: string,
  followeeId: string,
) {
  const { db, now } = context;
  const id = followId(followerId, followeeId);
  const [follow, request] = await Promise.all([
    transaction.get(db.doc(`follows/${id}`)),
    transaction.get(db.doc(`followRequests/${id}`)),
  ]);
  const status = (follow.get('status') ?? 'none') as FollowStatus;
  const record = { followerId, followeeId, createdAt: Timestamp.fromMillis(now()) };

  function dropRequest() {
    if (request.exists) {
      transaction.delete(request.ref);
    }
  }

  return {
    id,
    status,
    waiting: request.exists,
    dropRequest,

    ask({ heard }: { heard: boolean }) {
      transaction.set(follow.ref, { ...record, status: 'pending' });
      if (heard) {
        transaction.set(request.ref, record);
      }
    },

    /** Reads before it writes, so it must be the transaction's first write. */
    async accept() {
      const [posts, roomy] = await Promise.all([
        readRecentPosts(db, followeeId, transaction),
        transaction.get(chunksOf(db, followeeId).where('size', '<', CHUNK_SIZE).limit(1)),
      ]);
      const chunk = roomy.docs[0]?.ref ?? db.collection('followerChunks').doc();
      transaction.set(
        chunk,
        {
          ownerId: followeeId,
          followerIds: FieldValue.arrayUnion(followerId),
          size: FieldValue.increment(1),
        },
        { merge: true },
      );
      transaction.set(follow.ref, { ...record, status: 'accepted', chunkId: chunk.id });
      dropRequest();
      posts.forEach(post => deliver(context, transaction, followerId, post));
    },

    end() {
      if (status === 'accepted') {
        transaction.update(db.doc(`followerChunks/${follow.get('chunkId')}`), {
          followerIds: FieldValue.arrayRemove(followerId),
          size: FieldValue.increment(-1),
        });
      }
      transaction.delete(follow.ref);
      dropRequest();
    },
  };
}
