import { range } from '../../dev/sample/members';
import { addDays, addMonths, monthOf, weekdayOf } from '../../libs/domain/localDate';
import { formatDate } from '../../libs/localization/formats';
import { dayCell } from '../support/calendar';
import { beginReflection } from '../support/journal';
import { expect, test } from '../support/journey';

const choose = (app, name) => app.page.getByRole('radio', { name, exact: true }).click();

test('runs are joined, a rest day is not missed, and a year opens its months', async ({
  app,
  server,
}) => {
  const prayedDaysAgo = [
    ...range(1, 60).filter(daysAgo => daysAgo % 7 !== 3 && daysAgo !== 20),
    800,
  ];
  const { today, ...member } = await server.member({ prayedDaysAgo });
  const [restDay, joined] = [addDays(today, -3), addDays(today, -800)];
  await server.db.doc(`prayerSettings/${member.uid}`).update({
    rest: [
      { kind: 'weekly', from: addDays(today, -60), madeAt: 1, weekdays: [weekdayOf(restDay)] },
    ],
  });
  await app.signIn(member);
  await app.expectStreak(2);
  await expect(app.text('16 days across your rest days')).toBeVisible();
  await expect(dayCell(app, restDay, 'Rest day')).toBeVisible();
  await app.inspect('today-rest');

  await app.tab('Calendar');
  await expect(dayCell(app, today, 'Not marked yet')).toBeVisible();
  await app.inspect('calendar');
  await app.tap('Previous month');
  // Each of its four or more weeks has at least one.
  await expect(app.page.getByTestId('run').nth(3)).toBeVisible();

  await choose(app, 'Year');
  await app.inspect('calendar-year');
  await app.tap('Previous year');
  await app.tap(/Choose a year/);
  await choose(app, joined.slice(0, 4));
  await app.tap(`${formatDate(joined, 'monthYear')}, 1 day of prayer`);
  await expect(dayCell(app, joined, 'Prayed')).toBeVisible();
  await expect(app.page.getByTestId('run')).toHaveCount(0);
  await app.tap('Back to today');
  await expect(app.button('Back to today')).toHaveCount(0);
});

test('a new member can write about a date before joining', async ({ app, server }) => {
  const member = await server.member();
  const date = `${addMonths(monthOf(member.today), -1)}-15`;
  await app.signIn(member);
  await app.tab('Calendar');
  await app.tap('Previous month');
  await dayCell(app, date, 'Before you joined').click();
  await beginReflection(app, 'The day it began.');
  await app.tap('Save');
  const saved = server.db.collection('reflections').where('userId', '==', member.uid);
  await expect
    .poll(async () => (await saved.get()).docs.map(one => one.get('localDate')))
    .toEqual([date]);
});
