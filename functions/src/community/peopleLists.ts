import type { Firestore } from 'firebase-admin/firestore';
import {
  PEOPLE_PAGE_SIZE,
  type Follow,
  type FollowStatus,
  type PeopleList,
  type PeoplePage,
} from '../../../libs/domain/community/people';
import type { Caller } from '../core/feature';

/** A page of ids, and one more if there is a page after it. */
async function readListed(
  db: Firestore,
  { uid, member }: Caller,
  list: PeopleList,
  from: string,
): Promise<{ uid: string; status?: FollowStatus }[]> {
  if (list === 'blocked') {
    return member.blockedIds
      .filter(id => id >= from)
      .sort()
      .map(id => ({ uid: id }));
  }
  const follows = db.collection('follows');
  const query = {
    following: follows.where('followerId', '==', uid),
    followers: follows.where('followeeId', '==', uid).where('status', '==', 'accepted'),
    requests: db.collection('followRequests').where('followeeId', '==', uid),
  }[list];
  const { docs } = await query
    .orderBy(list === 'following' ? 'followeeId' : 'followerId')
    .startAt(from)
    .limit(PEOPLE_PAGE_SIZE + 1)
    .get();
  return docs.map(snapshot => {
    const { followerId, followeeId, status } = snapshot.data() as Follow;
    return list === 'following' ? { uid: followeeId, status } : { uid: followerId };
  });
}

/** Names are looked up here, so that a rename has no follows to rewrite. */
export async function readPeople(
  db: Firestore,
  caller: Caller,
  list: PeopleList,
  from: string | null,
): Promise<PeoplePage> {
  const listed = await readListed(db, caller, list, from ?? '');
  const named = await Promise.all(
    listed.slice(0, PEOPLE_PAGE_SIZE).map(async person => {
      const profile = await db.doc(`profiles/${person.uid}`).get();
      return profile.exists
        ? [{ ...person, displayName: profile.get('displayName') as string }]
        : [];
    }),
  );
  return { people: named.flat(), next: listed[PEOPLE_PAGE_SIZE]?.uid ?? null };
}
