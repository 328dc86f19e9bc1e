import { giveReflections, samplePhoto } from '../../dev/sample/reflections';
import { beginReflection, openToday } from '../support/journal';
import { expect, test } from '../support/journey';

const lockSwitch = app => app.page.getByRole('switch', { name: 'Lock my journal' });
const photos = app => app.page.getByAltText('The photo with this reflection');

async function lockedMember(app, server) {
  const member = await server.member({ tradition: 'chinese' });
  await giveReflections(server, member.uid, [{ text: 'A saved confidence.', photo: true }]);
  await app.signIn(member);
  await app.openSettings('Privacy');
  await app.toggle('Lock my journal');
  await expect(lockSwitch(app)).toBeChecked();
  return member;
}

test('someone who borrows the phone can mark a prayer, and meets the lock at every way in', async ({
  app,
  server,
}) => {
  const member = await lockedMember(app, server);
  await app.inspect('lock-switch');
  await openToday(app, member);
  await beginReflection(app, 'A drafted confidence');
  await app.tap('Close');
  await app.control('lock', 'notRecognized');
  await app.restart();
  async function meetsLock(way, leave) {
    await app.tap(way);
    await expect(app.text('The phone couldn’t confirm')).toBeVisible();
    await app.tap(leave);
  }

  await app.hold();
  expect(await app.happenings('authenticate')).toEqual([]);
  await meetsLock('Add reflection', 'Close');
  await meetsLock(/^Finish your reflection/, 'Close');
  await meetsLock('Prayer list', 'Back');

  await app.tab('Calendar');
  await meetsLock(/^Journal/, 'Back');
  await openToday(app, member);
  await app.tap('Unlock');
  await app.inspect('locked');

  await app.tab('Explore');
  await app.tap(/^Guides/);
  await app.tap(/The first day is free$/);
  await app.tap('Open day 1');
  await meetsLock('Write about this', 'Close');

  await app.openSettings('Privacy');
  await app.toggle('Lock my journal');
  await expect(app.text('The phone couldn’t confirm')).toBeVisible();
  await expect(lockSwitch(app)).toBeChecked();

  await app.openSettings('Account');
  await meetsLock(/^Export/, 'Back');
  await app.tap(/^Sign out,/);
  await app.toggle('Discard my draft');
  await expect(app.text('The phone couldn’t confirm')).toBeVisible();
  await app.tap('Sign out');
  await app.signIn(member);
  await meetsLock(/^Finish your reflection/, 'Close');
  expect(await app.everShown()).not.toContain('confidence');
});

test('the lock closes over the editor, camera and photo in the background, but not behind the picker', async ({
  app,
  server,
}) => {
  await openToday(app, await lockedMember(app, server));
  async function leaveAndUnlock() {
    await app.control('app', 'background');
    await expect(app.button('Unlock')).toBeVisible();
    await expect(photos(app).or(app.page.locator('canvas, textarea'))).toHaveCount(0);
    expect(await app.page.content()).not.toContain('confidence');
    expect((await app.happenings('appSwitcher')).length % 2).toBe(1);
    await app.control('app', 'foreground');
    await app.tap('Unlock');
  }

  await app.tap('View photo full screen');
  await leaveAndUnlock();
  await expect(photos(app).last()).toBeVisible();
  await app.tap('Close');

  await beginReflection(app, 'Half a confidence');
  const chooser = app.page.waitForEvent('filechooser');
  await app.tap('Choose photo');
  await app.resume();
  await (await chooser).setFiles({ name: 'a.jpg', mimeType: 'image/jpeg', buffer: samplePhoto() });
  await expect(app.button('Remove photo')).toBeVisible();
  await leaveAndUnlock();

  await app.tap('Take photo');
  await expect(app.button('Take the photo')).toBeEnabled();
  await leaveAndUnlock();
  await app.tap('Take the photo');
  await expect(app.field('Your reflection')).toHaveValue('Half a confidence');
});

test('when the phone’s passcode is removed, the account’s password turns the lock off', async ({
  app,
  server,
}) => {
  const member = await lockedMember(app, server);
  await app.control('lock', 'noPasscode');
  await app.restart();
  await openToday(app, member);
  await app.field('Password').fill('a guess');
  await app.tap('Turn the lock off');
  await expect(app.text('That isn’t this account’s password')).toBeVisible();
  await app.inspect('lock-no-passcode');
  expect(await app.everShown()).not.toContain('confidence');
  await app.field('Password').fill(member.password);
  await app.tap('Turn the lock off');
  await expect(app.text('A saved confidence.')).toBeVisible();

  await app.openSettings('Privacy');
  await app.toggle('Lock my journal');
  await expect(app.text('Set a passcode in this phone’s settings')).toBeVisible();
  await expect(lockSwitch(app)).not.toBeChecked();
});
