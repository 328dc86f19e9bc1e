import { Timestamp, type Firestore, type Transaction } from 'firebase-admin/firestore';
import { withEntry, type ActivityEntry } from '../../../libs/domain/community/activity';
import {
  encouragementId,
  type Encouragement,
  type PostKey,
} from '../../../libs/domain/community/post';
import type { ServerContext } from '../core/context';
import { readMember } from '../core/members';
import { openActivity } from './activity';
import type { CommunityAdapters } from './adapters';
import { postIn } from './posts';

/** Null once this sharing of the post has ended. Counting afresh leaves nothing to drift. */
async function openCount(
  { db, now }: ServerContext,
  transaction: Transaction,
  { postId, shareId }: PostKey,
) {
  const snapshot = await transaction.get(db.doc(`feedPosts/${postId}`));
  const post = postIn(snapshot);
  if (post?.shareId !== shareId) {
    return null;
  }
  const given = db.collection('encouragements').where('shareId', '==', shareId);
  const { count } = (await transaction.get(given.count())).data();
  return {
    post,
    save(change = 0) {
      // Also when the count is unchanged: a phone waits for a later `countedAt` to know that its tap was seen.
      transaction.update(snapshot.ref, {
        encourageCount: count + change,
        countedAt: Timestamp.fromMillis(Math.max(now(), (post.countedAt ?? 0) + 1)),
      });
    },
  };
}

const refOf = (db: Firestore, { shareId, userId }: Encouragement) =>
  db.doc(`encouragements/${encouragementId(shareId, userId)}`);

/**
 * Brings a post's count and its author's Activity in line with one encouragement, given or taken
 * back. Only the run that first adds the entry sends a notification.
 */
export async function settleEncouragement(
  context: ServerContext & CommunityAdapters,
  encouragement: Encouragement,
) {
  const { db, push } = context;
  const { userId: actorId, createdAt } = encouragement;
  const ref = refOf(db, encouragement);
  const news = await db.runTransaction(async transaction => {
    const count = await openCount(context, transaction, encouragement);
    if (!count) {
      return null;
    }
    const { userId: authorId, type } = count.post;
    const [{ exists: given }, actor, author, activity] = await Promise.all([
      transaction.get(ref),
      readMember(db, actorId, transaction),
      readMember(db, authorId, transaction),
      openActivity(db, transaction, authorId),
    ]);
    count.save();
    const told = activity.entries.some(({ id }) => id === ref.id);
    if (told) {
      activity.save(
        activity.entries.map(entry =>
          entry.id === ref.id ? { ...entry, withdrawn: !given } : entry,
        ),
      );
    }
    if (told || !given || !actor || !author || author.blockedIds.includes(actorId)) {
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
    // One too old to stay on the list may have been on it before.
    return entries.includes(entry) ? { authorId, actorName: actor.displayName } : null;
  });
  if (news) {
    await push.send(news.authorId, {
      kind: 'encouragement',
      title: 'Daywick',
      body: `${news.actorName} encouraged you.`,
    });
  }
}

/** Deletes an encouragement and lowers its post's count in one commit. */
export function eraseEncouragement(context: ServerContext, encouragement: Encouragement) {
  const { db } = context;
  return db.runTransaction(async transaction => {
    const count = await openCount(context, transaction, encouragement);
    const { ref, exists } = await transaction.get(refOf(db, encouragement));
    count?.save(exists ? -1 : 0);
    transaction.delete(ref);
  });
}
