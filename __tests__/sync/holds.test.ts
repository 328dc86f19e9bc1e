import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { range } from '../../dev/sample/members';
import { backdateJoining } from '../../libs/domain/account/joining';
import { addDays, DAY_MS, localDateAt, MINUTE_MS, startOfDate } from '../../libs/domain/localDate';
import { deleteOwnAccount } from '../../libs/redux/account/deletion';
import { completeOnboarding } from '../../libs/redux/account/onboarding';
import { zoneDeclined } from '../../libs/redux/member/memberSlice';
import { selectMember, selectMembership } from '../../libs/redux/member/selectors';
import { updateMember } from '../../libs/redux/member/updateMember';
import { markToday } from '../../libs/redux/streak/holds';
import {
  holdsLane,
  selectPrayedToday,
  selectStreak,
  selectZoneOffer,
} from '../../libs/redux/streak/selectors';
import { createEmptyRecords } from '../support/emptyRecords';
import {
  allSent,
  eventually,
  lastNoticeOn,
  newLogin,
  noticesOn,
  offlineSince,
  testPhones,
} from '../support/phone';

const world = testPhones();

async function loggedDates({ uid }) {
  const logs = await world.db.collection('prayerLogs').where('userId', '==', uid).get();
  return logs.docs
    .sort((a, b) => a.createTime.valueOf().localeCompare(b.createTime.valueOf()))
    .map(log => log.get('localDate'));
}

async function memberWithPhone(sketch) {
  const member = await world.member({ createdAt: Date.now() - 60 * DAY_MS, ...sketch });
  return [member, await world.phoneOf(member)];
}

test('an offline hold at 23:50 survives a kill and arrives three days later under its own date', async () => {
  const [member, phone] = await memberWithPhone();
  const date = addDays(member.today, -3);
  offlineSince(phone, `${date}T23:50Z`);
  await phone.dispatch(markToday());
  await phone.kill();

  phone.setClock(Date.now());
  phone.setOnline(true);
  await phone.launch();
  await eventually(async () => expect(await loggedDates(member)).toEqual([date]));
});

test('21 offline days all arrive, in order', async () => {
  const [member, phone] = await memberWithPhone();
  const dates = range(-20, 0).map(days => addDays(member.today, days));
  offlineSince(phone, dates[0]);
  for (const date of dates) {
    phone.setClock(date);
    await phone.dispatch(markToday());
  }
  expect(phone.select(selectStreak).current).toBe(21);

  phone.setOnline(true);
  await eventually(
    async () => expect(await world.read(`streaks/${member.uid}`)).toMatchObject({ current: 21 }),
    100_000,
  );
  expect(await loggedDates(member)).toEqual(dates);
  expect(phone.select(selectStreak).current).toBe(21);
});

test('a second device sending the same day ends done, with one log and no error', async () => {
  const [member, first] = await memberWithPhone();
  const second = await world.phoneOf(member);
  second.setOnline(false);
  await second.dispatch(markToday());
  await first.dispatch(markToday());
  await allSent(first);

  second.setOnline(true);
  await allSent(second);
  expect(second.select(selectPrayedToday)).toBe(true);
  expect(lastNoticeOn(second)).toBeUndefined();
  expect(await loggedDates(member)).toEqual([member.today]);
});

test('holds count when onboarding waited days for a new sign-in, but none from before the sign-up', async () => {
  const login = { ...newLogin(), uid: randomUUID(), today: localDateAt(Date.now(), 'UTC') };
  const { uid, email, password, today } = login;
  const signedUpAt = startOfDate(addDays(today, -3), 'UTC');
  const metadata = { creationTime: new Date(signedUpAt).toUTCString() };
  await world.auth.importUsers([{ uid, email, metadata }]);
  await world.auth.updateUser(uid, { password });
  await createEmptyRecords(world, login);
  const phone = await world.phoneOf();
  await phone.services.auth.signIn(login);
  await eventually(() => {
    expect(phone.select(selectMembership)).toBe('newcomer');
    expect(phone.select(state => state.clock.uptimeGap)).toEqual(expect.any(Number));
  });

  offlineSince(phone, signedUpAt + MINUTE_MS);
  const answers = { displayName: 'Wren', tradition: null, timeZone: 'UTC' };
  await phone.dispatch(completeOnboarding(answers, false));
  await phone.dispatch(markToday());
  offlineSince(phone, signedUpAt + DAY_MS);
  await phone.dispatch(markToday());
  await phone.signOut();

  phone.setClock(Date.now());
  phone.setOnline(true);
  await phone.services.auth.signIn(login);
  await eventually(async () =>
    expect(await loggedDates(login)).toEqual([addDays(today, -3), addDays(today, -2)]),
  );
  await world.call(uid, backdateJoining, { heldAt: 0 });
  expect(await world.read(`users/${uid}`)).toMatchObject({ createdAt: signedUpAt });
});

