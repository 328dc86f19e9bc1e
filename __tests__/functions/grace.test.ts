import fc from 'fast-check';
import { fakeReceipt } from '../../dev/fakeReceipt';
import { openDay } from '../../libs/domain/openDay';
import { verifySubscription } from '../../libs/domain/premium/subscription';
import { testServer } from '../support/server';

const server = testServer();

function premiumOn(date, prayedDaysAgo, sketch) {
  server.setTime(`${date}T09:00Z`);
  return server.member({ premium: true, prayedDaysAgo, ...sketch });
}

async function graceState(uid) {
  const logs = await server.db.collection('prayerLogs').where('userId', '==', uid).get();
  return {
    days: (await server.read(`streaks/${uid}`)).days,
    month: (await server.read(`users/${uid}`)).graceMonthUsed ?? null,
    graced: logs.docs.filter(log => log.get('kind') === 'grace').map(log => log.get('localDate')),
  };
}

const ONE_GRACE = { month: '2027-01', graced: ['2027-01-19'] };

test('opening the app graces one missed day', async () => {
  const { uid } = await premiumOn('2027-01-20', [2, 3, 4]);
  await server.call(uid, openDay);
  expect(await graceState(uid)).toEqual({ ...ONE_GRACE, days: 'pppg' });
});

test('so does a hold, even one that arrives after Premium has ended', async () => {
  const { uid } = await premiumOn('2027-01-20', [2, 3], { premiumUntil: Date.parse('2027-01-21') });
  server.setTime('2027-01-25');
  await server.pray(uid, '2027-01-20T10:00Z');
  expect(await graceState(uid)).toEqual({ ...ONE_GRACE, days: 'ppgp' });
});

test.each([
  ['two missed days', [3, 4], {}],
  ['a free member', [2, 3], { premium: false }],
  [
    'a member whose Premium ended an hour ago',
    [2, 3],
    { premiumUntil: Date.parse('2027-01-20T08:00Z') },
  ],
])('there is no grace for %s', async (_name, prayedDaysAgo, sketch) => {
  const { uid } = await premiumOn('2027-01-20', prayedDaysAgo, sketch);
  await server.call(uid, openDay);
  await server.pray(uid);
  expect(await graceState(uid)).toMatchObject({ month: null, graced: [] });
  expect(await server.read(`streaks/${uid}`)).toMatchObject({ current: 1 });
});

test('a second miss in the month is not covered', async () => {
  const { uid } = await premiumOn('2027-01-20', [2]);
  await server.pray(uid);
  server.setTime('2027-01-22T09:00Z');
  await server.call(uid, openDay);
  expect(await graceState(uid)).toEqual({ ...ONE_GRACE, days: 'pgp' });
});

test('two devices opening while a hold lands give one grace', async () => {
  const { uid } = await premiumOn('2027-01-20', [2]);
  await Promise.all([server.call(uid, openDay), server.pray(uid), server.call(uid, openDay)]);
  await server.deliverLog(uid, '2027-01-19');
  expect(await graceState(uid)).toEqual({ ...ONE_GRACE, days: 'pgp' });
});

test('a late hold for the graced date gives the grace back', async () => {
  const { uid } = await premiumOn('2027-01-20', [2]);
  await server.call(uid, openDay);
  await server.pray(uid, '2027-01-19T23:00Z');
  expect(await graceState(uid)).toEqual({ days: 'pp', month: null, graced: [] });

  server.setTime('2027-01-21T09:00Z');
  await server.call(uid, openDay);
  expect(await graceState(uid)).toMatchObject({ graced: ['2027-01-20'] });
});

test('a late hold that leaves one missed day earns that day its grace', async () => {
  const { uid } = await premiumOn('2027-01-20', [3]);
  await server.pray(uid);
  await server.pray(uid, '2027-01-18T10:00Z');
  expect(await graceState(uid)).toEqual({ ...ONE_GRACE, days: 'ppgp' });
});

test('two late holds that fill a gap spend no grace', async () => {
  const { uid } = await premiumOn('2027-01-20', [0, 3]);
  const second = await server.writeHold(uid, '2027-01-19T10:00Z');
  await server.pray(uid, '2027-01-18T10:00Z');
  await server.deliverLog(uid, second);
  expect(await graceState(uid)).toEqual({ days: 'pppp', month: null, graced: [] });
});

test('a hold that arrives before news of a renewal earns its grace all the same', async () => {
  const { uid } = await premiumOn('2027-01-18', [0], { premium: false });
  const paidOn = date =>
    server.call(uid, verifySubscription, {
      receipt: fakeReceipt({
        id: uid,
        plan: 'monthly',
        status: 'active',
        boughtAt: Date.parse(date),
      }),
    });
  await paidOn('2026-12-17');
  server.setTime('2027-01-21T09:00Z');
  await server.pray(uid, '2027-01-20T10:00Z');
  await paidOn('2027-01-16');
  expect(await graceState(uid)).toEqual({ ...ONE_GRACE, days: 'pgp' });
});

test('missing 31 January spends February’s grace', async () => {
  const { uid } = await premiumOn('2027-02-01', [2]);
  await server.pray(uid);
  server.setTime('2027-02-03T09:00Z');
  await server.call(uid, openDay);
  expect(await graceState(uid)).toEqual({ days: 'pgp', month: '2027-02', graced: ['2027-01-31'] });
});

test('two graces never join across a month’s end', async () => {
  const { uid } = await premiumOn('2027-01-31', [2]);
  await server.call(uid, openDay);
  server.setTime('2027-02-01T09:00Z');
  await server.call(uid, openDay);
  expect(await graceState(uid)).toEqual({ days: 'pg', month: '2027-01', graced: ['2027-01-30'] });
});

test('after a long spell offline each month’s first miss is graced, in any order of triggers', async () => {
  const dates = ['01-26', '01-27', '01-29', '01-30', '02-01', '02-03'].map(day => `2027-${day}`);
  await fc.assert(
    fc.asyncProperty(fc.shuffledSubarray(dates, { minLength: dates.length }), async order => {
      const { uid } = await premiumOn('2027-02-03', [10]);
      await Promise.all(dates.map(date => server.writeHold(uid, date)));
      for (const date of order) {
        await server.deliverLog(uid, date);
      }
      expect(await graceState(uid)).toEqual({
        days: 'pgpp.ppgp.p',
        month: '2027-02',
        graced: ['2027-01-25', '2027-01-31'],
      });
    }),
    { numRuns: 10 },
  );
});
