import type { Firestore } from 'firebase-admin/firestore';
import {
  followId,
  follows,
  type FollowStatus,
  type Profile,
} from '../../../libs/domain/community/people';
import { localDateAt } from '../../../libs/domain/localDate';
import type { Member } from '../../../libs/domain/member';
import { streakOf } from '../../../libs/domain/streak';
import { docOf, readDoc } from '../core/collections';
import type { Caller, ServerContext } from '../core/feature';
import { readHistory, readMember } from '../core/members';
import { followRequests } from './followRecords';
import { readRecentPosts } from './posts';

async function isFollowing(db: Firestore, followerId: string, followeeId: string) {
  const follow = await readDoc(docOf(db, follows, followId(followerId, followeeId)));
  return follow?.status === 'accepted';
}

/** `maySee` is the same test as the rule on `feedPosts`. */
export async function readAccess(db: Firestore, viewer: Caller, authorId: string, author: Member) {
  const followed = await isFollowing(db, viewer.uid, authorId);
  const blocked =
    author.blockedIds.includes(viewer.uid) || viewer.member.blockedIds.includes(authorId);
  const needsNoFollow =
    viewer.uid === authorId ||
    !author.isPrivate ||
    author.groupIds.some(id => viewer.member.groupIds.includes(id));
  return { followed, maySee: !blocked && (followed || needsNoFollow) };
}

async function incomingStatus(
  db: Firestore,
  followerId: string,
  uid: string,
): Promise<FollowStatus> {
  if (await isFollowing(db, followerId, uid)) {
    return 'accepted';
  }
  const request = await docOf(db, followRequests, followId(followerId, uid)).get();
  return request.exists ? 'pending' : 'none';
}

/** A blocked viewer gets the same answer as a stranger who views a private member. */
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
