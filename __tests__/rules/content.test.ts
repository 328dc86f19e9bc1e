import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { collection, deleteDoc, doc, getDoc, getDocs, setDoc } from 'firebase/firestore';
import { daysFromNow, testRules, userRecord } from '../support/rules';

const rules = testRules();

const FREE = ['catalogue/content', 'catalogue/content.es', 'quotes/0', 'guides/first-steps'];
const PREMIUM = ['quotes/1', 'guides/week-day-2', 'guides/week-day-2.es'];

const read = (uid, path) => getDoc(doc(rules.as(uid), path));

beforeAll(() =>
  rules.reset({
    'users/free': userRecord(),
    'users/paying': userRecord({ premiumUntil: daysFromNow(1) }),
    'users/lapsed': userRecord({ premiumUntil: daysFromNow(-1) }),
    ...Object.fromEntries(
      [...FREE, ...PREMIUM].map(path => [path, { premium: PREMIUM.includes(path) }]),
    ),
  }),
);

test.each(FREE)('%s is for anyone signed in', async path => {
  await assertSucceeds(read('free', path));
  await assertFails(read(null, path));
});

test.each(PREMIUM)('%s is only for a member whose Premium is running', async path => {
  await assertSucceeds(read('paying', path));
  for (const uid of ['free', 'lapsed', 'deleted', null]) {
    await assertFails(read(uid, path));
  }
});

test.each(['quotes', 'guides'])('%s cannot be listed', async name => {
  await assertFails(getDocs(collection(rules.as('free'), name)));
});

test.each([...FREE, ...PREMIUM, 'quotes/2', 'guides/mine'])('no member writes %s', async path => {
  await assertFails(setDoc(doc(rules.as('paying'), path), { premium: false }));
  await assertFails(deleteDoc(doc(rules.as('paying'), path)));
});

test('bookmarks hold only a member’s own choice and flags', async () => {
  const write = (uid, owner, fields) =>
    setDoc(doc(rules.as(uid), `bookmarks/${owner}`), { changedAt: 1, ...fields });
  await assertSucceeds(write('free', 'free', { quotesFrom: 'mine', favourites: { one: true } }));
  await assertFails(write('paying', 'free'));
  await assertFails(write('deleted', 'deleted'));
  for (const bad of [
    { quotesFrom: 'some' },
    { favourites: 'one' },
    { finishedDays: [] },
    { text: '' },
    { changedAt: '' },
  ]) {
    await assertFails(write('free', 'free', bad));
  }
});
