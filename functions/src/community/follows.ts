import { FieldValue } from 'firebase-admin/firestore';
import { withEntry } from '../../../libs/domain/community/activity';
import { MAX_BLOCKED, type FollowStatus } from '../../../libs/domain/community/people';
import { DAY_MS } from '../../../libs/domain/localDate';
import { users } from '../../../libs/domain/member';
import { refused } from '../../../libs/ports/errors';
import { collectionOf, docOf, readDoc, toUpdate } from '../core/collections';
import type { ServerContext } from '../core/feature';
import { readMember, updateMember } from '../core/members';
import { loadActivity } from '../core/activity';
import { followDeclines, followRequests, loadFollow } from './followRecords';

const COOLING_OFF_MS = 7 * DAY_MS;

/** Someone who is blocked or was just declined sees the same pending request as anyone who asks a private member. */
export function startFollow(context: ServerContext, followerId: string, followeeId: string) {
  const { db, now } = context;
  return db.runTransaction<FollowStatus>(async transaction => {
    const [follower, followee, follow, activity] = await Promise.all([
      readMember(db, followerId, transaction),
      readMember(db, followeeId, transaction),
      loadFollow(context, transaction, followerId, followeeId),
      loadActivity(db, transaction, followeeId),
    ]);
    if (
      !follower ||
      !followee ||
      followerId === followeeId ||
      follower.blockedIds.includes(followeeId)
    ) {
      throw refused('cannotFollow');
    }
    const isBlocked = followee.blockedIds.includes(followerId);
    const status = !isBlocked && !followee.isPrivate ? 'accepted' : 'pending';
    if (follow.status === 'accepted' || follow.status === status) {
      return follow.status;
    }
    const decline = await readDoc(docOf(db, followDeclines, follow.id), transaction);
    const notify = status === 'accepted' || (!isBlocked && (decline?.expiresAt ?? 0) <= now());
    if (status === 'accepted') {
      await follow.accept();
    } else {
      follow.sendRequest({ notify });
    }
    if (notify) {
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
export function answerFollowRequest(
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
      loadFollow(context, transaction, followerId, followeeId),
      loadActivity(db, transaction, followeeId),
      loadActivity(db, transaction, followerId),
    ]);
    if (!accept && follow.waiting) {
      const expiresAt = now() + COOLING_OFF_MS;
      transaction.set(docOf(db, followDeclines, follow.id), { followerId, followeeId, expiresAt });
    }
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

/** For a member who has turned public. It stops if they turn private again, and a retry carries on. */
export async function acceptWaitingRequests(context: ServerContext, uid: string) {
  const { db } = context;
  const waiting = collectionOf(db, followRequests).where('followeeId', '==', uid).limit(1);
  for (;;) {
    const [request] = (await waiting.get()).docs;
    if (!request || (await readMember(db, uid))?.isPrivate !== false) {
      return;
    }
    await answerFollowRequest(context, request.data().followerId, uid, true);
  }
}

/** Cancels a request, unfollows, or removes a follower. With `requestOnly`, an accepted follow stays. */
export function endFollow(
  context: ServerContext,
  followerId: string,
  followeeId: string,
  requestOnly = false,
) {
  const { db } = context;
  return db.runTransaction<FollowStatus>(async transaction => {
    const [follow, activity] = await Promise.all([
      loadFollow(context, transaction, followerId, followeeId),
      loadActivity(db, transaction, followeeId),
    ]);
    if (requestOnly && follow.status === 'accepted') {
      return 'accepted';
    }
    follow.end();
    activity.save(activity.entries.filter(({ id }) => id !== follow.id));
    return 'none';
  });
}

/** To the other person, this looks like an unfollow and a removal. */
export async function block(context: ServerContext, uid: string, otherId: string) {
  const { db } = context;
  await db.runTransaction(async transaction => {
    const [member, other, outgoing, incoming, own, theirs] = await Promise.all([
      readMember(db, uid, transaction),
      readMember(db, otherId, transaction),
      loadFollow(context, transaction, uid, otherId),
      loadFollow(context, transaction, otherId, uid),
      loadActivity(db, transaction, uid),
      loadActivity(db, transaction, otherId),
    ]);
    if (!member || !other || uid === otherId) {
      throw refused('personNotFound');
    }
    if (member.blockedIds.filter(id => id !== otherId).length >= MAX_BLOCKED) {
      throw refused('tooManyBlocked');
    }
    updateMember(db, transaction, uid, { blockedIds: FieldValue.arrayUnion(otherId) });
    outgoing.end();
    if (incoming.status === 'accepted') {
      incoming.end();
    } else {
      incoming.dropRequest();
    }
    own.save(own.entries.filter(entry => entry.actorId !== otherId));
    theirs.save(theirs.entries.filter(({ id }) => id !== outgoing.id));
  });
}

export async function unblock({ db }: ServerContext, uid: string, otherId: string) {
  await docOf(db, users, uid).update(
    toUpdate(users, { blockedIds: FieldValue.arrayRemove(otherId) }),
  );
}
