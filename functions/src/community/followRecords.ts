import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import * as v from 'valibot';
import { collection, instant } from '../../../libs/domain/collection';
import { ALWAYS_ASKED } from '../../../libs/domain/community/feed';
import { followId, follows, type FollowStatus } from '../../../libs/domain/community/people';
import { collectionOf, docOf, toUpdate } from '../core/collections';
import type { ServerContext } from '../core/feature';
import {
  followerChunks,
  followerChunksOf,
  hasRoomToAlwaysAsk,
  readLatestHours,
  setFeedAuthor,
} from './feeds';

/** Fan-out reads one `followerChunks` document for this many followers. */
export const CHUNK_SIZE = 400;

/**
 * Requests that await an answer. They are kept apart from `follows`, which the follower can read,
 * so that nobody can tell that they were declined or blocked.
 */
export const followRequests = collection(
  'followRequests',
  v.object({ followerId: v.string(), followeeId: v.string(), createdAt: instant }),
);

/** A request that was declined. Until it expires, asking again reaches nobody. */
export const followDeclines = collection(
  'followDeclines',
  v.object({ followerId: v.string(), followeeId: v.string(), expiresAt: instant }),
);

/** Reads one member's follow of another in a transaction, and gives the ways to change it. */
export async function loadFollow(
  context: ServerContext,
  transaction: Transaction,
  followerId: string,
  followeeId: string,
) {
  const { db, now } = context;
  const id = followId(followerId, followeeId);
  const [follow, request] = await Promise.all([
    transaction.get(docOf(db, follows, id)),
    transaction.get(docOf(db, followRequests, id)),
  ]);
  const saved = follow.data();
  const status: FollowStatus = saved?.status ?? 'none';
  const record = { followerId, followeeId, createdAt: now() };

  function dropRequest() {
    if (request.exists) {
      transaction.delete(request.ref);
    }
  }

  async function acceptWithFanOut() {
    const [{ [followeeId]: latestHour = 0 }, chunksWithRoom] = await Promise.all([
      readLatestHours(db, transaction, [followeeId]),
      transaction.get(followerChunksOf(db, followeeId).where('size', '<', CHUNK_SIZE).limit(1)),
    ]);
    const chunk = chunksWithRoom.docs[0]?.ref ?? collectionOf(db, followerChunks).doc();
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
    setFeedAuthor(db, transaction, followerId, followeeId, latestHour);
  }

  return {
    id,
    status,
    waiting: request.exists,
    dropRequest,

    /** Without `notify`, the follower sees a pending request that the other member never gets. */
    sendRequest({ notify }: { notify: boolean }) {
      transaction.set(follow.ref, { ...record, status: 'pending' });
      if (notify) {
        transaction.set(request.ref, record);
      }
    },

    /** Reads before it writes, so it must be the transaction's first write. */
    async accept() {
      if (await hasRoomToAlwaysAsk(db, followerId)) {
        transaction.set(follow.ref, { ...record, status: 'accepted' });
        setFeedAuthor(db, transaction, followerId, followeeId, ALWAYS_ASKED);
      } else {
        await acceptWithFanOut();
      }
      dropRequest();
    },

    end() {
      if (status === 'accepted') {
        setFeedAuthor(db, transaction, followerId, followeeId, null);
      }
      if (saved?.chunkId) {
        transaction.update(
          docOf(db, followerChunks, saved.chunkId),
          toUpdate(followerChunks, {
            followerIds: FieldValue.arrayRemove(followerId),
            size: FieldValue.increment(-1),
          }),
        );
      }
      transaction.delete(follow.ref);
      dropRequest();
    },
  };
}
