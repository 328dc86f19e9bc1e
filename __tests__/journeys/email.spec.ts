import { linksSentTo } from '../support/inbox';
import { expect, test } from '../support/journey';

async function unconfirmedMember(server) {
  const member = await server.member();
  await server.auth.updateUser(member.uid, { emailVerified: false });
  return member;
}

test('an address shows on Today until it is confirmed, and then email and password can be changed', async ({
  app,
  server,
}) => {
  const member = await unconfirmedMember(server);
  const reminder = app.button(`Confirm your email, ${member.email}`);
  await app.signIn(member);
  await expect(reminder).toBeVisible();
  await app.hold();
  await expect(app.text('Same time tomorrow?')).toBeVisible();
  await expect(reminder).toHaveCount(0);
  await app.tap('No thanks');
  await reminder.click();
  await app.tap('I’ve opened the link');
  await expect(app.text('It isn’t confirmed yet')).toBeVisible();
  await app.inspect('email-unconfirmed');
  await app.tap('Send me a link');
  await expect(app.text('A link is on its way')).toBeVisible();
  await fetch((await linksSentTo(member.email))[0]);
  await app.tap('Back');
  await app.resume();
  await expect(reminder).toHaveCount(0);

  await app.openSettings('Account');
  await app.inspect('account');
  await app.tap('Change password');
  await app.field('Current password').fill(member.password);
  await app.field('New password').fill('short');
  await app.tap('Save password');
  await expect(app.text('Use at least 8 characters')).toBeVisible();
  await app.inspect('password');
  await app.field('New password').fill('a fresh one');
  await app.tap('Save password');

  await app.tap(/^Change email/);
  await app.field('New email').fill(` New.${member.email} `);
  await app.field('Password').fill('a fresh one');
  await app.button('Change email').dblclick();
  await expect(app.text(`your email is still ${member.email}`)).toBeVisible();
  expect(await linksSentTo(`new.${member.email}`)).toHaveLength(1);
});

test('a member whose password Apple replaced is told, and sets another', async ({
  app,
  server,
}) => {
  const member = await unconfirmedMember(server);
  await app.open({ appleId: member.uid });
  await app.tap('Continue with Apple');
  await app.button('Apple is enough').scrollIntoViewIfNeeded();
  await app.inspect('apple-only');
  await app.tap('Set a password');
  await app.field('New password').fill('a fresh one');
  await app.tap('Save password');
  await expect(app.streak()).toBeVisible();
  await expect(app.button('Set a password')).toHaveCount(0);
  const { providerData } = await server.auth.getUser(member.uid);
  expect(providerData.map(({ providerId }) => providerId).sort()).toEqual([
    'apple.com',
    'password',
  ]);
});
