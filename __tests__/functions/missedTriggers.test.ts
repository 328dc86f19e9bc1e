import { range } from '../../dev/sample/members';
import { setListing } from '../../libs/domain/leaderboard/endpoints';
import { DAY_MS } from '../../libs/domain/localDate';
import { openDay } from '../../libs/domain/openDay';
import { deliverRosterSignal, groupOf } from '../support/groups';
import { testServer } from '../support/server';

const server = testServer();

const holdWithoutTrigger = (uid, daysAgo) => server.writeHold(uid, server.now() - daysAgo * DAY_MS);

async function streakAfterOpening(uid) {
  await server.call(uid, openDay);
  return server.read(`streaks/${uid}`);
}

beforeEach(() => server.setTime('2027-01-20T09:00Z'));

test('a log whose trigger never ran counts at the next open, though the next day was missed', async () => {
  const { uid } = await server.member({ prayedDaysAgo: [3, 4] });
  await holdWithoutTrigger(uid, 2);
  await server.pray(uid);
  expect(await streakAfterOpening(uid)).toMatchObject({ days: 'ppp.p', total: 4, longest: 3 });
});

test('so do single days and whole runs far back in the history', async () => {
  const lost = [...range(60, 66), 100, 130];
  const { uid } = await server.member({
    prayedDaysAgo: range(0, 120).filter(day => !lost.includes(day)),
  });
  await Promise.all(lost.map(daysAgo => holdWithoutTrigger(uid, daysAgo)));
  expect(await streakAfterOpening(uid)).toMatchObject({ current: 121, total: 122 });
});

test('grace, rosters and the leaderboard end as if the trigger had run', async () => {
  const member = await server.member({ premium: true, prayedDaysAgo: [3, 4] });
  const { uid } = member;
  const group = await groupOf(server, [member]);
  await server.call(uid, setListing, { listed: true });
  await holdWithoutTrigger(uid, 1);

  expect(await streakAfterOpening(uid)).toMatchObject({ days: 'ppgp' });
  await deliverRosterSignal(server, uid);
  expect((await server.read(`groups/${group.id}`)).roster[uid]).toMatchObject({ streak: 4 });
  expect(await server.read(`leaderboard/${uid}`)).toMatchObject({ week: 4, allTime: 4 });
});

test('a hold that replaced a graced day gives the grace back', async () => {
  const { uid } = await server.member({ premium: true, prayedDaysAgo: [2] });
  expect(await streakAfterOpening(uid)).toMatchObject({ days: 'pg' });
  await holdWithoutTrigger(uid, 1);
  expect(await streakAfterOpening(uid)).toMatchObject({ days: 'pp', total: 2 });
  expect(await server.read(`users/${uid}`)).toMatchObject({ graceMonthUsed: null });
});

test('a trigger that was only late makes no second post', async () => {
  const { uid } = await server.member();
  const date = await holdWithoutTrigger(uid, 0);
  expect(await streakAfterOpening(uid)).toMatchObject({ current: 1 });
  await server.deliverLog(uid, date);
  expect((await server.db.collection('feedPosts').where('userId', '==', uid).get()).size).toBe(1);
});
