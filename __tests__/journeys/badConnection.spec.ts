import { randomUUID } from 'node:crypto';
import { giveReflections } from '../../dev/sample/reflections';
import { addDays, DAY_MS } from '../../libs/domain/localDate';
import { confirmDeletion, leave, onPhone } from '../support/account';
import { beginReflection, daily, openToday, ownedIn, savedTexts } from '../support/journal';
import { expect, test } from '../support/journey';
import { drawPicture } from '../support/pictures';

const SERVICES = ['auth', 'firestore', 'functions'];
const BANNER_DUE_MS = 7_000;
const PAST_TIMEOUTS_MS = 20_000;

const setEveryService = (app, mode) => Promise.all(SERVICES.map(id => app.control(id, mode)));
const offlineBanner = app => app.text(/^Offline$/);
const logOf = (server, { uid, today }) => server.read(`prayerLogs/${uid}_${today}`);

async function signUp(app, controls) {
  const email = `${randomUUID()}@example.test`;
  await app.open(controls);
  await app.tap('Create account');
  await app.enterCredentials({ email, password: 'long enough' }, 'Create account');
  return email;
}

async function onboard(app, name, tradition) {
  await expect(app.field('Display name')).toBeVisible();
  await app.field('Display name').fill(name);
  await app.tap('Continue');
  await app.page.getByRole('radio', { name: tradition }).click();
  await app.tap('Continue');
  await app.tap('Not now');
  await app.expectStreak(0);
}

test('while every request hangs, Today and Calendar say Offline, and the hold arrives later', async ({
  app,
  server,
}) => {
  const member = await server.member({ prayedDaysAgo: [1, 2] });
  await app.page.clock.install();
  await app.signIn(member);
  await app.expectStreak(2);
  await setEveryService(app, 'hangs');
  await app.hold();

  await app.page.clock.runFor(BANNER_DUE_MS);
  // Only long enough to draw it: a request's own timeout must not be what brings it.
  await expect(offlineBanner(app)).toBeVisible({ timeout: 3_000 });
  await expect(app.text('Saved on this phone')).toBeVisible();
  await app.inspect('today-hanging');
  await app.tab('Calendar');
  await expect(app.button('Next month')).toBeVisible();
  await expect(offlineBanner(app)).toBeVisible();
  await app.inspect('calendar-hanging');
  expect(await logOf(server, member)).toBeNull();

  await setEveryService(app, 'works');
  await expect.poll(() => logOf(server, member)).toMatchObject({ kind: 'prayed' });
  await expect(offlineBanner(app)).toBeHidden();
  await app.tab('Today');
  await app.expectStreak(3);
  await expect(app.text('Saved on this phone')).toBeHidden();
});

test('a phone that has not heard of yesterday does not say to begin again', async ({
  app,
  server,
}) => {
  const member = await server.member({ prayedDaysAgo: [2, 3] });
  await app.signIn(member, { serverClock: 'agrees with the phone', clock: '-1d' });
  await app.expectStreak(2);
  await app.control('app', 'background');
  await setEveryService(app, 'hangs');
  await server.pray(member.uid, Date.now() - DAY_MS);

  await app.control('clock', 'now');
  await app.control('app', 'foreground');
  await app.restart();
  await expect.soft(offlineBanner(app)).toBeVisible();
  expect(await app.everShown()).not.toContain('begin again');

  await setEveryService(app, 'works');
  await app.expectStreak(3);
});

test('a share waits for the switch to private that came before it', async ({ app, server }) => {
  const member = await server.member({ isPrivate: false });
  const posts = async () => (await ownedIn(server, 'feedPosts', member)).map(post => post.text);
  const privacyAtEachShare = new Set();
  await app.page.route('**/api', async route => {
    if (route.request().postData()?.includes('"shared":true')) {
      privacyAtEachShare.add((await server.read(`users/${member.uid}`)).isPrivate);
    }
    await route.continue();
  });
  await app.signIn(member);
  await openToday(app, member);
  await expect(app.button('Add reflection')).toBeVisible();
  await app.tap('Back');

  await app.control('firestore', 'hangs');
  await app.openSettings('Privacy');
  await app.toggle('Private profile');
  await openToday(app, member);
  await beginReflection(app, 'For my followers alone.');
  await app.toggle('Share to feed');
  await app.tap('Save');
  await app.tap('Back');
  await app.tab('Settings');
  const row = app.page.getByTestId('switch:Private profile').locator('..');
  await expect.soft(row).toContainText('Waiting to be sent');
  await app.inspect('settings-waiting');
  expect(await posts()).toEqual([]);

  await app.control('firestore', 'works');
  await expect.poll(posts).toEqual(['For my followers alone.']);
  expect([...privacyAtEachShare]).toEqual([true]);
  await expect(row).not.toContainText('Waiting to be sent');
});

