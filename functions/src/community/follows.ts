import { FieldValue } from 'firebase-admin/firestore';
import { withEntry } from '../../../libs/domain/community/activity';
import { MAX_BLOCKED, type FollowStatus } from '../../../libs/domain/community/people';
import { refused } from '../../../libs/ports/errors';
import type { ServerContext } from '../core/context';
import { readMember } from '../core/members';
import { openActivity } from './activity';
import { itemsFrom, recall } from './feedItems';
import { openFollow } from './followRecords';

const recallBetween = ({ db }: ServerContext, followerId: string, followeeId: string) =>
  recall(itemsFrom(db, followeeId).where('ownerId', '==', followerId));

/** To someone who is blocked, this goes exactly as a request to a private member does. */
export function startFollow(context: ServerContext, followerId: string, followeeId: string) {
  const { db, now } = context;
  return db.runTransaction<FollowStatus>(async transaction => {
    const [follower, followee, follow, activity] = await Promise.all([
      readMember(db, followerId, transaction),
      readMember(db, followeeId, transaction),
      openFollow(context, transaction, followerId, followeeId),
      openActivity(db, transaction, followeeId),
    ]);
    if (
      !follower ||
      !followee ||
      followerId === followeeId ||
      follower.blockedIds.includes(followeeId)
    ) {
      throw refused('cannotFollow');
    }
    const heard = !followee.blockedIds.includes(followerId);
    const status = heard && !followee.isPrivate ? 'accepted' : 'pending';
    if (follow.status === 'accepted' || follow.status === status) {
      return follow.status;
    }
    if (status === 'accepted') {
      await follow.accept();
    } else {
      follow.ask({ heard });
    }
    if (heard) {
      activity.save(
        withEntry(activity.entries, {
          id: follow.id,
          kind: status === 'accepted' ? 'follower' : 'request',
          actorId: followerId,
          actorName: follower.displayName,
          createdAt: now(),
        }),
      );
    }
    return status;
  });
}

/** Declining changes nothing that the sender can read. */
export function settleRequest(
  context: ServerContext,
  followerId: string,
  followeeId: string,
  accept: boolean,
) {
  const { db, now } = context;
  return db.runTransaction(async transaction => {
    const [follower, followee, follow, own, theirs] = await Promise.all([
      readMember(db, followerId, transaction),
      readMember(db, followeeId, transaction),
      openFollow(context, transaction, followerId, followeeId),
      openActivity(db, transaction, followeeId),
      openActivity(db, transaction, followerId),
    ]);
    if (!accept || !follow.waiting || !follower || !followee) {
      follow.dropRequest();
      own.save(own.entries.filter(({ id, kind }) => id !== follow.id || kind !== 'request'));
      return;
    }
    await follow.accept();
    own.save(
      own.entries.map(entry => (entry.id === follow.id ? { ...entry, kind: 'follower' } : entry)),
    );
    theirs.save(
      withEntry(theirs.entries, {
        id: follow.id,
        kind: 'accepted',
        actorId: followeeId,
        actorName: followee.displayName,
        createdAt: now(),
      }),
    );
  });
}

/** Cancels a request, unfollows, or removes a follower. */
export async function endFollow(context: ServerContext, followerId: string, followeeId: string) {
  const { db } = context;
  await db.runTransaction(async transaction => {
    const [follow, activity] = await Promise.all([
      openFollow(context, transaction, followerId, followeeId),
      openActivity(db, transaction, followeeId),
    ]);
    follow.end();
    activity.save(activity.entries.filter(({ id }) => id !== follow.id));
  });
  await recallBetween(context, followerId, followeeId);
}

/** To the other person, this looks like an unfollow and a removal. */
export async function block(context: ServerContext, uid: string, otherId: string) {
  const { db } = context;
  await db.runTransaction(async transaction => {
    const [member, other, outgoing, incoming, own, theirs] = await Promise.all([
      readMember(db, uid, transaction),
      readMember(db, otherId, transaction),
      openFollow(context, transaction, uid, otherId),
      openFollow(context, transaction, otherId, uid),
      openActivity(db, transaction, uid),
      openActivity(db, transaction, otherId),
    ]);
    if (!member || !other || uid === otherId) {
      throw refused('personNotFound');
    }
    if (member.blockedIds.filter(id => id !== otherId).length >= MAX_BLOCKED) {
      throw refused('tooManyBlocked');
    }
    transaction.update(db.doc(`users/${uid}`), { blockedIds: FieldValue.arrayUnion(otherId) });
    outgoing.end();
    if (incoming.status === 'accepted') {
      incoming.end();
    } else {
      incoming.dropRequest();
    }
    own.save(own.entries.filter(entry => entry.actorId !== otherId));
    theirs.save(theirs.entries.filter(({ id }) => id !== outgoing.id));
  });
  await Promise.all([recallBetween(context, uid, otherId), recallBetween(context, otherId, uid)]);
}

export async function unblock({ db }: ServerContext, uid: string, otherId: string) {
  await db.doc(`users/${uid}`).update({ blockedIds: FieldValue.arrayRemove(otherId) });
}
