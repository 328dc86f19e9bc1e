import fc from 'fast-check';
import { DAY_MS } from '../../libs/domain/localDate';
import { testServer } from '../support/server';

const server = testServer();

test('doubled and reordered triggers give the same streak', async () => {
  const { uid, today } = await server.member();
  const dates = await Promise.all(
    [0, 1, 3, 4, 5, 6].map(daysAgo => server.writeHold(uid, Date.now() - daysAgo * DAY_MS)),
  );
  const deliveries = fc.shuffledSubarray([...dates, ...dates], { minLength: 2 * dates.length });

  await fc.assert(
    fc.asyncProperty(deliveries, async order => {
      await server.db.doc(`streaks/${uid}`).delete();
      for (const date of order) {
        await server.deliverLog(uid, date);
      }
      expect(await server.read(`streaks/${uid}`)).toEqual({
        userId: uid,
        start: dates.at(-1),
        days: 'pppp.pp',
        current: 2,
        longest: 4,
        total: 6,
        lastDate: today,
        arrivalsChecked: true,
      });
    }),
    { numRuns: 5 },
  );
});

const postedStreaks = async uid =>
  (await server.db.collection('feedPosts').where('userId', '==', uid).get()).docs.map(post =>
    post.get('streak'),
  );

test('today’s post has the whole streak, though its trigger runs before those of earlier holds', async () => {
  const { uid } = await server.member({ prayedDaysAgo: [3, 4] });
  await server.writeHold(uid, Date.now() - 2 * DAY_MS);
  await server.writeHold(uid, Date.now() - DAY_MS);
  await server.pray(uid);
  expect(await postedStreaks(uid)).toEqual([5]);
});

test('a hold just after midnight by a fast clock still makes its post and its light', async () => {
  server.setTime('2027-01-20T23:58Z');
  const { uid } = await server.member({ prayedDaysAgo: [0], coarseLat: 1, coarseLon: 2 });
  await server.pray(uid, '2027-01-21T00:01Z');
  expect(await postedStreaks(uid)).toEqual([2]);
  expect((await server.read(`globeDots/${uid}`)).wanted.until.toDate()).toEqual(
    new Date('2027-01-22'),
  );
});

test('a trigger that arrives after the account is gone writes nothing', async () => {
  const { uid } = await server.member();
  const date = await server.writeHold(uid);
  await server.db.doc(`users/${uid}`).delete();
  await server.deliverLog(uid, date);
  expect(await server.read(`streaks/${uid}`)).toBeNull();
});

test('a made-up time zone does not cost the member their prayer', async () => {
  const { uid } = await server.member();
  await server.db.doc(`users/${uid}`).update({ timeZone: 'Mars/Olympus_Mons' });
  await server.pray(uid);
  expect(await server.read(`streaks/${uid}`)).toMatchObject({ current: 1 });
});