test('a hold that the rules refuse is rolled back, and the one behind it still goes', async () => {
  const [member, phone] = await memberWithPhone();
  phone.setOnline(false);
  const localDate = addDays(member.today, -5);
  phone.dispatch(
    holdsLane.queue('misdated', { localDate, heldAt: Date.now(), utcOffsetMinutes: 0 }),
  );
  await phone.dispatch(markToday());

  phone.setOnline(true);
  await allSent(phone);
  expect(lastNoticeOn(phone).text).toBe('today.holdRefused');
  expect(phone.select(selectStreak)).toMatchObject({ total: 1, lastDate: member.today });
  expect(await loggedDates(member)).toEqual([member.today]);
});

test('an unsent hold waits through another account’s visit for its owner', async () => {
  const [owner, phone] = await memberWithPhone({ displayName: 'First Owner', prayedDaysAgo: [1] });
  const visitor = await world.member();
  phone.setOnline(false);
  await phone.dispatch(markToday());
  await phone.signOut();
  expect([...phone.disk.values()].join()).not.toContain('First Owner');

  phone.setOnline(true);
  await phone.signIn(visitor);
  expect(phone.select(selectStreak).total).toBe(0);
  expect(await loggedDates(visitor)).toEqual([]);
  expect(await loggedDates(owner)).not.toContain(owner.today);

  await phone.signOut();
  await phone.signIn(owner);
  await eventually(async () => expect(await loggedDates(owner)).toContain(owner.today));
});

test('signing out online sends what is waiting first', async () => {
  const [member, phone] = await memberWithPhone();
  phone.dispatch(markToday());
  await phone.signOut();
  expect(await loggedDates(member)).toEqual([member.today]);
});

test('a deletion cut off by a kill does not make a later forced sign-out wipe unsent holds', async () => {
  const [member, phone] = await memberWithPhone();
  const requested = new Promise(resolve =>
    phone.network.functions.intercept('deleteAccount', () => resolve() ?? never),
  );
  phone.dispatch(deleteOwnAccount(member.password)).catch(() => {});
  await requested;
  phone.setOnline(false);
  await phone.restart();
  await phone.dispatch(markToday());
  await phone.services.auth.signOut();
  await eventually(() =>
    expect([...phone.disk.keys()]).toEqual([expect.stringContaining('outbox:hold')]),
  );
});

test('a zone that was declined is offered again on the next visit there', async () => {
  const [, phone] = await memberWithPhone({ timeZone: 'Asia/Tokyo' });
  phone.dispatch(zoneDeclined('UTC'));
  phone.resume();
  expect(phone.select(selectZoneOffer)).toBeNull();
  for (const zone of ['Asia/Tokyo', 'UTC']) {
    phone.setTimeZone(zone);
    phone.resume();
  }
  expect(phone.select(selectZoneOffer)).toMatchObject({ to: 'UTC' });
});

test.each([
  ['fails', () => Promise.reject(new Error('disk I/O error'))],
  ['is slow', key => key?.includes('outbox') && sleep(5500)],
])(
  'when storage %s on one launch, holds from before and during it both arrive',
  async (_name, onRead) => {
    const [member, phone] = await memberWithPhone();
    const yesterday = addDays(member.today, -1);
    offlineSince(phone, yesterday);
    await phone.dispatch(markToday());

    phone.setClock(Date.now());
    phone.interceptStorage(
      async (operation, key) => operation === 'read' && !key?.startsWith('firebase') && onRead(key),
    );
    await phone.restart();
    await phone.dispatch(markToday());

    phone.interceptStorage();
    await phone.restart();
    phone.setOnline(true);
    await allSent(phone);
    expect((await loggedDates(member)).sort()).toEqual([yesterday, member.today]);
  },
);

