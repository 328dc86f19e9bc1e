import { readdirSync, readFileSync } from 'node:fs';
import { photoFolder } from '../../dev/functions/journal';
import { giveReflections, samplePhoto } from '../../dev/sample/reflections';
import { addDays, DAY_MS } from '../../libs/domain/localDate';
import { confirmDeletion, leave, onPhone } from '../support/account';
import { memberOfEverything, mentionsOf } from '../support/everyFeature';
import { openExport } from '../support/export';
import { beginReflection, daily, openToday } from '../support/journal';
import { expect, test } from '../support/journey';

test('switching shows nothing of the first account, and keeps its unsent work for it', async ({
  app,
  server,
}) => {
  const first = await server.member({ displayName: 'Ottoline', prayedDaysAgo: [1, 2, 3, 4, 5, 6] });
  const second = await server.member({ displayName: 'Bao' });
  await giveReflections(server, first.uid, [{ text: 'A very private thought.' }]);
  await server.db.doc(`prayerSettings/${first.uid}`).set({ userId: first.uid, remindAt: '07:00' });
  await app.signIn(first);
  await openToday(app, first);
  await expect(app.text('A very private thought.')).toBeVisible();
  await expect
    .poll(async () => (await app.happenings('reminders')).at(-1).length)
    .toBeGreaterThan(0);
  await app.goOffline();
  await app.tab('Today');
  await app.hold();

  await leave(app, 'Switch account');
  await app.inspect('welcome-remembered');
  expect((await app.happenings('reminders')).at(-1)).toEqual([]);
  expect(await onPhone(app)).not.toMatch(new RegExp(`Ottoline|private thought|${first.password}`));

  await app.everShown();
  await app.goOnline();
  await app.signIn(second);
  await app.expectStreak(0);
  await openToday(app, second);
  await leave(app, 'Sign out');
  expect(await app.everShown()).not.toMatch(/Ottoline|private thought|7 days/);
  expect(await server.read(`prayerLogs/${first.uid}_${first.today}`)).toBeNull();
  expect(await onPhone(app)).not.toContain(second.uid);

  await app.tap(`Sign in as ${first.email}`);
  await app.field('Password').fill(first.password);
  await app.tap('Sign in');
  await app.expectStreak(7);
  await expect.poll(() => server.read(`streaks/${first.uid}`)).toMatchObject({ current: 7 });

  await leave(app, 'Switch account');
  await app.tap(`Forget ${first.email}`);
  await expect.poll(() => onPhone(app)).not.toContain(first.email);
});

test('signing out with a draft says where it stays, and can discard it', async ({
  app,
  server,
}) => {
  const member = await server.member();
  await app.signIn(member);
  await openToday(app, member);
  await beginReflection(app, 'Half a secret');
  await app.tap('Close');
  await app.openSettings('Account');
  await app.tap(/^Sign out,/);
  await expect(app.text('1 draft isn’t in your account')).toBeVisible();
  await app.inspect('sign-out-draft');
  await app.tap('Sign out');
  await app.signIn(member);
  expect(await onPhone(app)).toContain('Half a secret');

  await app.openSettings('Account');
  await app.tap(/^Sign out,/);
  await app.toggle('Discard my draft');
  await app.tap('Sign out');
  await expect(app.button('Create account')).toBeVisible();
  expect(await onPhone(app)).not.toContain('Half a secret');
});

test('a reply meant for one account does not reach the next', async ({ app, server }) => {
  const [subscriber, next] = [await server.member({ premium: true }), await server.member()];
  const held = [];
  await app.page.route('**/billing', async route => {
    if (route.request().postData()?.includes('verifySubscription')) {
      const response = await route.fetch();
      held.push(() => route.fulfill({ response }));
    } else {
      await route.continue();
    }
  });
  await app.signIn(subscriber);
  await expect.poll(() => held.length).toBeGreaterThan(0);
  await leave(app, 'Sign out');
  await app.signIn(next);
  await app.openSettings('Premium');

  await app.everShown();
  await Promise.all(held.map(release => release()));
  await app.tap(/^Get Premium/);
  await expect(app.text('Also included')).toBeVisible();
  expect(await app.everShown()).not.toContain('Manage subscription');
  expect(await onPhone(app)).not.toContain(subscriber.uid);
});

test('screens built afresh, as Android does, leave nothing running after sign-out', async ({
  app,
  server,
}) => {
  const member = await server.member();
  await server.db
    .doc(`prayerSettings/${member.uid}`)
    .set({ userId: member.uid, remindAt: '07:00' });
  const planned = async () => (await app.happenings('reminders')).at(-1).length;
  await app.signIn(member);
  await expect.poll(planned).toBeGreaterThan(0);
  await app.tab('Calendar');
  await app.control('screens', 'built afresh');
  await app.expectStreak(0);

  await leave(app, 'Sign out');
  await app.resume();
  // Reminders are planned with no network, so any would be there before the server's answer.
  await app.tap('Sign in');
  await app.enterCredentials({ ...member, password: 'not the one' }, 'Sign in');
  await expect(app.text('That email and password don’t match')).toBeVisible();
  expect(await planned()).toBe(0);
});

