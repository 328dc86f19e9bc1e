import { setBlocked } from '../../libs/domain/community/people';
import { groupOf } from '../support/groups';
import { expect, test } from '../support/journey';
import { askPrayer, changeRequest, fillRequests } from '../support/requests';
import { randomUUID } from 'node:crypto';

test('a newcomer goes from a link to praying for a group mate’s request', async ({
  app: ana,
  newApp,
  server,
}) => {
  const owner = await server.member({ displayName: 'Ana Okafor', prayedDaysAgo: [0] });
  await groupOf(server, [owner], 'Okafor family');
  await ana.signIn(owner);
  await ana.tap('Prayer list');
  await expect(ana.text('Who is on your heart?')).toBeVisible();
  await ana.tap('Add a request');
  await ana
    .field('Who or what are you praying for?')
    .fill('Mama has her operation on Tuesday. Pray for steady hands.');
  await ana.toggle('Okafor family');
  await ana.inspect('requests-editor');
  await ana.tap('Save');
  await ana.tab('Community');
  await ana.tap(/^Okafor family/);
  await ana.tap('Invite people');
  await ana.tap('Share invitation');
  await ana.inspect('groups-invite');
  const [link] = /daywick:\S+/.exec((await ana.happenings('share'))[0]);

  const ben = await newApp();
  await ben.page.goto(`/?bare&link=${link}`);
  await expect(ben.text('Your invitation is waiting')).toBeVisible();
  await ben.inspect('welcome-invited');
  await ben.tap('Create account');
  await ben.enterCredentials(
    { email: `${randomUUID()}@example.test`, password: 'long enough' },
    'Create account',
  );
  await ben.field('Display name').waitFor();
  await ben.restart();
  await ben.field('Display name').fill('Ben');
  await ben.goOffline();
  for (const step of ['Continue', 'Continue', 'Not now', 'Close']) {
    await ben.tap(step);
  }
  // An invitation that could not be shown opens again by its link, and at the next launch.
  await ben.control('link', link);
  await ben.tap('Close');
  await ben.control('link', '');
  await ben.goOnline();
  await ben.restart();
  await expect(ben.text('Led by Ana Okafor · 1 member')).toBeVisible();
  await ben.inspect('groups-invitation');
  await ben.tap('Join group');
  await ben.button('I prayed for Ana Okafor').waitFor();
  await ben.inspect('groups-requests');
  await ben.button('I prayed for Ana Okafor').dblclick();
  await expect(ben.button('Prayed today for Ana Okafor')).toBeVisible();

  await ana.tab('Community');
  await ana.tap(/^Activity/);
  await expect(ana.button(/^Ben, Prayed for your request/)).toHaveCount(1);
  await ana.tab('Today');
  await expect(ana.text('Shared with Okafor family · 1 prayer')).toBeVisible();
  await ana.inspect('requests-list');
  await ben.tap('Back');
  await ana.tap('Options for Your request');
  await ana.tap('Mark as answered');
  await ana.field('How was it answered? (optional)').fill('She’s home and resting.');
  await ana.tap('Mark as answered');

  await ben.button(/^Okafor family, 1 new request or answer/).waitFor();
  await ben.inspect('community-groups');
  await ben.restart();
  await ben.expectStreak(0);
  await ben.tab('Community');
  await ben.tap(/^Okafor family/);
  await expect(ben.text('She’s home and resting.')).toBeVisible();
  await ben.inspect('groups-answered');
});

test('an invitation typed on Welcome can be declined, and an old link says so', async ({
  app,
  server,
}) => {
  const group = await groupOf(server, [await server.member()]);
  const member = await server.member();
  await app.open();
  await app.tap('I have an invitation');
  await app.field('Invite code').fill(group.inviteCode);
  await app.tap('Continue');
  await app.tap('Sign in');
  await app.enterCredentials(member, 'Sign in');
  await app.tap('Not now');
  await app.restart();
  await app.expectStreak(0);
  expect((await server.read(`groups/${group.id}`)).roster[member.uid]).toBeUndefined();

  await app.control('link', 'daywick://join/2222-2222');
  await expect(app.text('Group not found')).toBeVisible();
  await app.tap('Join with a code');
  await expect(app.field('Invite code')).toBeVisible();
});

test('an owner reports and removes a request, and older ones are withdrawn too', async ({
  app,
  server,
}) => {
  const [owner, rex] = [await server.member(), await server.member({ displayName: 'Rex' })];
  const group = await groupOf(server, [owner, rex]);
  const oldest = await askPrayer({ ...server, now: () => 1000 }, rex, 'Long ago', group);
  await fillRequests(server, [rex.uid], [group.id], 21);
  await app.signIn(owner);
  await app.tab('Community');
  await app.tap(/^Evening circle/);

  await app.tap('Ask for prayer');
  await app.field('Who or what are you praying for?').fill('x'.repeat(501));
  await app.tap('Save');
  await expect(app.text('Please keep it to 500 characters')).toBeVisible();
  await app.tap('Close');
  await app.tap('Discard');

  const menu = app.button('Options for Rex’s request').first();
  await menu.click();
  await app.inspect('requests-menu');
  await app.tap('Report');
  await app.page.getByRole('radio', { name: 'Violence or self-harm' }).click();
  await expect(app.button('Find a helpline')).toBeVisible();
  await app.inspect('report-danger');
  await app.tap('Send report');
  await menu.click();
  await app.tap('Remove from group');
  await app.button('Remove').dblclick();
  await expect(app.text(/^Request 1$/)).toBeHidden();
  await expect(app.text(/^Request 2$/)).toBeVisible();

  await app.text(/^Request 2$/).hover();
  await expect(async () => {
    await app.page.mouse.wheel(0, 5000);
    await app.button('Show older requests').click({ timeout: 1000 });
  }).toPass();
  await expect(app.text('Long ago')).toBeVisible();
  await changeRequest(server, oldest, { sharing: { [group.id]: false } });
  await expect(app.text('Long ago')).toBeHidden();
});

test('a request cannot be shared with a group whose owner is blocked', async ({ app, server }) => {
  const [owner, member] = [await server.member(), await server.member()];
  await groupOf(server, [owner, member]);
  await server.call(member.uid, setBlocked, { uid: owner.uid, blocked: true });
  await app.signIn(member);
  await app.tab('Community');
  await app.tap(/^Evening circle/);
  await app.tap('Ask for prayer');
  await expect(app.text('Unblock its owner to share here')).toBeVisible();
  await expect(app.text('Only you will see this.')).toBeVisible();
  await app.inspect('requests-owner-blocked');
});
