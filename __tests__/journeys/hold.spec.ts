import { addDays, DAY_MS, HOUR_MS, startOfDate } from '../../libs/domain/localDate';
import { HOLD_DURATION_MS } from '../../libs/domain/prayerLog';
import { dayCell } from '../support/calendar';
import { weekdayName } from '../support/dates';
import { expect, test } from '../support/journey';

/** Runs any timer that a press left behind, and waits for the ring to empty. It needs `page.clock`. */
async function expectHoldAbandoned(app) {
  await app.page.clock.runFor(HOLD_DURATION_MS);
  await expect(app.button('Mark today’s prayer').getByTestId('ring-arc')).toHaveCSS('opacity', '0');
}

test('acceptance 1: the first hold gives a streak of 1 and a prayed day', async ({
  app,
  server,
}) => {
  const member = await server.member();
  await app.signIn(member);
  await app.expectStreak(0);
  await app.inspect('today-new');

  await app.hold();
  await app.expectStreak(1);
  expect(await app.happenings('haptic')).toEqual(['success']);
  await expect
    .poll(() => server.read(`streaks/${member.uid}`))
    .toMatchObject({ current: 1, lastDate: member.today });
  await app.inspect('today-done');

  await app.tab('Calendar');
  await expect(app.text('1 day of prayer')).toBeVisible();
  await expect(dayCell(app, member.today, 'Prayed')).toBeVisible();
});

test('acceptance 2: releasing after one second creates no log', async ({ app, server }) => {
  const member = await server.member();
  await app.page.clock.install();
  await app.signIn(member);
  await app.hold(1000);
  await expectHoldAbandoned(app);

  await expect(app.text('Hold to mark today')).toBeVisible();
  expect(await server.read(`prayerLogs/${member.uid}_${member.today}`)).toBeNull();
});

test('acceptance 3: a missed day resets a free streak, kindly', async ({ app, server }) => {
  const member = await server.member({ prayedDaysAgo: [2, 3, 4] });
  await app.signIn(member);

  await app.expectStreak(0);
  await expect(app.text('Every day you prayed still counts')).toBeVisible();
  await expect(app.text('3 days prayed')).toBeVisible();
  await expect(dayCell(app, addDays(member.today, -1), 'Missed')).toBeVisible();
  await expect(dayCell(app, addDays(member.today, -5), 'Before you joined')).toBeVisible();
  await app.inspect('today-reset');
});

test('acceptance 11: an offline hold shows done, survives a restart and arrives later', async ({
  app,
  server,
}) => {
  const member = await server.member({ prayedDaysAgo: [1, 2] });
  const log = () => server.read(`prayerLogs/${member.uid}_${member.today}`);
  await app.signIn(member);
  await app.page.context().setOffline(true);
  await app.hold();
  await app.expectStreak(3);
  await expect(app.text('Saved on this phone')).toBeVisible();
  await app.inspect('today-offline');

  // The page itself has to load, so the dev control takes over from the browser for the restart.
  await app.goOffline();
  await app.page.context().setOffline(false);
  await app.restart();
  await app.expectStreak(3);
  expect(await log()).toBeNull();

  await app.goOnline();
  await expect.poll(log).toMatchObject({ kind: 'prayed' });
});

test('a finger can hold, and a tap is not enough', async ({ newApp, server }) => {
  const app = await newApp({ hasTouch: true });
  await app.page.clock.install();
  await app.signIn(await server.member());
  const ring = app.button('Mark today’s prayer');
  await ring.tap();
  await expectHoldAbandoned(app);
  await app.expectStreak(0);

  const { x, y, width, height } = await ring.boundingBox();
  const touch = await app.page.context().newCDPSession(app.page);
  await touch.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: [{ x: x + width / 2, y: y + height / 2 }],
  });
  await app.expectStreak(1);
});

for (const [way, activate] of [
  ['a keyboard', ring => ring.press('Enter')],
  ['a screen reader', ring => ring.evaluate(element => element.click())],
]) {
  test(`${way} marks the day without holding`, async ({ app, server }) => {
    await app.signIn(await server.member());
    await activate(app.button('Mark today’s prayer'));
    await app.expectStreak(1);
  });
}

test('with reduced motion the hold still takes its time', async ({ newApp, server }) => {
  const app = await newApp({ reducedMotion: 'reduce' });
  await app.signIn(await server.member());
  await app.hold(300);
  await app.expectStreak(0);
  await app.hold();
  await app.expectStreak(1);
});

test('the button is live again after midnight', async ({ app, server }) => {
  const member = await server.member({ prayedDaysAgo: [0] });
  await app.signIn(member);
  await expect(app.text('You prayed today')).toBeVisible();

  await app.setClock(startOfDate(addDays(member.today, 1), 'UTC') + 60_000);
  await expect(app.button('Mark today’s prayer')).toBeEnabled();
  await app.expectStreak(1);
});

test('a hold that the rules refuse is shown as failed and rolled back', async ({ app, server }) => {
  await app.signIn(await server.member());
  // The rules keep real time, and refuse a date that has begun nowhere.
  await app.setClock(Date.now() + 3 * DAY_MS);
  await app.button('Mark today’s prayer').press('Enter');

  await expect(app.text('We couldn’t record your prayer')).toBeVisible();
  await app.expectStreak(0);
  await app.inspect('today-refused');
});

test('after a flight the zone changes only when the member says so', async ({ app, server }) => {
  const member = await server.member({ timeZone: 'Pacific/Honolulu', prayedDaysAgo: [1] });
  await app.signIn(member, { timeZone: 'Pacific/Auckland' });
  await app.setClock(startOfDate(member.today, 'Pacific/Honolulu') + 23.5 * HOUR_MS);
  await expect(
    app.text(`Switching now would skip ${weekdayName(member.today)} in Honolulu`),
  ).toBeVisible();
  await app.inspect('today-travel');

  await app.hold();
  expect(await server.read(`users/${member.uid}`)).toMatchObject({ timeZone: 'Pacific/Honolulu' });
  await app.tap('Switch to Auckland');
  await expect(app.button('Mark today’s prayer')).toBeEnabled();
  await app.expectStreak(2);
  await expect
    .poll(() => server.read(`users/${member.uid}`))
    .toMatchObject({ timeZone: 'Pacific/Auckland' });
});

test('a returning member sees the streak while no request is answered', async ({ app, server }) => {
  await app.signIn(await server.member({ prayedDaysAgo: [1, 2, 3] }));
  await app.resume();
  const { port } = new URL(app.page.url());
  await app.page.route(
    url => url.port !== port,
    () => {},
  );
  await app.restart();
  await app.expectStreak(3);
});