test('a lapsed member exports everything, whole, in one zip, and hears of a photo that is missing', async ({
  app,
  server,
}) => {
  const text = 'שלום, עולם\n\nالحمد لله، "quoted", =1+1 🙏🏽';
  const member = await server.member({ prayedDaysAgo: [0, 2], premiumUntil: Date.now() - DAY_MS });
  await giveReflections(server, member.uid, [{ text, photo: true }, ...daily(230)]);
  await app.signIn(member);
  await app.openSettings('Account');
  await app.tap(/^Export/);
  await app.inspect('export');
  await app.page.route('**/photo?*', () => {});
  await app.tap('Prepare my export');
  await expect(app.text('0 of 1 photo added')).toBeVisible();
  await app.inspect('export-working');
  await app.tap('Cancel');

  await app.goOffline();
  await app.tap('Prepare my export');
  await expect(app.text('We couldn’t reach Daywick')).toBeVisible();
  await app.goOnline();

  await app.page.route('**/photo?*', route => route.fulfill({ status: 404 }));
  await app.tap('Prepare my export');
  await expect(app.text('1 photo couldn’t be added')).toBeVisible();
  await app.inspect('export-missing');
  await app.page.unrouteAll();
  await app.tap('Try again');
  await expect(app.text('It includes 1 photo')).toBeVisible();
  await app.inspect('export-ready');
  const [download] = await Promise.all([
    app.page.waitForEvent('download'),
    app.tap('Save the file'),
  ]);
  const { json, journal, photos } = openExport(readFileSync(await download.path()));
  const { logs, reflections } = json;
  expect(photos).toEqual({ [`photos/${member.today}.jpg`]: samplePhoto() });
  expect(logs.map(log => log.date)).toEqual([addDays(member.today, -2), member.today]);
  expect(reflections).toHaveLength(231);
  expect(reflections.at(-1)).toMatchObject({ date: member.today, text, hasPhoto: true });

  expect(journal).toContain(`Prayed\n\n${text}\n`);
  expect(journal.match(/Quiet thought/g)).toHaveLength(230);
});

test('deletion leaves nothing in the database, the photo store or on either phone', async ({
  app,
  newApp,
  server,
}) => {
  const { owner } = await memberOfEverything(server);
  const photos = () => readdirSync(photoFolder()).filter(file => file.includes(owner.uid));
  expect(photos()).toHaveLength(1);
  const otherPhone = await newApp();
  await otherPhone.signIn(owner);
  await app.signIn(owner);
  await leave(app, 'Switch account');
  await app.signIn(owner);
  await beginReflection(app, 'A draft that was never saved.');
  await app.tap('Close');

  await app.openSettings('Account');
  await app.tap(/^Delete account/);
  await expect(app.text('Groups you own are deleted')).toBeVisible();
  await app.field('Password').fill('not my password');
  await confirmDeletion(app);
  await expect(app.text('That isn’t this account’s password')).toBeVisible();
  await app.inspect('delete-account');
  await app.field('Password').fill(owner.password);
  await confirmDeletion(app);

  for (const phone of [app, otherPhone]) {
    await expect(phone.button('Create account')).toBeVisible();
    await expect.poll(() => onPhone(phone)).not.toMatch(new RegExp(`${owner.uid}|never saved`));
  }
  await expect
    .poll(() => mentionsOf(server, owner.uid, owner.displayName))
    .toEqual([`deletions/${owner.uid}`]);
  expect(photos()).toEqual([]);
});

test('deleting an Apple account revokes Apple’s token first', async ({ app, server }) => {
  const appleId = `leaver${Date.now()}`;
  await app.open({ appleId });
  await app.tap('Continue with Apple');
  await app.field('Display name').fill('Apple Leaver');
  for (const button of ['Continue', 'Continue', 'Not now']) {
    await app.tap(button);
  }
  await app.openSettings('Account');
  const { uid } = await server.auth.getUserByEmail(`${appleId}@example.test`);
  // The Auth emulator does not implement this call.
  const revoked = [];
  await app.page.route(/accounts:revokeToken/, async route => {
    revoked.push({ ...route.request().postDataJSON(), member: await server.read(`users/${uid}`) });
    await route.fulfill({ json: {} });
  });

  await app.tap(/^Delete account/);
  await app.control('apple', 'fails');
  await confirmDeletion(app);
  await expect(app.page.getByRole('alert')).toHaveText(
    'Apple couldn’t confirm that it’s you, so nothing has changed. Please try again.',
  );
  await app.control('apple', 'succeeds');
  await confirmDeletion(app);
  await expect(app.button('Create account')).toBeVisible();
  expect(revoked).toMatchObject([
    {
      providerId: 'apple.com',
      tokenType: 'CODE',
      token: 'stand-in-code',
      member: { displayName: 'Apple Leaver' },
    },
  ]);
  expect(await server.read(`users/${uid}`)).toBeNull();
});
