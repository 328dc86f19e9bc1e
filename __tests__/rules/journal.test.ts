import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';
import { testRules, userRecord } from '../support/rules';

const rules = testRules();
const OWNER_READS = ['reflections/one', 'journals/ana'];
const SERVER_ONLY = [
  'deletedReflections/ana.two',
  'photoChunks/ana.one.key.0',
  'photoChecks/check',
  'server/photoLinks',
];

beforeAll(() =>
  rules.reset({
    'users/ana': userRecord({ isPrivate: false }),
    'users/ben': userRecord(),
    'follows/ben_ana': { followerId: 'ben', followeeId: 'ana', status: 'accepted' },
    ...Object.fromEntries(
      [...OWNER_READS, ...SERVER_ONLY].map(path => [path, { userId: 'ana', shared: true }]),
    ),
  }),
);

test.each(OWNER_READS)('only its owner reads %s, even when it is shared', async path => {
  await assertSucceeds(getDoc(doc(rules.as('ana'), path)));
  await assertFails(getDoc(doc(rules.as('ben'), path)));
  await assertFails(getDoc(doc(rules.as(null), path)));
});

test('a member lists their own reflections and nobody else’s', async () => {
  const list = (uid, ...filters) =>
    getDocs(query(collection(rules.as(uid), 'reflections'), ...filters));
  await assertSucceeds(list('ana', where('userId', '==', 'ana')));
  await assertFails(list('ben', where('userId', '==', 'ana')));
  await assertFails(list('ben', where('shared', '==', true)));
  await assertFails(getDocs(collection(rules.as('ben'), 'journals')));
});

test.each(SERVER_ONLY)('not even its owner reads %s', path =>
  assertFails(getDoc(doc(rules.as('ana'), path))),
);

test.each([...OWNER_READS, ...SERVER_ONLY])('only the server writes %s', async path => {
  for (const uid of ['ana', 'ben']) {
    await assertFails(setDoc(doc(rules.as(uid), `${path}-new`), { userId: uid }));
    await assertFails(updateDoc(doc(rules.as(uid), path), { count: 0 }));
    await assertFails(deleteDoc(doc(rules.as(uid), path)));
  }
});
