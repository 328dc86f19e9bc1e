import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import fc from 'fast-check';
import { collection, deleteDoc, doc, getDoc, getDocs, setDoc, updateDoc } from 'firebase/firestore';
import { choiceToShare } from '../../libs/domain/globe/sharing';
import { testRules, userRecord } from '../support/rules';

const rules = testRules();

beforeAll(() =>
  rules.reset({
    'users/ana': userRecord(),
    'users/ben': userRecord(),
    'globe/today': { lights: '[]' },
    'globeDots/ana': { pending: false },
    'globeTallies/1': { cells: '[]' },
  }),
);

const share = (choice, uid = 'ana') => updateDoc(doc(rules.as(uid), 'users/ana'), choice);

test('members, and nobody else, read the globe', async () => {
  await assertSucceeds(getDoc(doc(rules.as('ana'), 'globe/today')));
  await assertFails(getDoc(doc(rules.as('deleted'), 'globe/today')));
  await assertFails(getDoc(doc(rules.as(null), 'globe/today')));
});

test.each(['globe/today', 'globe/mine', 'globeDots/ana', 'globeTallies/1'])(
  'no client writes %s',
  async path => {
    await assertFails(setDoc(doc(rules.as('ana'), path), { lights: '[[0,0,9]]' }));
    await assertFails(deleteDoc(doc(rules.as('ana'), path)));
  },
);

test('a member reads their own dot, and no other dot or tally', async () => {
  await assertSucceeds(getDoc(doc(rules.as('ana'), 'globeDots/ana')));
  await assertFails(getDoc(doc(rules.as('ben'), 'globeDots/ana')));
  await assertFails(getDoc(doc(rules.as('ana'), 'globeTallies/1')));
  await assertFails(getDocs(collection(rules.as('ana'), 'globeDots')));
  await assertFails(getDocs(collection(rules.as('ana'), 'globeTallies')));
});

test('any position is accepted once the app has rounded it', async () => {
  const degrees = most => fc.integer({ min: -most * 1e5, max: most * 1e5 }).map(n => n / 1e5);
  await fc.assert(
    fc.asyncProperty(fc.record({ lat: degrees(90), lon: degrees(180) }), async position => {
      await assertSucceeds(share(choiceToShare(position)));
    }),
    { numRuns: 25, examples: [[{ lat: -90, lon: 180 }], [null]] },
  );
});

test.each([
  [51.51, -0.1],
  [51.5, -0.13],
  [51.500001, -0.1],
  [90.1, 0],
  [0, -180.1],
  [51.5, null],
  ['51.5', '-0.1'],
  [NaN, 0],
])('%p, %p is refused', (coarseLat, coarseLon) => assertFails(share({ coarseLat, coarseLon })));

test('nobody puts someone else on the globe', () =>
  assertFails(share({ coarseLat: 1, coarseLon: 1 }, 'ben')));
