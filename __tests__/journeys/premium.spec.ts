import { addDays, DAY_MS } from '../../libs/domain/localDate';
import { expect, test } from '../support/journey';

async function openPaywall(app, member, controls) {
  await app.signIn(member, controls);
  await app.openSettings('Premium');
  await app.tap(/^Get Premium/);
}

test('acceptance 4: a premium member’s missed day is graced', async ({ app, server }) => {
  const member = await server.member({ premium: true, prayedDaysAgo: [2, 3, 4] });
  await app.signIn(member);

  await app.expectStreak(4);
  await expect(app.text('Yesterday was your grace day')).toBeVisible();
  await expect(app.page.getByLabel(/, Graced$/)).toBeVisible();
  await expect
    .poll(() => server.read(`prayerLogs/${member.uid}_${addDays(member.today, -1)}`))
    .toMatchObject({ kind: 'grace' });
  await app.inspect('today-graced');
  await app.tab('Calendar');
  await app.inspect('calendar-graced');
});

test('opened offline after one miss, the streak never shows 0', async ({ app, server }) => {
  await app.signIn(await server.member({ premium: true, prayedDaysAgo: [0, 1] }));
  await app.goOffline();
  await app.resume();
  await app.setClock(Date.now() + 2 * DAY_MS);
  await app.restart();
  await app.expectStreak(3);
  expect(await app.everShown()).not.toContain('0 days');
});

test('Premium that was a gift has no subscription to manage', async ({ app, server }) => {
  const member = await server.member();
  const until = new Date(Date.now() + 30 * DAY_MS);
  await server.db.doc(`users/${member.uid}`).update({ premiumUntil: until, grantedUntil: until });
  await app.signIn(member);
  await app.openSettings('Premium');
  await expect(app.text('Grace day')).toBeVisible();
  await expect(app.text('Manage subscription')).toHaveCount(0);
});

test('a purchase returns to where the member was, with Premium on', async ({ app, server }) => {
  const member = await server.member();
  await openPaywall(app, member);
  await app.page.getByRole('radio', { name: 'Yearly, $24.99 a year, Save 30%' }).click();
  await expect(app.text(/leaderboard$/)).toHaveCount(1);
  await app.inspect('paywall');
  await app.tap('Subscribe for $24.99 a year');

  await expect(app.text('Yearly plan')).toBeVisible();
  await expect(app.text(/^Active\. Renews on/)).toBeVisible();
  expect(await server.read(`subscriptions/${member.uid}`)).toMatchObject({
    plan: 'yearly',
    status: 'active',
  });
  await app.tap(/^Manage subscription/);
  expect(await app.happenings('storePage')).toHaveLength(1);
  await app.inspect('settings-premium');

  await app.goOffline();
  await app.setClock(Date.now() + 366 * DAY_MS);
  await expect(app.text(/confirm the renewal/)).toBeVisible();
});

test('a failure says what to do, and a cancel is quiet', async ({ app, server }) => {
  const member = await server.member();
  await openPaywall(app, member, { checkout: 'fails' });
  await app.tap(/^Subscribe/);
  await expect(app.text('Check your payment method')).toBeVisible();

  await app.control('checkout', 'cancels');
  await app.tap(/^Subscribe/);
  await expect(app.button(/^Subscribe/)).toBeEnabled();
  await expect(app.page.getByRole('alert')).toHaveCount(0);
  expect(await server.read(`subscriptions/${member.uid}`)).toBeNull();
});

test('without a store the Paywall says so, and offers nothing', async ({ app, server }) => {
  await openPaywall(app, await server.member(), { checkout: 'unavailable' });
  await expect(app.text('Purchases are unavailable')).toBeVisible();
  await expect(app.button(/^Subscribe/)).toHaveCount(0);
  await app.inspect('paywall-unavailable');
});

test('a purchase waits for approval, then for the server, and is not sold twice', async ({
  app,
  server,
}) => {
  await openPaywall(app, await server.member(), { checkout: 'awaits approval' });
  await app.tap(/^Subscribe/);
  await expect(app.text('Waiting for approval')).toBeVisible();
  await app.inspect('paywall-pending');

  await app.page.route('**/billing', route => route.abort());
  await app.control('checkout', 'succeeds');
  await expect(app.text('Confirming your purchase').last()).toBeVisible();
  await expect(app.button(/^Subscribe/)).toHaveCount(0);
  await app.inspect('paywall-confirming');

  await app.page.unrouteAll();
  await expect(app.text('Monthly plan')).toBeVisible();
});

test('Restore follows the store through a cancellation, a refund and a return', async ({
  app,
  server,
}) => {
  await openPaywall(app, await server.member());
  await app.tap('Restore purchases');
  await expect(app.text('We found no active subscription')).toBeVisible();
  await app.tap(/^Subscribe/);
  await expect(app.text('Monthly plan')).toBeVisible();

  for (const [standing, words] of [
    ['canceled', /^Cancelled\. Premium lasts/],
    ['past_due', /^Payment is overdue/],
    ['expired', /^Ended on/],
    ['active', /^Active/],
  ]) {
    await app.control('storeStanding', standing);
    await app.button('Restore purchases').press('Enter');
    await expect(app.text(words)).toBeVisible();
    await expect(app.button('Restore purchases')).toBeEnabled();
  }
});

test('what was changed or paid in the store shows on coming back', async ({ app, server }) => {
  const member = await server.member();
  await openPaywall(app, member);
  await app.tap(/^Subscribe/);
  await app.tap(/^Manage subscription/);
  const { externalId } = await server.read(`subscriptions/${member.uid}`);
  for (const [status, words] of [
    ['past_due', /^Payment is overdue/],
    ['active', /^Active/],
  ]) {
    await server.db.doc(`devStore/${externalId}`).update({ status });
    await app.resume();
    await expect(app.text(words)).toBeVisible();
  }
});

test('Premium lapses on time, offline and with no write', async ({ app, server }) => {
  await app.signIn(await server.member({ premium: true }));
  await app.openSettings('Premium');
  await expect(app.text('Ready if you need it this month')).toBeVisible();
  await app.goOffline();
  await app.setClock(Date.now() + 31 * DAY_MS);
  await expect(app.text(/^Ended on/)).toBeVisible();
  await expect(app.button(/^Get Premium/)).toBeVisible();
});
