import type { Firestore } from 'firebase-admin/firestore';
import { followId, type FollowStatus, type Profile } from '../../../libs/domain/community/people';
import { localDateAt } from '../../../libs/domain/localDate';
import type { Member } from '../../../libs/domain/member';
import { streakOf } from '../../../libs/domain/streak';
import type { ServerContext } from '../core/context';
import type { Caller } from '../core/feature';
import { readMember } from '../core/members';
import { readHistory } from '../streak/readHistory';
import { readRecentPosts } from './posts';

async function follows(db: Firestore, followerId: string, followeeId: string) {
  const follow = await db.doc(`follows/${followId(followerId, followeeId)}`).get();
  return follow.get('status') === 'accepted';
}

/** `maySee` is the same test as the rule on `feedPosts`. */
export async function readAccess(db: Firestore, viewer: Caller, authorId: string, author: Member) {
  const followed = await follows(db, viewer.uid, authorId);
  const blocked =
    author.blockedIds.includes(viewer.uid) || viewer.member.blockedIds.includes(authorId);
  const welcome =
    viewer.uid === authorId ||
    !author.isPrivate ||
    author.groupIds.some(id => viewer.member.groupIds.includes(id));
  return { followed, maySee: !blocked && (followed || welcome) };
}

async function incomingStatus(
  db: Firestore,
  followerId: string,
  uid: string,
): Promise<FollowStatus> {
  if (await follows(db, followerId, uid)) {
    return 'accepted';
  }
  const request = await db.doc(`followRequests/${followId(followerId, uid)}`).get();
  return request.exists ? 'pending' : 'none';
}

/** Someone who is blocked gets just what a stranger gets of a private member. */
export async function readProfile(
  { db, now }: ServerContext,
  viewer: Caller,
  uid: string,
): Promise<Profile | null> {
  const [member, incoming] = await Promise.all([
    readMember(db, uid),
    incomingStatus(db, uid, viewer.uid),
  ]);
  if (!member) {
    return null;
  }
  const { followed, maySee } = await readAccess(db, viewer, uid, member);
  const person = { uid, displayName: member.displayName, incoming, followed };
  if (!maySee) {
    return { ...person, isPrivate: true, practice: null, posts: [] };
  }
  const [history, posts] = await Promise.all([readHistory(db, uid), readRecentPosts(db, uid)]);
  const { current, longest } = streakOf(history, localDateAt(now(), member.timeZone));
  return {
    ...person,
    isPrivate: member.isPrivate,
    practice: { tradition: member.tradition, streak: current, longest },
    posts,
  };
}
