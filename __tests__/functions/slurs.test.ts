import { renameGroup } from '../../libs/domain/groups/endpoints';
import { saveReflection } from '../../libs/domain/journal/endpoints';
import { groupOf, viewOf } from '../support/groups';
import { edited, ownedIn, savedTexts, written } from '../support/journal';
import { askPrayer, changeRequest } from '../support/requests';
import { testServer } from '../support/server';

const server = testServer();
const WORDS = 'They called me a raghead';

test('a reflection may hold a slur, but not be shared with one', async () => {
  const member = await server.member();
  const reflection = written(member, { text: WORDS });
  await server.call(member.uid, saveReflection, reflection);
  await expect(
    server.call(member.uid, saveReflection, edited(reflection, { shared: true })),
  ).rejects.toMatchObject({ failure: 'refused', reason: 'slur' });
  expect(await savedTexts(server, member)).toEqual([WORDS]);
  expect(await ownedIn(server, 'feedPosts', member)).toEqual([]);
});

test.each(['text', 'answer'])(
  'a request with a slur in its %s is kept, and leaves the group',
  async part => {
    const [author, mate] = await Promise.all([server.member(), server.member()]);
    const group = await groupOf(server, [author, mate]);
    const request = await askPrayer(server, author, 'For patience', group);
    await changeRequest(server, request, { [part]: WORDS });
    expect(await server.read(`prayerRequests/${request.id}`)).toMatchObject({ [part]: WORDS });
    expect((await viewOf(server, mate, group)).firstPage.requests).toEqual([]);
  },
);

test('a group cannot be given such a name', async () => {
  const owner = await server.member();
  const refusal = { failure: 'refused' };
  await expect(groupOf(server, [owner], WORDS)).rejects.toMatchObject(refusal);
  const { id: groupId } = await groupOf(server, [owner]);
  await expect(server.call(owner.uid, renameGroup, { groupId, name: WORDS })).rejects.toMatchObject(
    refusal,
  );
});

test('a member’s name that got past the form reaches neither search nor a group', async () => {
  const [member, mate] = await Promise.all([server.member(), server.member()]);
  const group = await groupOf(server, [member, mate]);
  await server.changeMember(member.uid, { displayName: WORDS });
  expect(await server.read(`profiles/${member.uid}`)).toMatchObject({ displayName: '???' });
  expect(JSON.stringify(await viewOf(server, mate, group))).not.toContain(WORDS);
});
