import { docOf } from '../../functions/src/core/collections';
import { readMember } from '../../functions/src/core/members';
import { membersAt, rosterEntryOf } from '../../libs/domain/groups/roster';
import { openDay } from '../../libs/domain/openDay';
import { holdAt, prayerLogId, prayerLogs } from '../../libs/domain/prayerLog';
import { testServer } from '../support/server';

const server = testServer();

// Countries change their clocks, and a phone and the server hear of it at different times. Here the
// server has the member's zone at UTC+1, and the phone an hour to either side.
const timeZone = 'Africa/Lagos';
const PHONES = [
  ['behind', 'UTC', '+00:00'],
  ['ahead', 'Etc/GMT-2', '+02:00'],
];

describe.each(PHONES)('with the phone’s zone data an hour %s', (_way, phoneZone, offset) => {
  const onPhone = time => `2027-01-${time}${offset}`;

  async function hold(uid, time) {
    server.setTime(onPhone(time));
    const held = holdAt(Date.parse(onPhone(time)), phoneZone);
    const log = { ...held, userId: uid, kind: 'prayed', createdAt: held.heldAt };
    await docOf(server.db, prayerLogs, prayerLogId(uid, held.localDate)).set(log);
    await server.deliverLog(uid, held.localDate);
  }

  function join(sketch) {
    server.setTime(onPhone('10T12:00'));
    return server.member({ timeZone, ...sketch });
  }

  const daysOf = async uid => (await server.read(`streaks/${uid}`)).days;

  test.each(['00:30', '23:30'])('a hold at %s is posted, and shows all that day', async time => {
    const { uid } = await join();
    await hold(uid, `20T${time}`);
    const [member, streak, posts] = await Promise.all([
      readMember(server.db, uid),
      server.read(`streaks/${uid}`),
      server.db.collection('feedPosts').where('userId', '==', uid).get(),
    ]);
    const roster = { [uid]: rosterEntryOf(member, streak) };
    const rows = ['20T23:59', '21T00:00', '21T23:59'].flatMap(at =>
      membersAt(roster, Date.parse(onPhone(at)), []),
    );
    expect([streak.lastDate, posts.size]).toEqual(['2027-01-20', 1]);
    expect(rows).toMatchObject([{ status: 'prayedToday' }, { status: 'notYet' }, { streak: 1 }]);
  });

  test('a grace day is given once the phone’s day has ended, and not before', async () => {
    const { uid } = await join({ premium: true });
    await hold(uid, '11T12:00');
    for (const [time, days] of [
      ['12T23:30', 'p'],
      ['13T00:30', 'pg'],
    ]) {
      server.setTime(onPhone(time));
      await server.call(uid, openDay);
      expect(await daysOf(uid)).toBe(days);
    }
  });
});
