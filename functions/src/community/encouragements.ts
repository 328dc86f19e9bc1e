import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { withEntry, type ActivityEntry } from '../../../libs/domain/community/activity';
import {
  encouragementId,
  encouragements,
  feedPosts,
  type Encouragement,
  type PostKey,
} from '../../../libs/domain/community/post';
import { collectionOf, docOf, toUpdate } from '../core/collections';
import type { ServerContext } from '../core/feature';
import { readMember } from '../core/members';
import { loadActivity } from '../core/activity';
import type { CommunityAdapters } from './adapters';
import { readPost } from './posts';

/** Counts from scratch, so a repeated trigger cannot skew the total. Null if the post was unshared. */
async function loadCount(
  { db, now }: ServerContext,
  transaction: Transaction,
  { postId, shareId }: PostKey,
) {
  const post = await readPost(db, postId, transaction);
  if (post?.shareId !== shareId) {
    return null;
  }
  const given = collectionOf(db, encouragements).where('shareId', '==', shareId);
  const { count } = (await transaction.get(given.count())).data();
  return {
    post,
    save(change = 0) {
      // Also when the count is unchanged: a phone waits for a later `countedAt` to know that its tap was seen.
      const countedAt = Math.max(now(), (post.countedAt ?? 0) + 1);
      transaction.update(
        docOf(db, feedPosts, postId),
        toUpdate(feedPosts, { encourageCount: count + change, countedAt }),
      );
    },
  };
}

const refOf = (db: Firestore, { shareId, userId }: Encouragement) =>
  docOf(db, encouragements, encouragementId(shareId, userId));

/**
 * Updates a post's count and its author's Activity after an encouragement is given or taken
 * back. Only the run that first adds the entry sends a notification.
 */
export async function countEncouragements(
  context: ServerContext & CommunityAdapters,
  encouragement: Encouragement,
) {
  const { db, push } = context;
  const { userId: actorId, createdAt } = encouragement;
  const ref = refOf(db, encouragement);
  const notification = await db.runTransaction(async transaction => {
    const count = await loadCount(context, transaction, encouragement);
    if (!count) {
      return null;
    }
    const { userId: authorId, type } = count.post;
    const [{ exists: given }, actor, author, activity] = await Promise.all([
      transaction.get(ref),
      readMember(db, actorId, transaction),
      readMember(db, authorId, transaction),
      loadActivity(db, transaction, authorId),
    ]);
    count.save();
    const isInActivity = activity.entries.some(({ id }) => id === ref.id);
    if (isInActivity) {
      activity.save(
        activity.entries.map(entry =>
          entry.id === ref.id ? { ...entry, withdrawn: !given } : entry,
        ),
      );
    }
    if (isInActivity || !given || !actor || !author || author.blockedIds.includes(actorId)) {
      return null;
    }
    const entry: ActivityEntry = {
      id: ref.id,
      kind: type === 'prayed' ? 'encouragedPrayer' : 'encouragedReflection',
      actorId,
      actorName: actor.displayName,
      createdAt,
      withdrawn: false,
    };
    const entries = withEntry(activity.entries, entry);
    activity.save(entries);
    // An entry too old to fit on the list may have been notified already, before it dropped off.
    return entries.includes(entry) ? { authorId, actorName: actor.displayName } : null;
  });
  if (notification) {
    await push.send(notification.authorId, {
      kind: 'encouragement',
      title: 'Daywick',
      body: `${notification.actorName} encouraged you.`,
    });
  }
}

/** Deletes an encouragement and lowers its post's count in one commit. */
export function eraseEncouragement(context: ServerContext, encouragement: Encouragement) {
  const { db } = context;
  return db.runTransaction(async transaction => {
    const count = await loadCount(context, transaction, encouragement);
    const { ref, exists } = await transaction.get(refOf(db, encouragement));
    count?.save(exists ? -1 : 0);
    transaction.delete(ref);
  });
}
