import fc from 'fast-check';
import { range } from '../../dev/sample/members';
import { getStandings, setListing } from '../../libs/domain/leaderboard/endpoints';
import { DAY_MS } from '../../libs/domain/localDate';
import { openDay } from '../../libs/domain/openDay';
import { testServer } from '../support/server';

const server = testServer();

const ago = days => server.now() - days * DAY_MS;
const entryOf = uid => server.read(`leaderboard/${uid}`);
const holdOn = (uid, daysAgo) => Promise.all(daysAgo.map(days => server.writeHold(uid, ago(days))));

async function listed(sketch) {
  const { uid } = await server.member({ premiumUntil: ago(-90), createdAt: ago(120), ...sketch });
  await server.call(uid, setListing, { listed: true });
  return uid;
}

function openOn(uid, date) {
  server.setTime(`${date}T09:00Z`);
  return server.call(uid, openDay);
}

beforeEach(() => server.setTime('2027-01-05T09:00Z'));

test('121 past holds make the member’s own streak, but only the last 7 days’ are ranked', async () => {
  const uid = await listed();
  await holdOn(uid, range(0, 120));
  await server.call(uid, openDay);
  expect(await server.read(`streaks/${uid}`)).toMatchObject({ current: 121, total: 121 });
  expect(await entryOf(uid)).toMatchObject({ today: 8, week: 7, allTime: 8 });
  expect((await server.call(uid, getStandings, { board: 'allTime' })).own.score).toBe(8);
});

test('lateness is that of the hold, however late and in whatever order its trigger runs', async () => {
  const daysAgo = range(5, 10);
  await fc.assert(
    fc.asyncProperty(fc.shuffledSubarray(daysAgo, { minLength: daysAgo.length }), async order => {
      const uid = await listed();
      const dates = await holdOn(uid, order);
      server.setTime(ago(-10));
      for (const date of dates) {
        await server.deliverLog(uid, date);
      }
      expect(await entryOf(uid)).toMatchObject({ allTime: 3 });
    }),
    { numRuns: 3 },
  );
});

test('the grace that a late hold earns is not ranked either', async () => {
  const uid = await listed({ prayedDaysAgo: [22, 23] });
  await server.pray(uid, ago(20));
  expect(await server.read(`streaks/${uid}`)).toMatchObject({ days: 'ppgp' });
  expect(await entryOf(uid)).toMatchObject({ allTime: 2 });
});

test('a hold over 7 days late turns a graced day prayed, keeps its rank and returns no grace', async () => {
  const uid = await listed({ prayedDaysAgo: [2, 3] });
  await server.pray(uid);
  server.setTime('2027-01-15T09:00Z');
  await server.pray(uid, '2027-01-04T09:00Z');
  await server.pray(uid);
  await openOn(uid, '2027-01-17');
  expect(await server.read(`streaks/${uid}`)).toMatchObject({ days: 'pppp.........p' });
  expect(await server.read(`users/${uid}`)).toMatchObject({ graceMonthUsed: '2027-01' });
  expect(await entryOf(uid)).toMatchObject({ allTime: 4 });
});

describe('a streak that version 1 stored', () => {
  async function storedByVersion1(sketch) {
    const { uid } = await server.member({ createdAt: ago(20), ...sketch });
    await holdOn(uid, range(0, 20));
    await server.db.doc(`streaks/${uid}`).set({
      userId: uid,
      start: '2026-12-16',
      days: 'p'.repeat(21),
      current: 21,
      longest: 21,
      total: 21,
      lastDate: '2027-01-05',
    });
    return uid;
  }

  test('loses its late days from the board by the member’s next midnight', async () => {
    const uid = await storedByVersion1({ premium: true, publicOnLeaderboard: true });
    await server.db
      .doc(`leaderboard/${uid}`)
      .set({ displayName: 'Ana', today: 21, week: 7, allTime: 21 });
    await server.db.doc(`leaderboardTurnovers/${uid}`).set({ dueAt: new Date('2027-01-06') });
    server.setTime('2027-01-06T00:01Z');
    await server.pray(uid);
    await server.runJob('turnOverLeaderboard');
    expect(await entryOf(uid)).toMatchObject({ today: 9, allTime: 9 });
    expect(await server.read(`streaks/${uid}`)).toMatchObject({ current: 22 });
  });

  test('gives an unlisted member their true score at the first look', async () => {
    const uid = await storedByVersion1();
    expect((await server.call(uid, getStandings, { board: 'today' })).own.score).toBe(8);
  });
});
