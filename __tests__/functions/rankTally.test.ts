import { range } from '../../dev/sample/members';
import { leaderboardFeature } from '../../functions/src/leaderboard';
import { getStandings, setListing } from '../../libs/domain/leaderboard/endpoints';
import { BOARDS } from '../../libs/domain/leaderboard/scores';
import { serverCost } from '../../bench/support/serverCost';
import { fillBoard } from '../support/leaderboard';
import { testServer } from '../support/server';

const server = testServer();

test('far down the board a rank is exact before, while and after version 1’s entries are tallied', async () => {
  server.setTime('2026-06-20T12:00Z');
  const viewer = await server.member({ prayedDaysAgo: [0, 1] });
  const rankOn = async board => (await server.call(viewer.uid, getStandings, { board })).own.rank;
  const ranks = () => Promise.all(BOARDS.map(rankOn));
  const everywhere = rank => BOARDS.map(() => rank);
  const listed = async prayedDaysAgo => {
    const { uid } = await server.member({ premium: true, prayedDaysAgo });
    await server.call(uid, setListing, { listed: true });
    return uid;
  };
  await fillBoard(
    server,
    range(1, 1100).map(n => ({ displayName: 'Sam', today: 9 + (n % 99), week: 7, allTime: 200 })),
  );
  const ana = await listed(range(0, 64));
  expect(await ranks()).toEqual(everywhere(1102));

  await server.runJob('turnOverLeaderboard');
  expect(await ranks()).toEqual(everywhere(1102));
  // As if every run had been cut short before it saved its place.
  await server.db.doc('server/leaderboardTally').delete();
  await server.runJob('turnOverLeaderboard');
  // Only the tally is asked from here on, so an entry that bypasses it goes unseen.
  await fillBoard(server, [{ displayName: 'Sam', today: 9, week: 7, allTime: 9 }]);
  expect(await ranks()).toEqual(everywhere(1102));
  expect((await serverCost(() => rankOn('allTime'))).reads).toBeLessThanOrEqual(10);

  const ben = await listed([1, 2]);
  expect(await ranks()).toEqual(everywhere(1102));
  await server.pray(ben);
  expect(await ranks()).toEqual(everywhere(1103));
  await server.call(ben, setListing, { listed: false });
  expect(await ranks()).toEqual(everywhere(1102));

  server.setTime('2026-06-21T00:01Z');
  await server.runJob('turnOverLeaderboard');
  await server.pray(viewer.uid);
  expect(await ranks()).toEqual([1101, 1102, 1102]);
  await server.db.doc(`users/${ana}`).delete();
  await leaderboardFeature(server).erase(ana);
  await leaderboardFeature(server).erase(ana);
  expect(await ranks()).toEqual(everywhere(1101));
  for (const uid of [ana, ben, viewer.uid]) {
    expect(await server.read(`leaderboardCounted/${uid}`)).toBeNull();
  }
});
