import { addDays, DAY_MS, localDateAt, weekdayOf } from '../../libs/domain/localDate';
import { expect, test } from '../support/journey';

const LONDON = {
  followsPhone: false,
  manualCity: 'London',
  lat: 51.51,
  lon: -0.13,
  country: 'GB',
  timeZone: 'Europe/London',
};

const planned = async app => (await app.happenings('reminders')).at(-1) ?? [];
const plannedTimes = async app =>
  [
    ...new Set((await planned(app)).map(({ at }) => new Date(at).toISOString().slice(11, 16))),
  ].sort();
const plannedWeekdays = async app =>
  [...new Set((await planned(app)).map(({ at }) => weekdayOf(localDateAt(at, 'UTC'))))].sort();

const row = (app, name) => app.page.getByRole('button', { name });
const choose = (app, name) => app.page.getByRole('radio', { name }).click();
const tick = (app, name) => app.page.getByRole('checkbox', { name }).click();

test('the first hold offers a reminder, which can grow to a few and keeps its times when off', async ({
  app,
  server,
}) => {
  const member = await server.member({ createdAt: Date.now() - 2 * DAY_MS });
  await app.open();
  await app.setClock(`${addDays(member.today, -1)}T09:37Z`);
  await app.signIn(member);
  await expect(app.text('Same time tomorrow?')).toBeHidden();
  await app.hold();
  await app.button('Remind me at 9:30 AM').scrollIntoViewIfNeeded();
  await app.inspect('reminder-offer');
  expect(await app.happenings('notificationPrompt')).toEqual([]);
  await app.tap('Remind me at 9:30 AM');
  await expect(app.text('Same time tomorrow?')).toBeHidden();

  await app.tab('Settings');
  await app.tap('Reminders, Daily at 9:30 AM');
  await app.tap('Add a time');
  await app.field('Remind me at').fill('21:15');
  await tick(app, 'Saturday');
  await tick(app, 'Sunday');
  await app.inspect('reminder-time');
  await app.tap('Save');
  await expect(app.button('9:15 PM, Mon, Tue, Wed, Thu, Fri')).toBeVisible();
  await app.toggle('Daily reminder');
  await expect.poll(() => planned(app)).toEqual([]);
  await app.toggle('Daily reminder');
  await expect.poll(() => plannedTimes(app)).toEqual(['09:30', '21:15']);
  await app.inspect('reminders');

  await app.control('notificationTap', 'daily');
  await expect(app.text('You prayed today')).toBeVisible();
});

test('an offer that was ignored or declined does not come back', async ({
  app,
  newApp,
  server,
}) => {
  const member = await server.member({ createdAt: Date.now() - 2 * DAY_MS });
  await app.open();
  await app.setClock(`${addDays(member.today, -1)}T12:00Z`);
  await app.signIn(member);
  await app.hold();
  await expect(app.text('Same time tomorrow?')).toBeVisible();
  await app.setClock(Date.now());
  await app.resume();
  await app.hold();
  await app.button('Add reflection').waitFor();
  await expect(app.text('Same time tomorrow?')).toBeHidden();

  const tablet = await newApp();
  await tablet.signIn(member);
  await tablet.tap('No thanks');
  await expect(tablet.text('Same time tomorrow?')).toBeHidden();
  await expect
    .poll(() => server.read(`prayerSettings/${member.uid}`))
    .toMatchObject({ reminderDeclined: true });
});

test('reminders ask for permission when switched on, and say when they are blocked', async ({
  app,
  server,
}) => {
  await app.signIn(await server.member(), { notifications: 'blocked' });
  await app.tab('Settings');
  await app.tap('Reminders, Off');
  await app.toggle('Daily reminder');
  await app.tap('Allow notifications');
  await expect.poll(() => app.happenings('notificationSettings')).toEqual(['daily']);
  await expect(app.text('Coming up')).toBeHidden();

  await app.control('notifications', 'inexact');
  await app.resume();
  await expect(app.button('Allow alarms')).toBeVisible();
  await expect(app.text('Coming up')).toBeVisible();
});

test('a Jewish member’s alerts follow their own day, and are silent on Shabbat unless they say otherwise', async ({
  app,
  server,
}) => {
  const member = await server.member({ tradition: 'judaism' });
  await server.db.doc(`prayerSettings/${member.uid}`).set({ userId: member.uid, ...LONDON });
  await app.signIn(member);
  await app.tab('Settings');
  await app.tap('Reminders, Off');
  await row(app, /^Shacharit.*Off/).click();
  await app.inspect('alert-choice');
  await choose(app, '10 minutes before');
  await expect.poll(() => plannedWeekdays(app)).toEqual([0, 1, 2, 3, 4, 5]);
  expect((await planned(app))[0].title).toBe('Shacharit in 10 minutes');
  await app.inspect('alerts');
  await app.text('Shacharit · 10 minutes before').last().scrollIntoViewIfNeeded();
  await app.inspect('reminders-quiet');

  await app.toggle('Silent on Shabbat and festivals');
  await expect.poll(() => plannedWeekdays(app)).toContain(6);
  await row(app, /^Rest days/).click();
  await app.toggle('Shabbat and festivals');
  await tick(app, 'Tuesday');
  await expect.poll(() => plannedWeekdays(app)).toEqual([0, 1, 3, 4, 5]);
  await app.inspect('rest-days');
});

test('a pause works offline, shows on Today and ends there', async ({ app, server }) => {
  const member = await server.member({ prayedDaysAgo: [2, 1] });
  await server.db
    .doc(`prayerSettings/${member.uid}`)
    .set({ userId: member.uid, remindAt: '07:00' });
  await app.signIn(member);
  await expect.poll(() => plannedTimes(app)).toEqual(['07:00']);
  await app.goOffline();
  await app.tab('Settings');
  await row(app, /^Rest days/).click();
  await row(app, /^Pause from today/).click();
  await choose(app, 'Until I resume');
  await expect(app.text('Waiting to be sent')).toBeVisible();
  await expect.poll(() => planned(app)).toEqual([]);
  await app.inspect('rest-paused');

  await app.restart();
  await app.expectStreak(2);
  await app.button('Resume').scrollIntoViewIfNeeded();
  await app.inspect('today-paused');
  await app.tap('Resume');
  await expect.poll(() => plannedTimes(app)).toEqual(['07:00']);
});

test('Activity notifies only after a yes, and a tap opens it, also before there are screens', async ({
  app,
  server,
}) => {
  const member = await server.member();
  const encourage = actorName =>
    server.db.doc(`activity/${member.uid}`).set({
      entries: [
        {
          id: actorName,
          kind: 'encouragedPrayer',
          actorId: 'friend',
          actorName,
          createdAt: new Date(),
        },
      ],
      actorIds: ['friend'],
    });
  const shown = async () => (await app.happenings('activityNotification')).at(-1);
  await encourage('Miriam');
  await app.signIn(member);
  await app.button('Yes, tell me').scrollIntoViewIfNeeded();
  await app.inspect('activity-offer');
  await app.tap('Yes, tell me');

  await app.control('app', 'background');
  await encourage('Tomasz');
  await app.control('wakeUp', 'running');
  await expect.poll(shown).toMatchObject({ body: '1 update is waiting in Activity.' });
  await expect.poll(() => app.happenings('wakeUp')).toEqual(['ended']);

  await app.control('app', 'foreground');
  await app.page.evaluate(() =>
    window.sessionStorage.setItem('devControl:notificationTap', 'activity'),
  );
  await app.restart();
  await expect(app.text(/Tomasz/)).toBeVisible();
});
