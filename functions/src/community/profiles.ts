import type { Firestore } from 'firebase-admin/firestore';
import {
  followId,
  follows,
  type FollowStatus,
  type Profile,
} from '../../../libs/domain/community/people';
import type { Member } from '../../../libs/domain/member';
import { streakOf } from '../../../libs/domain/streak';
import { dateFor } from '../../../libs/domain/zoneDrift';
import { docOf, readDoc } from '../core/collections';
import type { Caller, ServerContext } from '../core/feature';
import { readHistory, readMember } from '../core/members';
import { followRequests } from './followRecords';

async function followStatus(
  db: Firestore,
  followerId: string,
  followeeId: string,
): Promise<FollowStatus> {
  return (await readDoc(docOf(db, follows, followId(followerId, followeeId))))?.status ?? 'none';
}

function needsNoFollow(viewer: Caller, authorId: string, author: Member) {
  const blocked =
    author.blockedIds.includes(viewer.uid) || viewer.member.blockedIds.includes(authorId);
  const sharesGroup = author.groupIds.some(
    id => viewer.member.groupIds.includes(id) && !author.hiddenGroupIds.includes(id),
  );
  return !blocked && (viewer.uid === authorId || !author.isPrivate || sharesGroup);
}

/** The same test as the rule on `feedPosts`. A block ends follows, so a follower needs no second read. */
export async function maySee(db: Firestore, viewer: Caller, authorId: string) {
  if ((await followStatus(db, viewer.uid, authorId)) === 'accepted') {
    return true;
  }
  const author = await readMember(db, authorId);
  return author !== null && needsNoFollow(viewer, authorId, author);
}

async function incomingStatus(
  db: Firestore,
  followerId: string,
  uid: string,
): Promise<FollowStatus> {
  if ((await followStatus(db, followerId, uid)) === 'accepted') {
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
  const [member, incoming, status] = await Promise.all([
    readMember(db, uid),
    incomingStatus(db, uid, viewer.uid),
    followStatus(db, viewer.uid, uid),
  ]);
  if (!member) {
    return null;
  }
  const person = { uid, displayName: member.displayName, incoming, status };
  if (status !== 'accepted' && !needsNoFollow(viewer, uid, member)) {
    return { ...person, isPrivate: true, practice: null };
  }
  const history = await readHistory(db, uid);
  const { current, longest } = streakOf(history, dateFor(member, now()));
  return {
    ...person,
    isPrivate: member.isPrivate,
    practice: { tradition: member.tradition, streak: current, longest },
  };
}
