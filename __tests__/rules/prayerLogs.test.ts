import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  serverTimestamp,
  setDoc,
  Timestamp,
  where,
} from 'firebase/firestore';
import { addDays, DAY_MS, localDateAt } from '../../libs/domain/localDate';
import { holdAt } from '../../libs/domain/prayerLog';
import { daysFromNow, testRules, userRecord } from '../support/rules';

const rules = testRules();
const NOW = Date.now();
const dateAgo = days => addDays(localDateAt(NOW, 'UTC'), -days);

beforeEach(() =>
  rules.reset({
    'users/ana': userRecord(),
    'users/ben': userRecord(),
    'streaks/ana': { days: 'pg' },
    [`prayerLogs/ana_${dateAgo(6)}`]: { userId: 'ana', localDate: dateAgo(6), kind: 'prayed' },
    [`prayerLogs/ana_${dateAgo(5)}`]: { userId: 'ana', localDate: dateAgo(5), kind: 'grace' },
  }),
);

function send({ daysAgo = 0, zone = 'UTC', by = 'ana', id, ...changes } = {}) {
  const hold = holdAt(NOW - daysAgo * DAY_MS, zone);
  const log = {
    ...hold,
    heldAt: Timestamp.fromMillis(hold.heldAt),
    userId: 'ana',
    kind: 'prayed',
    createdAt: serverTimestamp(),
    ...changes,
  };
  return setDoc(doc(rules.as(by), 'prayerLogs', id ?? `${log.userId}_${log.localDate}`), log);
}

test.each([
  ['today', {}],
  ['at UTC+14', { zone: 'Pacific/Kiritimati' }],
  ['at UTC-11', { zone: 'Pacific/Pago_Pago' }],
  ['300 days late', { daysAgo: 300 }],
  ['for a graced date', { daysAgo: 5 }],
])('a hold is accepted %s', (_name, hold) => assertSucceeds(send(hold)));

test.each([
  ['held now for yesterday', { localDate: dateAgo(1) }],
  ['for a date that has begun nowhere', { daysAgo: -2 }],
  ['from before the account', { daysAgo: 402 }],
  ['over a prayed date', { daysAgo: 6 }],
  ['as a grace day', { kind: 'grace' }],
  ['as a grace day over a grace day', { kind: 'grace', daysAgo: 5 }],
  ['under another id', { id: 'ana_again' }],
  ['for someone else', { by: 'ben' }],
  ['signed out', { by: null }],
  ['by a deleted account', { by: 'gone', userId: 'gone' }],
  ['with an impossible offset', { localDate: dateAgo(1), utcOffsetMinutes: -1440 }],
  ['with its own creation time', { createdAt: daysFromNow(-1) }],
  ['with an extra field', { note: 'hello' }],
])('a log is denied %s', (_name, hold) => assertFails(send(hold)));

test('logs are read by their owner alone, missing ones too, and deleted by nobody', async () => {
  const own = uid =>
    getDocs(query(collection(rules.as(uid), 'prayerLogs'), where('userId', '==', 'ana')));
  for (const path of [`prayerLogs/ana_${dateAgo(6)}`, `prayerLogs/ana_${dateAgo(1)}`]) {
    await assertSucceeds(getDoc(doc(rules.as('ana'), path)));
    await assertFails(getDoc(doc(rules.as('ben'), path)));
    await assertFails(deleteDoc(doc(rules.as('ana'), path)));
  }
  await assertSucceeds(own('ana'));
  await assertFails(own('ben'));
});

test('a streak is read by its owner and written by no client', async () => {
  await assertSucceeds(getDoc(doc(rules.as('ana'), 'streaks/ana')));
  await assertFails(getDoc(doc(rules.as('ben'), 'streaks/ana')));
  await assertFails(setDoc(doc(rules.as('ana'), 'streaks/ana'), { days: 'ppp' }));
  await assertFails(setDoc(doc(rules.as('ben'), 'streaks/ben'), { days: 'ppp' }));
});
