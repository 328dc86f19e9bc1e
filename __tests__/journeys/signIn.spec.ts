import { randomUUID } from 'node:crypto';
import { DEMO_PROJECT } from '../../scripts/support/project';
import { expect, test } from '../support/journey';

test('a newcomer signs up, is introduced and starts a streak', async ({ app, server }) => {
  const email = `${randomUUID()}@example.test`;
  await app.open({ locationAccess: 'granted' });
  await expect(app.button('Create account')).toBeVisible();
  await app.inspect('welcome');
  await app.tap('Create account');
  await app.tap('Privacy');
  await expect(app.text('What we keep')).toBeVisible();
  await app.inspect('privacy');
  await app.tap('Close');

  await app.enterCredentials({ email: 'not an email', password: 'short' }, 'Create account');
  await expect(app.text('Enter an email like')).toBeVisible();
  await expect(app.text('Use at least 8 characters')).toBeVisible();
  await app.inspect('sign-up-errors');
  await app.field('Email').fill('noor.alhuda.mansour@hotmial.com');
  await app.inspect('sign-up-slip');
  await app.tap(/^Did you mean/);
  await expect(app.field('Email')).toHaveValue('noor.alhuda.mansour@hotmail.com');
  await app.enterCredentials(
    { email: ` ${email.toUpperCase()} `, password: 'long enough' },
    'Create account',
  );

  await app.field('Display name').fill(' 李 ');
  await app.tap('Continue');
  await expect(app.text('Use 2 to 30 characters')).toBeVisible();
  await app.field('Display name').fill('  نور   الهدى ');
  await app.inspect('onboarding-name');
  await app.tap('Continue');
  await app.page.getByRole('radio', { name: 'Sikhism' }).click();
  await app.inspect('onboarding-tradition');
  await app.tap('Continue');
  await app.inspect('onboarding-place');
  await app.tap(/^Time zone/);
  await app.field('Search by city or country').fill('ICELAND');
  await app.inspect('onboarding-zone');
  await app.page.getByRole('radio', { name: 'Reykjavik' }).click();
  await app.tap('Not now');

  await app.hold();
  const { uid } = await server.auth.getUserByEmail(email);
  await expect.poll(() => server.read(`streaks/${uid}`)).toMatchObject({ current: 1 });
  expect(await server.read(`users/${uid}`)).toMatchObject({
    displayName: 'نور الهدى',
    tradition: 'sikhism',
    timeZone: 'Atlantic/Reykjavik',
    isPrivate: true,
  });
  // "Not now" holds, though someone before had allowed location on this phone.
  await expect
    .poll(() => server.read(`prayerSettings/${uid}`))
    .toMatchObject({ followsPhone: false });
  expect(await app.everShown()).not.toContain('Islamic prayer time ·');
});

test('a refused or unreachable sign-in keeps the form', async ({ app, server }) => {
  const member = await server.member();
  await app.open();
  await app.tap('Sign in');
  await app.enterCredentials({ ...member, password: 'not the one' }, 'Sign in');
  await expect(app.text('That email and password don’t match')).toBeVisible();
  await app.inspect('sign-in-refused');

  await app.goOffline();
  await app.field('Password').fill(member.password);
  await app.tap('Sign in');
  await expect(app.text('We couldn’t reach Daywick')).toBeVisible();

  await app.goOnline();
  await app.tap('Sign in');
  await app.expectStreak(0);
});

test('a slow sign-in spins, then gives up after 15 seconds', async ({ app, server }) => {
  const member = await server.member();
  await app.page.clock.install();
  await app.page.route(/signInWithPassword/, () => {});
  await app.open();
  await app.tap('Sign in');
  await app.enterCredentials(member, 'Sign in');
  await expect(app.button('Sign in')).toHaveAttribute('aria-busy', 'true');

  await app.page.clock.fastForward(15_000);
  await expect(app.text('That took too long')).toBeVisible();
  await expect(app.field('Email')).toHaveValue(member.email);
});

test('a forgotten password gets a link', async ({ app, server }) => {
  const { email } = await server.member();
  await app.open();
  await app.tap('Sign in');
  await app.field('Email').fill(email);
  await app.tap('Forgot your password?');
  await app.tap('Send the link');
  await expect(app.text('Check your inbox')).toBeVisible();
  await app.inspect('reset-sent');

  const sent = await fetch(
    `http://${process.env.FIREBASE_AUTH_EMULATOR_HOST}/emulator/v1/projects/${DEMO_PROJECT}/oobCodes`,
  );
  expect((await sent.json()).oobCodes).toContainEqual(
    expect.objectContaining({ email, requestType: 'PASSWORD_RESET' }),
  );
});

test('Sign in with Apple explains a failure, is quiet on cancel, and signs in', async ({
  app,
  server,
}) => {
  await app.open({ apple: 'fails' });
  await app.tap('Continue with Apple');
  await expect(app.text('Apple couldn’t sign you in')).toBeVisible();

  await app.control('apple', 'cancels');
  await app.tap('Continue with Apple');
  await expect(app.page.getByRole('alert')).toHaveCount(0);

  await app.control('apple', 'succeeds');
  await app.tap('Continue with Apple');
  await expect(app.text('What shall we call you?')).toBeVisible();
  const { providerData } = await server.auth.getUserByEmail('apple.tester@example.test');
  expect(providerData).toMatchObject([{ providerId: 'apple.com' }]);
});
