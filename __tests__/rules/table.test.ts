import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  limit,
  query,
  setDoc,
  Timestamp,
  where,
} from 'firebase/firestore';
import { sampleContent } from '../../dev/sample/content';
import { firestorePhotos } from '../../functions/src/journal/firestorePhotos';
import { memberOfEverything, mentionsOf } from '../support/everyFeature';
import { testRules } from '../support/rules';
import { testServer } from '../support/server';

const MEMBERS = 'stranger pending follower groupMate blocked owner';
const OWNER = 'owner';
const NOBODY = '';

/**
 * Who may touch one private, premium member's document in each collection. The others are free
 * members, and nobody signed out may do anything. A list asks for the whole collection, and for
 * the owner's documents by every field that names them. A write is an update, a delete or a copy.
 */
const TABLE = {
  // [get, list, write]
  users: [OWNER, NOBODY, OWNER],
  profiles: [NOBODY, NOBODY, NOBODY],
  prayerSettings: [OWNER, NOBODY, OWNER],
  prayerLogs: [OWNER, OWNER, NOBODY],
  streaks: [OWNER, NOBODY, NOBODY],
  subscriptions: [OWNER, NOBODY, NOBODY],
  reflections: [OWNER, OWNER, NOBODY],
  journals: [OWNER, NOBODY, NOBODY],
  follows: ['follower owner', OWNER, NOBODY],
  feedPosts: ['follower groupMate owner', 'follower groupMate owner', NOBODY],
  feeds: [OWNER, NOBODY, NOBODY],
  encouragements: [OWNER, OWNER, NOBODY],
  activity: [OWNER, NOBODY, NOBODY],
  groups: [NOBODY, NOBODY, NOBODY],
  groupSignals: ['groupMate owner', NOBODY, NOBODY],
  prayerRequests: [OWNER, OWNER, NOBODY],
  requestPages: [NOBODY, NOBODY, NOBODY],
  requestPrayers: [NOBODY, NOBODY, NOBODY],
  groupMembers: [OWNER, OWNER, NOBODY],
  leaderboard: [OWNER, OWNER, NOBODY],
  globe: [MEMBERS, NOBODY, NOBODY],
  globeDots: [OWNER, NOBODY, NOBODY],
  bookmarks: [OWNER, NOBODY, OWNER],
  catalogue: [MEMBERS, NOBODY, NOBODY],
  quotes: [MEMBERS, NOBODY, NOBODY],
  guides: [OWNER, NOBODY, NOBODY],
  ...Object.fromEntries(
    `receipts deletedReflections photoChunks photoChecks followRequests followerChunks reports
    followDeclines hourlyUses rosterSignals leaderboardTurnovers leaderboardCounted leaderboardTallies
    globeTallies deletions server`
      .split(/\s+/)
      .map(serverOnly => [serverOnly, [NOBODY, NOBODY, NOBODY]]),
  ),
};

const server = testServer(deps => firestorePhotos(deps, 'http://127.0.0.1'));
const rules = testRules(server.projectId);
let people, paths;

beforeAll(async () => {
  people = await memberOfEverything(server);
  const { owner, follower, ownPost } = people;
  await sampleContent(server);
  // These exist only in passing.
  const fleeting = [
    'photoChecks/one',
    'followDeclines/one',
    'hourlyUses/one',
    'deletions/someone',
    'server/photoLinks',
  ];
  await Promise.all(fleeting.map(path => server.db.doc(path).set({ userId: owner.uid })));
  const first = async (name, premium) =>
    (await server.db.collection(name).where('premium', '==', premium).limit(1).get()).docs[0].ref
      .path;
  paths = [
    'globe/today',
    'catalogue/content',
    await first('quotes', false),
    await first('guides', true),
    `users/${owner.uid}`,
    `groupSignals/${people.ownGroup.id}`,
    `activity/${owner.uid}`,
    `follows/${follower.uid}_${owner.uid}`,
    `feedPosts/${ownPost.postId}`,
    `feeds/${owner.uid}`,
    ...(await mentionsOf(server, owner.uid, '"cells"', '"counts"')),
  ];
});

const isAllowed = attempt =>
  attempt.then(
    () => true,
    error => (error.code === 'permission-denied' ? false : Promise.reject(error)),
  );

async function whoMay(attempts) {
  const allowed = [];
  for (const role of ['signedOut', ...MEMBERS.split(' ')]) {
    if (
      (await Promise.all(attempts(rules.as(people[role]?.uid ?? null)).map(isAllowed))).includes(
        true,
      )
    ) {
      allowed.push(role);
    }
  }
  return allowed.join(' ');
}

/** The Admin SDK's values, as a client would send them. */
const forClient = data =>
  JSON.parse(JSON.stringify({ ...data, bytes: undefined }), (_key, value) =>
    value?._seconds === undefined ? value : new Timestamp(value._seconds, value._nanoseconds),
  );

test('the table covers every collection that the server writes', async () => {
  const names = (await server.db.listCollections())
    .map(({ id }) => id)
    .filter(name => name !== 'devStore');
  expect(names.sort()).toEqual(Object.keys(TABLE).sort());
});

test.each(Object.entries(TABLE))('%s', async (name, [get, list, write]) => {
  const path = paths.find(candidate => candidate.startsWith(`${name}/`));
  const data = forClient((await server.db.doc(path).get()).data());
  const { uid } = people.owner;
  const filters = [
    [],
    ...Object.keys(data)
      .filter(field => data[field] === uid)
      .map(field => [where(field, '==', uid)]),
  ];

  expect({
    get: await whoMay(db => [getDoc(doc(db, path))]),
    list: await whoMay(db =>
      filters.map(filter => getDocs(query(collection(db, name), ...filter, limit(20)))),
    ),
    write: await whoMay(db => [
      setDoc(doc(db, path), data),
      setDoc(doc(db, `${path}copy`), data),
      deleteDoc(doc(db, path)),
    ]),
  }).toEqual({ get, list, write });
});
