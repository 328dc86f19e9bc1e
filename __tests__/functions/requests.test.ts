import { takeDownRequest } from '../../functions/src/requests/moderation';
import {
  deleteGroup,
  handOverGroup,
  joinGroup,
  leaveGroup,
  removeGroupMember,
} from '../../libs/domain/groups/endpoints';
import { readMember } from '../../functions/src/core/members';
import { setBlocked } from '../../libs/domain/community/people';
import {
  getOlderRequests,
  removeRequest,
  reportRequest,
} from '../../libs/domain/requests/endpoints';
import { listReports } from '../../scripts/moderation/actions';
import { mentionsOf } from '../support/everyFeature';
import { fillGroup, groupOf, viewOf } from '../support/groups';
import { askPrayer, changeRequest, fillRequests, tapPrayed } from '../support/requests';
import { testServer } from '../support/server';

const server = testServer();
let owner, author, mate, group, groupId, request, requestId;

const seenBy = async (member, within = group) =>
  (await viewOf(server, member, within))?.firstPage.requests ?? [];
const saved = () => server.read(`prayerRequests/${requestId}`);
const activityKinds = async () =>
  (await server.read(`activity/${author.uid}`)).entries.map(({ kind }) => kind);
const expectRefusal = (call, reason) => expect(call).rejects.toMatchObject({ reason });
const block = (from, { uid }) => server.call(from.uid, setBlocked, { uid, blocked: true });
const shareAgain = () => changeRequest(server, request, { sharing: { [groupId]: true } });

beforeEach(async () => {
  server.setTime('2026-06-20T12:00Z');
  [owner, author, mate] = await Promise.all([server.member(), server.member(), server.member()]);
  group = await groupOf(server, [owner, author, mate]);
  request = await askPrayer(server, author, 'Mama’s operation', group);
  [groupId, requestId] = [group.id, request.id];
});

test('a group sees what was shared with it, and not where else it went', async () => {
  const [other, foreign] = [await groupOf(server, [author, mate]), await groupOf(server, [mate])];
  await askPrayer(server, author, 'Private');
  await askPrayer(server, author, 'Not my group', foreign);
  expect(await seenBy(mate)).toEqual([
    {
      id: requestId,
      authorId: author.uid,
      text: 'Mama’s operation',
      answer: null,
      postedAt: server.now(),
      prayerCount: 0,
      prayedOn: null,
    },
  ]);
  expect([await seenBy(mate, other), await seenBy(mate, foreign)]).toEqual([[], []]);
  expect(JSON.stringify(await server.read(`groups/${groupId}`))).not.toContain('Mama');
});

test('only the author edits and answers, in 500 characters at most', async () => {
  await seenBy(mate);
  await expectRefusal(
    changeRequest(server, { ...request, authorId: mate.uid }, { text: 'Mine' }),
    'requestNotFound',
  );
  await expectRefusal(changeRequest(server, request, { text: 'x'.repeat(501) }), 'invalidInput');
  const longest = { text: '🙏'.repeat(500), answer: '🌅'.repeat(500) };
  await changeRequest(server, request, longest);
  expect(await seenBy(mate)).toMatchObject([longest]);
});

test('an id that the operator could not name, or that every object has, is refused', async () => {
  for (const id of ['x'.repeat(200), 'constructor']) {
    const edits = { text: 'Here to stay', sharing: { [groupId]: true } };
    await expectRefusal(changeRequest(server, { ...request, id }, edits), 'invalidInput');
  }
});

test('a deleted request leaves its words nowhere, and a late edit does not revive it', async () => {
  const secret = await askPrayer(server, author, 'A secret worry', group);
  await seenBy(mate);
  await changeRequest(server, secret, { deleted: true });
  await changeRequest(server, secret, { text: 'A secret worry, again' }, server.now() + 2);
  expect(await mentionsOf(server, 'A secret worry')).toEqual([]);
});

