import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  getCountFromServer,
  getDoc,
  getDocs,
  limit,
  orderBy,
  query,
  setDoc,
  startAfter,
  updateDoc,
} from 'firebase/firestore';
import { daysFromNow, testRules, userRecord } from '../support/rules';

const rules = testRules();
const ENTRY = { displayName: 'Sam Rivers', today: 1, week: 1, allTime: 1 };

beforeAll(() =>
  rules.reset({
    'users/premium': userRecord({ premiumUntil: daysFromNow(1), publicOnLeaderboard: true }),
    'users/lapsed': userRecord({ premiumUntil: daysFromNow(-0.001), publicOnLeaderboard: true }),
    'users/free': userRecord(),
    'leaderboard/premium': ENTRY,
    'leaderboardTurnovers/premium': { dueAt: daysFromNow(1) },
  }),
);

const at = (uid, path) => doc(rules.as(uid), path);
const board = (uid, ...rest) =>
  query(collection(rules.as(uid), 'leaderboard'), orderBy('allTime', 'desc'), ...rest);

test('a premium member reads the whole board', async () => {
  expect((await assertSucceeds(getDocs(board('premium')))).size).toBe(1);
  await assertSucceeds(getDoc(at('premium', 'leaderboard/premium')));
});

test.each(['free', 'lapsed', 'deleted', null])('%s gets nothing by any query', async uid => {
  await assertFails(getDoc(at(uid, 'leaderboard/premium')));
  await assertFails(getDocs(board(uid)));
  await assertFails(getDocs(board(uid, limit(3))));
  await assertFails(getDocs(board(uid, startAfter(5), limit(1))));
  await assertFails(getCountFromServer(board(uid)));
});

test.each(['premium', 'free', null])('%s cannot write a score', async uid => {
  await assertFails(setDoc(at(uid, `leaderboard/${uid}`), ENTRY));
  await assertFails(updateDoc(at(uid, 'leaderboard/premium'), { allTime: 999 }));
  await assertFails(deleteDoc(at(uid, 'leaderboard/premium')));
});

test('nobody reads or moves the time at which an entry turns over', async () => {
  await assertFails(getDoc(at('premium', 'leaderboardTurnovers/premium')));
  await assertFails(getDocs(collection(rules.as('premium'), 'leaderboardTurnovers')));
  await assertFails(
    setDoc(at('premium', 'leaderboardTurnovers/premium'), { dueAt: daysFromNow(99) }),
  );
});
