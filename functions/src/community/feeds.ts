import { FieldPath, FieldValue, type Firestore, type Transaction } from 'firebase-admin/firestore';
import * as v from 'valibot';
import { collection } from '../../../libs/domain/collection';
import {
  ALWAYS_ASKED,
  AUTHORS_PER_QUERY,
  feeds,
  type Authors,
} from '../../../libs/domain/community/feed';
import { follows } from '../../../libs/domain/community/people';
import { encouragements, feedPosts, hourOf, type Post } from '../../../libs/domain/community/post';
import { refused } from '../../../libs/ports/errors';
import { deleteAll } from '../core/bulkWrites';
import { collectionOf, docOf, readDoc } from '../core/collections';
import type { ServerContext } from '../core/feature';
import { readMember } from '../core/members';
import { upgradeTakedowns } from './takedowns';

/** The followers whose feeds need fan-out, several hundred to a document, so that it takes few reads. */
export const followerChunks = collection(
  'followerChunks',
  v.object({ ownerId: v.string(), followerIds: v.array(v.string()), size: v.number() }),
);

export const followerChunksOf = (db: Firestore, uid: string) =>
  collectionOf(db, followerChunks).where('ownerId', '==', uid);

/** Puts an author in a member's feed with the hour of their latest post, or with null takes them out. */
export function setFeedAuthor(
  db: Firestore,
  transaction: Transaction,
  ownerId: string,
  authorId: string,
  hour: number | null,
) {
  const authors = { [authorId]: hour ?? FieldValue.delete() };
  transaction.set(docOf(db, feeds, ownerId), { authors }, { merge: true });
}

/** Read without a lock: follows that land at once may overfill the query, which only costs the phone another. */
export async function hasRoomToAlwaysAsk(db: Firestore, ownerId: string) {
  const { authors = {} } = (await readDoc(docOf(db, feeds, ownerId))) ?? {};
  return Object.values(authors).filter(hour => hour === ALWAYS_ASKED).length < AUTHORS_PER_QUERY;
}

/** For up to 30 authors, the hour of each one's latest post, or 0. It asks again for those whom the others crowded out. */
export async function readLatestHours(
  db: Firestore,
  transaction: Transaction,
  authorIds: string[],
): Promise<Authors> {
  const { docs } = await transaction.get(
    collectionOf(db, feedPosts)
      .where('userId', 'in', authorIds)
      .orderBy('createdAt', 'desc')
      .orderBy('postId', 'desc')
      .limit(authorIds.length),
  );
  const posts = docs.map(found => found.data());
  const hours = Object.fromEntries(
    authorIds.map(id => [id, hourOf(posts.find(post => post.userId === id)?.createdAt ?? 0)]),
  );
  const missing = authorIds.filter(id => !posts.some(post => post.userId === id));
  return missing.length > 0 && posts.length === authorIds.length
    ? { ...hours, ...(await readLatestHours(db, transaction, missing)) }
    : hours;
}

/** Tells of a post in each feed that needs it. Each chunk is a transaction, so it cannot undo an unfollow. */
async function fanOut(db: Firestore, { userId: authorId, createdAt }: Post) {
  const hour = hourOf(createdAt);
  const chunks = followerChunksOf(db, authorId).orderBy(FieldPath.documentId()).limit(2);
  const fanOutFirstChunk = (remaining: typeof chunks) =>
    db.runTransaction(async transaction => {
      const [chunk, next] = (await transaction.get(remaining)).docs;
      const followerIds = chunk?.data().followerIds ?? [];
      // A chunk is written whole, so its earliest follower shows whether it has been done.
      const [firstId] = followerIds;
      const first = firstId ? await readDoc(docOf(db, feeds, firstId), transaction) : null;
      if ((first?.authors[authorId] ?? 0) < hour) {
        followerIds.forEach(id => setFeedAuthor(db, transaction, id, authorId, hour));
      }
      return next && chunks.startAt(next.id);
    });

  let remaining: typeof chunks | undefined = chunks;
  while (remaining) {
    remaining = await fanOutFirstChunk(remaining);
  }
}

/** Runs after a post is shared, unshared or deleted. Safe to run twice, and in any order. */
export async function syncFeeds({ db }: ServerContext, before: Post | null, after: Post | null) {
  if (before?.shareId === after?.shareId) {
    return;
  }
  // A prayed post's encouragements expire by themselves.
  if (before?.type === 'reflection') {
    await deleteAll(collectionOf(db, encouragements).where('shareId', '==', before.shareId));
  }
  if (after) {
    await fanOut(db, after);
  }
}

/** Makes a member's feed from their follows, once. Those made in version 1 are in no feed until then. */
export async function buildFeed(context: ServerContext, uid: string) {
  const { db } = context;
  await upgradeTakedowns(context);
  await db.runTransaction(async transaction => {
    const ref = docOf(db, feeds, uid);
    if ((await readDoc(ref, transaction))?.complete) {
      return;
    }
    if (!(await readMember(db, uid, transaction))) {
      throw refused('noAccount');
    }
    const own = await transaction.get(collectionOf(db, follows).where('followerId', '==', uid));
    const accepted = own.docs
      .map(found => found.data())
      .filter(({ status }) => status === 'accepted');
    const fannedOut = accepted.filter(({ chunkId }) => chunkId).map(({ followeeId }) => followeeId);
    const reading = [];
    while (fannedOut.length > 0) {
      reading.push(readLatestHours(db, transaction, fannedOut.splice(0, AUTHORS_PER_QUERY)));
    }
    const authors = Object.fromEntries(
      accepted.map(({ followeeId }) => [followeeId, ALWAYS_ASKED]),
    );
    Object.assign(authors, ...(await Promise.all(reading)));
    transaction.set(ref, { authors, complete: true });
  });
}
