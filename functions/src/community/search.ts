import { FieldValue, type Firestore, type QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { profiles, searchKeyOf, searchProfileOf } from '../../../libs/domain/community/nameSearch';
import {
  follows,
  PEOPLE_PAGE_SIZE,
  type ListedPerson,
} from '../../../libs/domain/community/people';
import { foldText } from '../../../libs/domain/text';
import { drain } from '../core/bulkWrites';
import { collectionOf } from '../core/collections';
import type { ServerContext } from '../core/feature';
import { countUse } from '../core/hourlyLimit';
import { publicName } from '../core/members';

const SEARCHES = { name: 'search', perHour: 100, refusal: 'tooManySearches' };

/** The keys that version 1 let each phone write. They only ever say which profiles to upgrade. */
const OLD_KEYS = ['nameLower', 'lastNameLower'] as const;
const UPGRADES_PER_SEARCH = 100;

const oldProfiles = (db: Firestore, key: (typeof OLD_KEYS)[number] = 'nameLower') =>
  db.collection(profiles.name).orderBy(key).limit(UPGRADES_PER_SEARCH);

/** A write fails if someone else has upgraded, renamed or deleted the profile meanwhile. */
const upgrade = (page: QueryDocumentSnapshot[]) =>
  Promise.allSettled(
    page.map(old =>
      old.ref.update(
        {
          ...searchProfileOf(publicName(old.get('displayName'))),
          ...Object.fromEntries(OLD_KEYS.map(key => [key, FieldValue.delete()])),
        },
        { lastUpdateTime: old.updateTime },
      ),
    ),
  );

export const upgradeProfiles = (db: Firestore) => drain(oldProfiles(db), upgrade);

/** Keeps earlier members findable until the job has upgraded them all. */
async function upgradeForSearch(db: Firestore, typed: string) {
  const { docs } = await oldProfiles(db).get();
  await upgrade(docs);
  if (docs.length === UPGRADES_PER_SEARCH) {
    for (const key of OLD_KEYS) {
      await upgrade((await oldProfiles(db, key).startAt(foldText(typed).trim()).get()).docs);
    }
  }
}

/** The shortest names come first, so a whole name is never crowded out by longer ones. */
export async function findPeople(
  context: ServerContext,
  uid: string,
  typed: string,
): Promise<ListedPerson[]> {
  const { db } = context;
  await countUse(context, uid, SEARCHES);
  await upgradeForSearch(db, typed);
  const found = await collectionOf(db, profiles)
    .where('searchKeys', 'array-contains', searchKeyOf(typed))
    .orderBy('nameLength')
    .limit(PEOPLE_PAGE_SIZE)
    .get();
  const others = found.docs.filter(({ id }) => id !== uid);
  if (others.length === 0) {
    return [];
  }
  const ids = others.map(({ id }) => id);
  const own = await collectionOf(db, follows)
    .where('followerId', '==', uid)
    .where('followeeId', 'in', ids)
    .get();
  const ownFollows = own.docs.map(snapshot => snapshot.data());
  return others.map(other => ({
    uid: other.id,
    displayName: other.data().displayName,
    status: ownFollows.find(follow => follow.followeeId === other.id)?.status ?? 'none',
  }));
}
