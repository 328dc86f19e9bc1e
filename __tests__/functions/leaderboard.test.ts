import { Timestamp } from 'firebase-admin/firestore';
import { range } from '../../dev/sample/members';
import { deleteAll } from '../../functions/src/core/bulkWrites';
import { leaderboardFeature } from '../../functions/src/leaderboard';
import { getStandings, setListing } from '../../libs/domain/leaderboard/endpoints';
import { DAY_MS, HOUR_MS } from '../../libs/domain/localDate';
import { openDay } from '../../libs/domain/openDay';
import { testServer } from '../support/server';

const server = testServer();

const entryOf = ({ uid }) => server.read(`leaderboard/${uid}`);
const standings = ({ uid }, board, extra) => server.call(uid, getStandings, { board, ...extra });

async function listed(sketch) {
  const member = await server.member({ premium: true, ...sketch });
  await server.call(member.uid, setListing, { listed: true });
  return member;
}

function turnOverAt(time) {
  server.setTime(time);
  return server.runJob('turnOverLeaderboard');
}

beforeEach(async () => {
  server.setTime('2026-06-20T12:00Z');
  await deleteAll(server.db.collection('leaderboard'));
  await deleteAll(server.db.collection('leaderboardTurnovers'));
});

describe('an entry', () => {
  test('needs Premium and a choice', async () => {
    const [free, quiet] = [await server.member(), await server.member({ premium: true })];
    await expect(server.call(free.uid, setListing, { listed: true })).rejects.toMatchObject({
      failure: 'refused',
      reason: 'premiumRequired',
    });
    await server.pray(free.uid);
    await server.pray(quiet.uid);
    expect((await server.db.collection('leaderboard').get()).size).toBe(0);
  });

  test('holds a name and scores, follows prayers and renames, and goes on opting out', async () => {
    const ana = await listed({ displayName: 'Ana', prayedDaysAgo: [1, 2] });
    expect(await entryOf(ana)).toEqual({ displayName: 'Ana', today: 0, week: 2, allTime: 2 });
    await server.pray(ana.uid);
    expect(await entryOf(ana)).toEqual({ displayName: 'Ana', today: 3, week: 3, allTime: 3 });
    await server.changeMember(ana.uid, { displayName: 'Anabel' });
    expect(await entryOf(ana)).toMatchObject({ displayName: 'Anabel' });
    await server.call(ana.uid, setListing, { listed: false });
    expect(await entryOf(ana)).toBeNull();
  });

  test('counts a grace day like any other log', async () => {
    const ana = await listed({ prayedDaysAgo: [2, 3] });
    await server.call(ana.uid, openDay);
    expect(await entryOf(ana)).toMatchObject({ today: 0, week: 3, allTime: 3 });
  });

  test('scores one day on an account’s first day, whatever was logged', async () => {
    const ana = await listed();
    for (const days of [-1, 0, 1]) {
      await server.pray(ana.uid, server.now() + days * DAY_MS);
    }
    expect(await entryOf(ana)).toMatchObject({ today: 1, week: 1, allTime: 1 });
  });

  test('keeps the day of joining at 9 pm in New York after a move to London', async () => {
    server.setTime('2026-06-20T21:00-04:00');
    const ana = await listed({ timeZone: 'America/New_York' });
    await server.pray(ana.uid);
    server.setTime('2026-06-21T12:00Z');
    await server.pray(ana.uid);
    await server.changeMember(ana.uid, { timeZone: 'Europe/London' });
    expect(await entryOf(ana)).toMatchObject({ today: 2, week: 2, allTime: 2 });
  });

  test('is erased for good', async () => {
    const ana = await listed();
    const date = await server.writeHold(ana.uid);
    await server.db.doc(`users/${ana.uid}`).delete();
    const feature = leaderboardFeature(server);
    await feature.erase(ana.uid);
    expect(await entryOf(ana)).toBeNull();
    await server.deliverLog(ana.uid, date);
    await feature.onMemberChange({
      uid: ana.uid,
      before: {},
      after: { publicOnLeaderboard: true },
    });
    expect(await entryOf(ana)).toBeNull();
    expect(await server.read(`leaderboardTurnovers/${ana.uid}`)).toBeNull();
  });
});

