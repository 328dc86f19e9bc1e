import type { Firestore, Query } from 'firebase-admin/firestore';
import { profiles } from '../../../libs/domain/community/nameSearch';
import {
  follows,
  PEOPLE_PAGE_SIZE,
  type FollowStatus,
  type PeopleList,
  type PeoplePage,
} from '../../../libs/domain/community/people';
import { collectionOf, docOf, parseSnapshot } from '../core/collections';
import type { Caller } from '../core/feature';
import { followRequests } from './followRecords';

/** A page of ids, and one more if there is a page after it. */
async function readPageOfIds(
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
  const pageOf = async <Data>(query: Query<Data>, field: keyof Data & string) => {
    const page = await query
      .orderBy(field)
      .startAt(from)
      .limit(PEOPLE_PAGE_SIZE + 1)
      .get();
    return page.docs.map(snapshot => snapshot.data());
  };
  if (list === 'following') {
    const page = await pageOf(
      collectionOf(db, follows).where('followerId', '==', uid),
      'followeeId',
    );
    return page.map(({ followeeId, status }) => ({ uid: followeeId, status }));
  }
  const incoming: Query<{ followerId: string }> =
    list === 'followers'
      ? collectionOf(db, follows).where('followeeId', '==', uid).where('status', '==', 'accepted')
      : collectionOf(db, followRequests).where('followeeId', '==', uid);
  return (await pageOf(incoming, 'followerId')).map(({ followerId }) => ({ uid: followerId }));
}

/** Names are looked up here, so that a rename has no follows to rewrite. */
export async function readPeople(
  db: Firestore,
  caller: Caller,
  list: PeopleList,
  from: string | null,
): Promise<PeoplePage> {
  const page = await readPageOfIds(db, caller, list, from ?? '');
  const refs = page.slice(0, PEOPLE_PAGE_SIZE).map(({ uid }) => docOf(db, profiles, uid));
  const found = refs.length > 0 ? await db.getAll(...refs) : [];
  const people = page.flatMap((person, index) => {
    const profile = parseSnapshot(profiles, found[index]);
    return profile ? [{ ...person, displayName: profile.displayName }] : [];
  });
  return { people, next: page[PEOPLE_PAGE_SIZE]?.uid ?? null };
}