test('onboarding does not wait for Firestore, and the last answers are the ones saved', async ({
  app,
  server,
}) => {
  await app.page.clock.install();
  const email = await signUp(app);
  await expect(app.field('Display name')).toBeVisible();
  await app.control('firestore', 'hangs');
  await onboard(app, 'First Answer', 'Sikhism');
  await app.page.clock.fastForward(PAST_TIMEOUTS_MS);

  await app.openSettings('Profile');
  await app.tap(/^Name/);
  await app.field('Display name').fill('Last Answer');
  await app.tap('Save');
  await app.tap(/^Tradition/);
  await app.page.getByRole('radio', { name: 'Taoism' }).click();
  await expect(app.text('Waiting to be sent').first()).toBeVisible();

  await app.control('firestore', 'works');
  await expect(app.text('Waiting to be sent')).toHaveCount(0);
  const { uid } = await server.auth.getUserByEmail(email);
  await expect
    .poll(() => server.read(`users/${uid}`))
    .toMatchObject({ displayName: 'Last Answer', tradition: 'taoism' });
  await expect
    .poll(() => server.read(`profiles/${uid}`))
    .toMatchObject({ displayName: 'Last Answer' });
});

test('a 503 from Auth at launch signs nobody out', async ({ app, server }) => {
  const member = await server.member({ prayedDaysAgo: [1, 2, 3] });
  await app.signIn(member);
  await app.expectStreak(3);
  await app.resume();
  await app.control('auth', 'fails');
  await app.restart();
  await app.expectStreak(3);
  await app.hold();

  await app.control('auth', 'works');
  await expect.poll(() => logOf(server, member)).toMatchObject({ kind: 'prayed' });
  expect(await app.everShown()).not.toContain('Create account');
});

test('a suspended member is told why they are signed out, and their unsent work is kept', async ({
  app,
  server,
}) => {
  const member = await server.member();
  await app.signIn(member);
  await app.control('firestore', 'hangs');
  await app.hold();
  await server.auth.updateUser(member.uid, { disabled: true });
  await app.restart();

  await expect(app.button('Create account')).toBeVisible();
  await expect(app.text('suspended')).toBeVisible();
  await expect(app.text(/write to \S+@\S+ from the address/)).toBeVisible();
  await expect(app.text('kept on this phone')).toBeVisible();
  await app.inspect('welcome-suspended');

  await server.auth.updateUser(member.uid, { disabled: false });
  await app.control('firestore', 'works');
  await app.signIn(member);
  await expect.poll(() => logOf(server, member)).toMatchObject({ kind: 'prayed' });
});

test('a deletion whose reply is lost still clears the phone', async ({ app, server }) => {
  const member = await server.member({ email: `${randomUUID()}@example.test`, prayedDaysAgo: [0] });
  const traces = [
    member.email,
    'A draft that was never saved.',
    `unsent-photos:${member.uid}`,
    member.uid,
  ];
  async function tracesOnPhone() {
    const stored = await onPhone(app);
    return traces.filter(trace => stored.includes(trace));
  }
  await app.page.clock.install();
  await app.signIn(member);
  await leave(app, 'Switch account');
  await app.signIn(member);
  await beginReflection(app, 'A draft that was never saved.');
  const buffer = await drawPicture(app.page, { width: 40, height: 30 });
  const [chooser] = await Promise.all([
    app.page.waitForEvent('filechooser'),
    app.tap('Choose photo'),
  ]);
  await chooser.setFiles({ name: 'picture', mimeType: 'image/jpeg', buffer });
  await expect.poll(tracesOnPhone).toEqual(traces);
  await app.tap('Close');

  await app.openSettings('Account');
  await app.tap(/^Delete account/);
  await app.field('Password').fill(member.password);
  await app.control('firestore', 'hangs');
  await app.control('functions', 'loses replies');
  await confirmDeletion(app);
  await expect
    .poll(async () => (await server.auth.getUsers([{ uid: member.uid }])).users)
    .toEqual([]);
  await app.page.clock.runFor(PAST_TIMEOUTS_MS);
  await app.restart();

  await expect(app.button('Create account')).toBeVisible();
  await expect.poll(tracesOnPhone).toEqual([]);
});