describe('of two choices', () => {
  const choose = ({ uid }, isListed, chosenAt) =>
    server.call(uid, setListing, { listed: isListed, chosenAt });

  test('the later wins, whichever arrives last', async () => {
    const ana = await server.member({ premium: true, chosenAt: { isPrivate: 7 } });
    await choose(ana, false, server.now() - HOUR_MS);
    await choose(ana, true, server.now() - 2 * HOUR_MS);
    expect(await entryOf(ana)).toBeNull();
    expect(await server.read(`users/${ana.uid}`)).toMatchObject({
      publicOnLeaderboard: false,
      chosenAt: { isPrivate: 7, publicOnLeaderboard: server.now() - HOUR_MS },
    });
  });

  test('one dated in the future does not outrank one made now', async () => {
    const ana = await server.member({ premium: true });
    await choose(ana, true, server.now() + HOUR_MS);
    await choose(ana, false);
    expect(await entryOf(ana)).toBeNull();
    expect((await server.read(`users/${ana.uid}`)).chosenAt).toEqual({
      publicOnLeaderboard: server.now(),
    });
  });
});

describe('with nobody opening the app', () => {
  test.each([
    ['Pacific/Kiritimati', '2026-06-21T10:00Z'],
    ['Pacific/Pago_Pago', '2026-06-21T11:00Z'],
    ['Asia/Kathmandu', '2026-06-20T18:15Z'],
  ])('scores turn over at midnight in %s', async (timeZone, time) => {
    const ana = await listed({ timeZone, prayedDaysAgo: range(0, 7) });
    const midnight = Date.parse(time);
    await turnOverAt(midnight - 1);
    expect(await entryOf(ana)).toMatchObject({ today: 8, week: 7, allTime: 8 });
    await turnOverAt(midnight);
    expect(await entryOf(ana)).toMatchObject({ today: 0, week: 6, allTime: 8 });
    await turnOverAt(midnight + 3 * DAY_MS);
    expect(await entryOf(ana)).toMatchObject({ today: 0, week: 3, allTime: 8 });
  });

  test('a lapsed member drops off, a renewal brings them back, and a refund ends it at once', async () => {
    const premiumUntil = server.now() + HOUR_MS;
    const ana = await listed({ premiumUntil, prayedDaysAgo: [0] });
    await turnOverAt(premiumUntil);
    expect(await entryOf(ana)).toBeNull();
    await server.changeMember(ana.uid, {
      premiumUntil: Timestamp.fromMillis(premiumUntil + DAY_MS),
    });
    expect(await entryOf(ana)).toMatchObject({ today: 1 });
    await server.changeMember(ana.uid, { premiumUntil: null });
    expect(await entryOf(ana)).toBeNull();
  });

  test('one run gets through more than a page of people', async () => {
    const batch = server.db.batch();
    for (const number of range(1, 60)) {
      batch.set(server.db.doc(`leaderboard/gone${number}`), { allTime: 1 });
      batch.set(server.db.doc(`leaderboardTurnovers/gone${number}`), { dueAt: new Date(0) });
    }
    await batch.commit();
    await server.runJob('turnOverLeaderboard');
    expect((await server.db.collection('leaderboard').get()).size).toBe(0);
  });
});

describe('standings', () => {
  const names = ({ top }) => top.map(row => `${row.displayName} ${row.score}`);

  test('give a free member the top 3 and their own rank, whatever else they ask for', async () => {
    await Promise.all([
      listed({ displayName: 'Ana', prayedDaysAgo: range(1, 12) }),
      listed({ displayName: 'Ben', prayedDaysAgo: range(0, 8) }),
      listed({ displayName: 'Cleo', prayedDaysAgo: range(0, 6) }),
      listed({ displayName: 'Dara', prayedDaysAgo: range(0, 3) }),
      listed({ displayName: 'Eli', prayedDaysAgo: range(0, 1) }),
    ]);
    const free = await server.member({ prayedDaysAgo: [0, 1] });

    const allTime = await standings(free, 'allTime');
    expect(names(allTime)).toEqual(['Ana 12', 'Ben 9', 'Cleo 7']);
    expect(allTime.own).toEqual({ score: 2, rank: 5 });
    expect(await standings(free, 'allTime', { limit: 50, startAfter: 7, score: 8 })).toEqual(
      allTime,
    );

    const today = await standings(free, 'today');
    expect(names(today)).toEqual(['Ben 9', 'Cleo 7', 'Dara 4']);
    expect(today.own).toEqual({ score: 2, rank: 4 });
    expect(names(await standings(free, 'week'))).toEqual(['Ben 7', 'Cleo 7', 'Ana 6']);
    await expect(standings(free, 'displayName')).rejects.toMatchObject({ reason: 'invalidInput' });
  });

  test('leave those who have not prayed today off Today', async () => {
    const ana = await listed({ prayedDaysAgo: [1] });
    expect(await standings(ana, 'today')).toEqual({ top: [], own: { score: 0, rank: null } });
  });

  test('never rank a member behind their own entry from yesterday', async () => {
    const ana = await listed({ prayedDaysAgo: range(0, 6) });
    server.setTime('2026-06-21T00:01Z');
    expect((await standings(ana, 'week')).own).toEqual({ score: 6, rank: 1 });
  });
});