test('a list holds 100 open requests, and answering one makes room', async () => {
  await fillRequests(server, [author.uid], [], 99);
  await expectRefusal(askPrayer(server, author, 'One more'), 'listFull');
  await changeRequest(server, request, { text: 'Edited at the limit' });
  await changeRequest(server, request, { answer: '' });
  await askPrayer(server, author, 'One more');
  await expectRefusal(
    changeRequest(server, request, { answer: null }, server.now() + 2),
    'listFull',
  );
});

test('a withdrawal stands though the reopening sent with it finds the list full', async () => {
  await changeRequest(server, request, { answer: '' });
  await fillRequests(server, [author.uid], [], 100);
  const edits = { answer: null, sharing: { [groupId]: false } };
  await expectRefusal(changeRequest(server, request, edits, server.now() + 2), 'listFull');
  expect(await saved()).toMatchObject({ answer: '', groupIds: [] });
});

test('“I prayed” counts once a day, reaches Activity and marks no day', async () => {
  await seenBy(owner);
  await Promise.all([tapPrayed(server, mate, request), tapPrayed(server, mate, request)]);
  await tapPrayed(server, mate, request, '2026-06-25');
  expect(await seenBy(mate)).toMatchObject([{ prayerCount: 1, prayedOn: '2026-06-20' }]);
  expect(await activityKinds()).toEqual(['prayedForRequest']);

  // Yesterday's tap waited offline, and leaves today's free.
  server.setTime('2026-06-22T12:00Z');
  await tapPrayed(server, mate, request, '2026-06-21');
  await tapPrayed(server, mate, request);
  expect(await seenBy(owner)).toMatchObject([{ prayerCount: 3, prayedOn: null }]);
  expect((await server.db.collection('prayerLogs').get()).size).toBe(0);
  await expectRefusal(tapPrayed(server, author, request), 'requestNotFound');
});

test('taps from several offline days each count once, in any order, for the last 30 days', async () => {
  server.setTime('2026-06-28T12:00Z');
  const other = await askPrayer(server, author, 'Papa', group);
  for (const day of [21, 22, 28, 24, 21, 24, 28]) {
    await tapPrayed(server, mate, request, `2026-06-${day}`);
    await tapPrayed(server, mate, other, `2026-06-${day}`);
  }
  expect(await seenBy(mate)).toMatchObject([
    { prayerCount: 1 },
    { prayerCount: 4, prayedOn: '2026-06-28' },
  ]);
  expect(await activityKinds()).toHaveLength(5);

  server.setTime('2026-09-01T12:00Z');
  await tapPrayed(server, mate, request, '2026-07-01');
  expect(await tapPrayed(server, mate, request, '2026-07-02')).toBe(5);
});

test('the author cannot read what date it was for the member who prayed', async () => {
  await tapPrayed(server, mate, request);
  const { entries } = await server.read(`activity/${author.uid}`);
  expect(entries).toMatchObject([{ id: expect.not.stringContaining('2026-06-20') }]);
});

test('a congregation of 200 taps at once, and each is counted', async () => {
  const uids = [owner.uid, mate.uid, ...(await fillGroup(server, groupId, 197))];
  await Promise.all([seenBy(mate), ...uids.map(uid => tapPrayed(server, { uid }, request))]);
  expect(await saved()).toMatchObject({ prayerCount: 199 });
  expect(await seenBy(author)).toMatchObject([{ prayerCount: 199 }]);
});

test.each([
  ['a withdrawal', () => changeRequest(server, request, { sharing: { [groupId]: false } })],
  ['the author leaving', () => server.call(author.uid, leaveGroup, { groupId })],
  ['the reader leaving', () => server.call(mate.uid, leaveGroup, { groupId })],
  [
    'the author’s removal',
    () => server.call(owner.uid, removeGroupMember, { groupId, memberId: author.uid }),
  ],
  ['a block by the author', () => block(author, mate)],
  ['a block by the reader', () => block(mate, author)],
  ['the owner removing it', () => server.call(owner.uid, removeRequest, { groupId, requestId })],
  ['a takedown', () => takeDownRequest(server, requestId)],
])('%s ends reading, praying and reporting, with no trigger needed', async (_name, end) => {
  expect(await seenBy(mate)).toHaveLength(1);
  await end();
  expect(await seenBy(mate)).toEqual([]);
  const after = { postedAt: server.now() + 1, id: 'z' };
  expect(await server.call(mate.uid, getOlderRequests, { groupId, after })).toMatchObject({
    requests: [],
  });
  await expectRefusal(tapPrayed(server, mate, request), 'requestNotFound');
  await expectRefusal(
    server.call(mate.uid, reportRequest, { requestId, reason: 'spam' }),
    'requestNotFound',
  );
});