test('a failed write is reported, and made good by the next one', async () => {
  const [, phone] = await memberWithPhone();
  phone.setOnline(false);
  phone.interceptStorage(
    async operation => operation === 'write' && Promise.reject(new Error('disk full')),
  );
  await phone.dispatch(markToday());
  expect(lastNoticeOn(phone).text).toBe('common.storageFailed');

  phone.interceptStorage();
  phone.dispatch(updateMember({ tradition: 'taoism' }));
  await eventually(() => expect([...phone.disk.keys()].join()).toContain('outbox:hold'));
  await eventually(() => expect(noticesOn(phone)).toEqual([]));
});

test.each(['left open', 'resumed'])(
  'done at 23:58, the button is live again at 00:01 when %s',
  async way => {
    const [member, phone] = await memberWithPhone();
    phone.setOnline(false);
    phone.setClock(`${member.today}T23:58Z`);
    await phone.dispatch(markToday());
    expect(phone.select(selectPrayedToday)).toBe(true);

    phone.setForeground(way === 'left open');
    phone.setClock(`${addDays(member.today, 1)}T00:01Z`);
    phone.setForeground(true);
    await eventually(() => expect(phone.select(selectPrayedToday)).toBe(false));
    expect(phone.select(selectStreak).current).toBe(1);
  },
);

test.each([
  ['a 23-hour day', 'America/New_York', '2026-03-08'],
  ['a 25-hour day', 'America/New_York', '2026-11-01'],
  ['UTC+14', 'Pacific/Kiritimati', '2026-12-31'],
  ['UTC-11', 'Pacific/Pago_Pago', '2026-12-31'],
  ['UTC+5:45', 'Asia/Kathmandu', '2026-12-31'],
])('%s gets one log, and its neighbours their own', async (_name, timeZone, date) => {
  const [member, phone] = await memberWithPhone({ timeZone, createdAt: Date.parse('2026-01-01') });
  const [start, end] = [date, addDays(date, 1)].map(day => startOfDate(day, timeZone));
  offlineSince(phone, start - DAY_MS);
  for (const instant of [start - MINUTE_MS, start, end - MINUTE_MS, end]) {
    phone.setClock(instant);
    await phone.dispatch(markToday());
  }
  phone.setClock(Date.now());
  phone.setOnline(true);
  await allSent(phone);
  expect(await loggedDates(member)).toEqual([addDays(date, -1), date, addDays(date, 1)]);
});

test('a clock set back to a missed day marks today instead, even after a restart offline', async () => {
  const [member, phone] = await memberWithPhone({ prayedDaysAgo: [2] });
  phone.setOnline(false);
  await phone.dispatch((_dispatch, _getState, { saveNow }) => saveNow());
  phone.setClock(Date.now() - DAY_MS);
  await phone.restart();
  await phone.dispatch(markToday());

  expect(phone.select(selectStreak).lastDate).toBe(member.today);
  phone.setOnline(true);
  await allSent(phone);
  expect(await loggedDates(member)).not.toContain(localDateAt(Date.now() - DAY_MS, 'UTC'));
});

test('listeners rest in the background and catch up on resume', async () => {
  const [member, resting] = await memberWithPhone();
  const other = await world.phoneOf(member);
  resting.setForeground(false);
  await other.dispatch(markToday());
  await eventually(() => expect(other.select(state => state.history.saved.days)).toBe('p'));
  expect(resting.select(selectPrayedToday)).toBe(false);

  resting.setForeground(true);
  await eventually(() => expect(resting.select(selectPrayedToday)).toBe(true));
});

test('a refused choice shows at once, then rolls back with a notice', async () => {
  const [, phone] = await memberWithPhone({ displayName: 'Mira' });
  phone.dispatch(updateMember({ displayName: 'M' }));
  expect(phone.select(selectMember).displayName).toBe('M');

  await eventually(() => expect(phone.select(selectMember).displayName).toBe('Mira'));
  expect(lastNoticeOn(phone).text).toBe('common.changeRefused');
});
