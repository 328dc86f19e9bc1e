import { groupOf } from '../support/groups';
import { expect, test } from '../support/journey';

test('a double tap acts once, whatever has come under the finger', async ({ app, server }) => {
  const members = await Promise.all([server.member(), server.member({ displayName: 'Ben' })]);
  const group = await groupOf(server, members);
  await app.signIn(members[0]);
  await app.tab('Community');
  await app.tap(/^Evening circle/);
  await app.tap('Group settings');

  await app.page.getByTestId('switch:Hide my progress').dblclick();
  await expect(app.page.getByRole('switch', { name: 'Hide my progress' })).toBeChecked();

  await app.tap(/^Invite people,/);
  await app.button('Share invitation').dblclick();
  expect(await app.happenings('share')).toHaveLength(1);
  await app.button('Back').dblclick();

  // The second tap lands on the sheet's backdrop, and then on the button that confirms.
  await app.button('Hand over group').dblclick();
  await app.page.getByRole('radio', { name: 'Ben' }).dblclick();
  await app.button('Cancel').dblclick();
  await expect(app.button('Hand over group')).toBeVisible();
  expect(await server.read(`groups/${group.id}`)).toMatchObject({ ownerId: members[0].uid });
});
