import { addDays } from '../../libs/domain/localDate';
import { EVERY_DAY } from '../../libs/domain/reminders/settings';
import { switchDailyReminder } from '../../libs/redux/reminders/choices';
import { pauseFor, restWeeklyOn, resume } from '../../libs/redux/rest/changes';
import {
  selectIsRestDay,
  selectRestChoices,
  selectRunAcrossRest,
} from '../../libs/redux/rest/selectors';
import { selectStreak } from '../../libs/redux/streak/selectors';
import { testNotifications } from '../support/notifications';
import { allSent, diskOf, eventually, offlineSince, testPhones } from '../support/phone';

const world = testPhones();

test('a pause made offline keeps its dates, bridges the run, and leaves the streak and logs alone', async () => {
  const member = await world.member({ prayedDaysAgo: [5, 4] });
  const daysAgo = days => addDays(member.today, -days);
  const phone = await world.phoneOf(member);
  const shared = () =>
    Promise.all(['users', 'streaks'].map(name => world.read(`${name}/${member.uid}`)));
  const before = await shared();
  offlineSince(phone, `${daysAgo(3)}T09:00Z`);
  phone.dispatch(pauseFor(null));
  phone.setClock(Date.now());
  phone.dispatch(resume());
  phone.setOnline(true);
  await allSent(phone);

  const tablet = await world.phoneOf(member);
  await eventually(() => expect(tablet.select(selectRunAcrossRest)).toBe(2));
  expect([4, 3, 2, 1, 0].filter(days => tablet.select(selectIsRestDay)(daysAgo(days)))).toEqual([
    3, 2, 1,
  ]);
  expect(tablet.select(selectStreak)).toMatchObject({ current: 0, total: 2 });
  expect(await shared()).toEqual(before);
});

test('two devices keep each other’s choices, the later of two wins, and a pause silences both', async () => {
  const member = await world.member();
  const reminders = testNotifications();
  const phone = await world.phoneOf(member, { reminders });
  const tablet = await world.phoneOf(member);
  tablet.setOnline(false);
  tablet.dispatch(restWeeklyOn([0]));
  tablet.dispatch(pauseFor(null));
  await phone.dispatch(switchDailyReminder(true));
  await eventually(() => expect(reminders.planned).toHaveLength(63));
  phone.dispatch(restWeeklyOn([6]));
  await allSent(phone);
  tablet.setOnline(true);
  await allSent(tablet);

  await eventually(() => expect(reminders.planned).toEqual([]));
  for (const device of [phone, tablet]) {
    expect(device.select(selectRestChoices)).toMatchObject({
      weekdays: [6],
      pause: { backOn: null },
    });
  }
});

test('rest days and reminders are exported, and leave the phone at sign-out', async () => {
  const member = await world.member();
  const phone = await world.phoneOf(member, { reminders: testNotifications() });
  phone.dispatch(pauseFor(5));
  await phone.dispatch(switchDailyReminder(true));
  expect(
    await phone.dispatch((_dispatch, _getState, tools) => tools.exportFeatures()),
  ).toMatchObject({
    rest: [{ kind: 'pause', from: member.today, days: 5 }],
    reminders: { dailyTimes: [{ at: '20:00', weekdays: EVERY_DAY }] },
  });
  await allSent(phone);
  expect(diskOf(phone)).toContain('pause');
  await phone.signOut();
  expect(diskOf(phone)).not.toContain('pause');
});

test('what the first release stored keeps ringing, also for a member of another tradition', async () => {
  const member = await world.member({ tradition: 'christianity' });
  await world.db.doc(`prayerSettings/${member.uid}`).set({
    userId: member.uid,
    remindAt: '09:30',
    alerts: { fajr: true, asr: false },
    followsPhone: false,
    manualCity: 'Cairo',
    lat: 30.06,
    lon: 31.25,
    country: 'EG',
    timeZone: 'Africa/Cairo',
  });
  const reminders = testNotifications();
  await world.phoneOf(member, { reminders });
  await eventually(() => expect(reminders.planned).toHaveLength(63));
  expect(new Set(reminders.planned.map(({ title }) => title))).toEqual(
    new Set(['A quiet moment', 'Time for Fajr']),
  );
  expect(reminders.planned[0].at).toBe(Date.parse(`${member.today}T09:30Z`));
});