/** Does the work, then delivers the trigger on the author's record. */
async function withTrigger(work) {
  const before = await readMember(server.db, author.uid);
  await work();
  const change = { uid: author.uid, before, after: await readMember(server.db, author.uid) };
  await Promise.all(server.features.map(feature => feature.onMemberChange?.(change)));
}

test('someone who leaves and returns has to share again', async () => {
  await withTrigger(() => server.call(author.uid, leaveGroup, { groupId }));
  await server.call(author.uid, joinGroup, { code: group.inviteCode });
  expect(await seenBy(mate)).toEqual([]);
  await shareAgain();
  expect(await seenBy(mate)).toHaveLength(1);
});

test('a group holds no request of someone who has blocked its owner', async () => {
  const other = await groupOf(server, [mate, author]);
  await changeRequest(server, request, { sharing: { [other.id]: true } });
  await withTrigger(() => block(author, owner));
  expect(await seenBy(mate)).toEqual([]);
  expect(await shareAgain()).toMatchObject({ text: 'Mama’s operation', groupIds: [other.id] });
});

test('nor after it is handed to someone whom they had blocked', async () => {
  await withTrigger(() => block(author, mate));
  expect(await seenBy(owner)).toHaveLength(1);
  await server.call(owner.uid, handOverGroup, { groupId, memberId: mate.uid });
  expect(await seenBy(owner)).toEqual([]);
});

test('a deleted group leaves the request to its author alone', async () => {
  await seenBy(mate);
  await withTrigger(() => server.call(owner.uid, deleteGroup, { groupId }));
  expect(await saved()).toMatchObject({ text: 'Mama’s operation', groupIds: [] });
  expect(await mentionsOf(server, groupId)).toEqual([`prayerRequests/${requestId}`]);
});

test('only the owner removes a request, from their own group and for good', async () => {
  const other = await groupOf(server, [author, mate]);
  await changeRequest(server, request, { sharing: { [other.id]: true } });
  await expectRefusal(
    server.call(mate.uid, removeRequest, { groupId, requestId }),
    'notGroupOwner',
  );
  await server.call(owner.uid, removeRequest, { groupId, requestId });
  expect(await shareAgain()).toMatchObject({ groupIds: [other.id], removedFrom: [groupId] });
});

test('a report reaches the operator as it was written, and a takedown closes it', async () => {
  await server.call(mate.uid, reportRequest, { requestId, reason: 'spam' });
  await changeRequest(server, request, { text: 'Something harmless' });
  expect(await listReports(server)).toContain('Mama’s operation');
  await takeDownRequest(server, requestId);
  expect(await listReports(server)).not.toContain('Mama’s operation');
  expect(await activityKinds()).toEqual(['requestTakedown']);
  expect(await shareAgain()).toMatchObject({ text: 'Something harmless', groupIds: [] });
});

test('paging gives every request once, newest first', async () => {
  await fillRequests(server, [owner.uid, author.uid], [groupId], 44);
  let page = (await viewOf(server, mate, group)).firstPage;
  const all = [...page.requests];
  while (page.next) {
    page = await server.call(mate.uid, getOlderRequests, { groupId, after: page.next });
    all.push(...page.requests);
  }
  expect(all.map(({ text }) => text)).toEqual([
    'Mama’s operation',
    ...Array.from({ length: 44 }, (_, index) => `Request ${index + 1}`),
  ]);
});
