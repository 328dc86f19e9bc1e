import { range } from '../../dev/sample/members';
import { formatInviteCode } from '../../libs/domain/groups/inviteCode';
import { groupOf, viewOf } from '../support/groups';
import { expect, test } from '../support/journey';

async function openGroups(app, member) {
  if (member) {
    await app.signIn(member);
  }
  await app.tab('Community');
  await app.tap('Groups');
}

const showMembers = app => app.page.getByRole('radio', { name: /members?$/ }).click();

async function enterCode(app, code) {
  await app.field('Invite code').fill(code);
  await app.tap('Join group');
}

test('acceptance 10: one member invites, another joins, prays and is removed', async ({
  app: ana,
  newApp,
  server,
}) => {
  const ben = await newApp();
  await Promise.all([
    openGroups(ana, await server.member({ displayName: 'Ana' })),
    openGroups(ben, await server.member({ displayName: 'Ben', prayedDaysAgo: [1, 2] })),
  ]);
  await ana.inspect('groups-empty');

  await ana.tap('Create a group');
  await ana.field('Group name').fill('ab');
  await ana.tap('Create group');
  await expect(ana.text('Please use 3 to 40 characters')).toBeVisible();
  await ana.inspect('groups-create');
  await ana.field('Group name').fill('PRAY-2345 <b>{{code}}</b>');
  await ana.tap('Create group');
  await ana.tap('Invite people');
  await ana.tap('Share invitation');
  await ana.tap('Back');
  const [invitation] = await ana.happenings('share');
  expect(invitation).toContain('“PRAY-2345 <b>{{code}}</b>”');

  await ben.tap('Join with a code');
  await expect(ben.text('Your name, your streak and whether you’ve prayed today')).toBeVisible();
  await enterCode(ben, 'ZZZZZZZZ');
  await expect(ben.text('Group not found')).toBeVisible();
  await ben.inspect('groups-join');
  await enterCode(ben, invitation);
  await expect(ben.text('2 members')).toBeVisible();
  await showMembers(ben);
  await ben.tap('Options for Ana');
  await expect(ben.button('Block Ana')).toBeVisible();
  await expect(ben.button('Remove from group')).toBeHidden();
  await ben.tap('Close');
  await ben.tap('Back');
  await ben.tap('PRAY-2345 <b>{{code}}</b>, 0 of 2 prayed today');

  await showMembers(ana);
  await expect(ana.button('Ben, Not yet today, 2-day streak')).toBeVisible();
  await ben.tab('Today');
  await ben.hold();
  await expect(ana.button('Ben, Prayed today, 3-day streak')).toBeVisible();
  await expect(ana.text('1 of 2 prayed today')).toBeVisible();

  await ben.tab('Community');
  await ana.tap('Options for Ben');
  await ana.tap('Remove from group');
  await ana.inspect('groups-remove');
  await ana.tap('Remove');
  await expect(ana.text('It’s just you so far')).toBeVisible();
  await expect(ben.text('You’re no longer in this group')).toBeVisible();
  await ben.inspect('groups-gone');
  await ben.tap('Back to Community');
  await ben.tap('Groups');
  await ben.tap('Join with a code');
  await enterCode(ben, invitation);
  await expect(ben.text('Group not found')).toBeVisible();
});

test('an owner sees the group offline, opens a profile, renews the code and leaves', async ({
  app,
  server,
}) => {
  const name = 'Thursday evening interfaith prayer group';
  const members = await Promise.all([
    server.member({ displayName: 'Amara Okafor', prayedDaysAgo: [1, 2] }),
    server.member({
      displayName: 'نور الهدى',
      timeZone: 'Pacific/Kiritimati',
      prayedDaysAgo: range(0, 3),
    }),
    server.member({
      displayName: 'Maximiliana Featherstonehaugh',
      timeZone: 'Pacific/Pago_Pago',
      prayedDaysAgo: [0],
    }),
    server.member({ displayName: 'Rex', prayedDaysAgo: [0] }),
  ]);
  const [owner, , , rex] = members;
  const group = await groupOf(server, members, name);
  await groupOf(server, [owner], 'Family');
  await server.db.doc(`users/${owner.uid}`).update({ blockedIds: [rex.uid] });
  await openGroups(app, owner);
  const row = app.button(new RegExp(`^${name}, 2 of 3 prayed today`));
  await expect(row).toBeVisible();
  await app.inspect('groups-list');

  await app.goOffline();
  await app.restart();
  await openGroups(app);
  await row.click();
  await expect(app.page.getByRole('status').getByText('Offline')).toBeVisible();
  await app.inspect('groups-offline');
  await app.goOnline();
  await expect(app.page.getByRole('status').getByText('Offline')).toBeHidden();
  await showMembers(app);
  await app.text('each person’s own day').scrollIntoViewIfNeeded();
  await expect(app.button('Rex, Blocked')).toBeVisible();
  await app.inspect('groups-detail');

  await app.tap(/نور الهدى.*, Prayed today, 4-day streak/);
  await expect(app.page.getByRole('heading', { name: 'Profile' })).toBeVisible();
  await app.tap('Back');

  await app.tap('Group settings');
  await app.inspect('groups-settings');
  await app.tap('Get a new code');
  await app.tap('Change the code');
  await expect(app.text('Your new code is ready')).toBeVisible();
  const { inviteCode } = await server.read(`groups/${group.id}`);
  expect(inviteCode).not.toBe(group.inviteCode);
  await expect(app.text(formatInviteCode(inviteCode))).toBeVisible();

  await app.tap('Leave group');
  await expect(app.text('leaving deletes it for everyone')).toBeVisible();
  await app.tap('Leave and delete');
  await app.tap(/^Family/);
  expect(await server.read(`groups/${group.id}`)).toBeNull();
  await app.tap('Group settings');
  await app.tap('Delete group');
  await app.tap('Delete');
  await app.tap('Groups');
  await expect(app.text('Pray alongside your people')).toBeVisible();
});

test('an owner renames, hides their progress and hands over, then leaves once connected', async ({
  app,
  server,
}) => {
  const [heir, member] = [await server.member({ displayName: 'Hana' }), await server.member()];
  const group = await groupOf(server, [member, heir]);
  await openGroups(app, member);
  await app.tap(/^Evening circle/);
  await app.tap('Group settings');
  await app.toggle('Hide my progress');
  await app.tap(/^Rename group/);
  await app.field('Group name').fill('Night owls');
  await app.tap('Save');
  await app.tap('Hand over group');
  await app.page.getByRole('radio', { name: 'Hana' }).click();
  await app.tap('Hand over');
  await expect(app.button(/Get a new code|Delete group/)).toHaveCount(0);
  const view = await viewOf(server, heir, group);
  expect([view.name, view.roster[member.uid]]).toEqual([
    'Night owls',
    { displayName: 'Sam Rivers' },
  ]);

  await app.goOffline();
  await app.tap('Leave group');
  await app.tap('Leave');
  await expect(app.text('We couldn’t reach Daywick')).toBeVisible();
  await app.goOnline();
  await app.tap('Leave');
  await app.tap('Groups');
  await expect(app.text('Pray alongside your people')).toBeVisible();
  expect(Object.keys((await server.read(`groups/${group.id}`)).roster)).toEqual([heir.uid]);
});