test('a hold begun at 23:59:59 marks the day that was on screen', async ({ app, server }) => {
  const member = await server.member({ prayedDaysAgo: [1] });
  await app.signIn(member);
  await app.expectStreak(1);
  await app.setClock(`${member.today}T23:58Z`);
  await app.button('Mark today’s prayer').hover();
  // The press itself sets the clock, so that a busy machine cannot make it late.
  await app.page.evaluate(lastSecond => {
    const setClock = () => window.daywickDev.controls.get('clock').set(lastSecond);
    window.addEventListener('pointerdown', setClock, { capture: true, once: true });
  }, `${member.today}T23:59:59Z`);
  await app.page.mouse.down();
  await expect.poll(() => app.happenings('haptic')).toEqual(['success']);
  await app.page.mouse.up();

  await app.expectStreak(2);
  await expect.poll(() => logOf(server, member)).toMatchObject({ kind: 'prayed' });
  expect(await logOf(server, { ...member, today: addDays(member.today, 1) })).toBeNull();
});

/** The names of the controls that lie under any part of these notices. */
const controlsUnder = notices =>
  notices.evaluateAll(shown => {
    const CONTROL = 'input, textarea, [role=button], [role=tab], [role=radio], [role=link]';
    const covered = new Set();
    for (const notice of shown) {
      const { left, right, top, bottom } = notice.getBoundingClientRect();
      for (let x = left + 2; x < right; x += 16) {
        for (let y = top + 2; y < bottom - 1; y += 8) {
          document
            .elementsFromPoint(x, y)
            .filter(
              found =>
                found.matches(CONTROL) &&
                !notice.contains(found) &&
                !found.closest('[aria-hidden=true]'),
            )
            .forEach(found => covered.add(found.ariaLabel ?? found.textContent));
        }
      }
    }
    return [...covered];
  });

test('two notices show together, and cover no control', async ({ app, server }) => {
  // The rules accept no change to a record whose name is too short.
  const member = await server.member({ displayName: 'X', prayedDaysAgo: [0] });
  const notices = app.page.getByRole('status').filter({ has: app.button('Dismiss') });
  const returned = notices.filter({ hasText: 'kept as a draft' });
  const refused = notices.filter({ hasText: 'we put it back as it was' });
  await app.signIn(member);
  await beginReflection(app, 'One too many.');
  await app.goOffline();
  await app.tap('Save');
  await giveReflections(server, member.uid, daily(30));
  await app.goOnline();
  await expect(returned).toBeVisible();
  await app.openSettings('Privacy');
  await app.toggle('Private profile');

  await expect(refused).toBeInViewport({ ratio: 1 });
  await expect.soft(returned).toBeInViewport({ ratio: 1 });
  await app.inspect('two-notices');
  expect(await controlsUnder(notices)).toEqual([]);

  await refused.getByRole('button', { name: 'Dismiss' }).click();
  await expect(notices).toHaveText([/kept as a draft/]);
});

/** Sign-up is the one step that has to wait, and only for Auth. */
const WAIT_FOR_AUTH = {
  async hangs(app) {
    await expect(app.button('Create account')).toHaveAttribute('aria-busy', 'true');
    await app.control('auth', 'works');
  },
  'is slow': app => app.page.clock.runFor(5_000),
  async fails(app) {
    await expect(app.page.getByRole('alert')).toBeVisible();
    await app.control('auth', 'works');
    await app.tap('Create account');
  },
};

for (const service of SERVICES) {
  for (const mode of ['hangs', 'is slow', 'fails']) {
    test(`sign-up, a hold and a reflection get through when ${service} ${mode}`, async ({
      app,
      server,
    }) => {
      await app.page.clock.install();
      const email = await signUp(app, { [service]: mode });
      if (service === 'auth') {
        await WAIT_FOR_AUTH[mode](app);
        await expect(app.field('Display name')).toBeVisible();
        await app.control(service, mode);
      }
      await onboard(app, 'Patient Newcomer', 'Shinto');
      await app.button('Mark today’s prayer').press('Enter');
      await app.expectStreak(1);
      await beginReflection(app, 'Written on a bad connection.');
      await app.tap('Save');
      await expect(app.field('Your reflection')).toBeHidden();
      if (mode === 'hangs') {
        await app.page.clock.fastForward(PAST_TIMEOUTS_MS);
      }

      await app.control(service, 'works');
      const { uid } = await server.auth.getUserByEmail(email);
      await expect.poll(() => server.read(`streaks/${uid}`)).toMatchObject({ total: 1 });
      await expect
        .poll(() => savedTexts(server, { uid }))
        .toEqual(['Written on a bad connection.']);
      expect(await server.read(`users/${uid}`)).toMatchObject({
        displayName: 'Patient Newcomer',
        tradition: 'shinto',
      });
      await expect(offlineBanner(app)).toBeHidden();
      await expect(app.button('Dismiss')).toHaveCount(0);
    });
  }
}
