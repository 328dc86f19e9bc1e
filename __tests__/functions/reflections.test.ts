import { giveReflections } from '../../dev/sample/reflections';
import { deleteReflection, saveReflection } from '../../libs/domain/journal/endpoints';
import { isWrittenOn } from '../../libs/domain/journal/summary';
import { addDays, DAY_MS } from '../../libs/domain/localDate';
import { daily, edited, ownedIn, savedTexts, written } from '../support/journal';
import { testServer } from '../support/server';

const server = testServer();
const save = (member, input) => server.call(member.uid, saveReflection, input);
const remove = (member, { id, revisions }) =>
  server.call(member.uid, deleteReflection, { id, revisions });
const expectRefusal = (pending, reason) =>
  expect(pending).rejects.toMatchObject({ failure: 'refused', reason });
const postedTexts = async member =>
  (await ownedIn(server, 'feedPosts', member)).flatMap(post => post.text ?? []);

async function memberWith(sketches, sketch) {
  const member = await server.member(sketch);
  return [member, ...(await giveReflections(server, member.uid, sketches))];
}

describe('the free limit', () => {
  test('ten concurrent saves at 27 end at 30', async () => {
    const [member] = await memberWith(daily(27));
    // As the outbox does, ask again until there is a final answer.
    const answer = input =>
      save(member, input).then(
        () => 'saved',
        error => (error.failure === 'refused' ? error.reason : answer(input)),
      );
    const answers = await Promise.all(daily(10).map(() => answer(written(member))));
    expect(answers.sort()).toEqual([...Array(7).fill('limit'), ...Array(3).fill('saved')]);
    expect(await savedTexts(server, member)).toHaveLength(30);
    expect(await server.read(`journals/${member.uid}`)).toMatchObject({ count: 30 });
  });

  test('after Premium lapses all stay editable, and a new one waits until there are 29', async () => {
    const [member, first, second, third] = await memberWith(daily(30), { premium: true });
    await save(member, written(member));
    server.setTime(Date.now() + 31 * DAY_MS);

    await save(member, edited(third, { text: 'Edited.' }));
    await remove(member, first);
    await expectRefusal(save(member, written(member)), 'limit');
    await remove(member, second);
    const last = written(member, { text: 'The last.' });
    await save(member, last);
    await save(member, last);
    expect(await savedTexts(server, member)).toEqual(
      expect.arrayContaining(['Edited.', 'The last.']),
    );
  });
});

describe('late and repeated changes', () => {
  test('an old save never overwrites its edit, whichever arrives first', async () => {
    const member = await server.member();
    const original = written(member, { shared: true });
    const { summary } = await save(member, edited(original, { text: 'Edited.', shared: false }));
    expect(await save(member, original)).toMatchObject({
      summary,
      reflection: { text: 'Edited.' },
    });
    expect(await postedTexts(member)).toEqual([]);
  });

  test.each([
    ['had arrived', true],
    ['was still on its way', false],
  ])('a deleted reflection is not revived by a save that %s', async (_when, arrived) => {
    const member = await server.member();
    const original = written(member, { shared: true });
    if (arrived) {
      await save(member, original);
    }
    await remove(member, edited(original));
    expect(await save(member, original)).toMatchObject({ reflection: null, summary: { count: 0 } });
    expect([await savedTexts(server, member), await postedTexts(member)]).toEqual([[], []]);
    await expectRefusal(save(member, edited(original, { text: 'New words.' })), 'deleted');
  });

  test.each([
    ['an unshare', (member, stale) => save(member, edited(stale, { shared: false }))],
    ['a delete', (member, stale) => remove(member, edited(stale))],
  ])('%s from a stale device keeps newer words, but takes them off the feed', async (_, change) => {
    const [member, original] = await memberWith([{ shared: true }]);
    const newer = edited(original, { text: 'Newer.' });
    await save(member, newer);
    await expectRefusal(save(member, edited(original, { text: 'Stale.' })), 'changedElsewhere');
    expect(await postedTexts(member)).toEqual(['Newer.']);

    await expectRefusal(change(member, original), 'changedElsewhere');
    await expectRefusal(save(member, edited(newer, { text: 'Shared again?' })), 'changedElsewhere');
    expect([await savedTexts(server, member), await postedTexts(member)]).toEqual([['Newer.'], []]);
  });
});

test('only its owner changes a reflection', async () => {
  const [owner, reflection] = await memberWith([{ text: 'Mine.' }]);
  const other = await server.member();
  await expectRefusal(save(other, edited(reflection, { text: 'Theirs.' })), 'denied');
  await expectRefusal(remove(other, reflection), 'denied');
  expect(await savedTexts(server, owner)).toEqual(['Mine.']);
});

test('an edit moves neither the date nor the time of writing', async () => {
  const [member, original] = await memberWith([{ daysAgo: 3 }]);
  const { localDate, createdAt } = original;
  await save(member, edited(original, { localDate: member.today, createdAt: 0 }));
  expect(await server.read(`reflections/${original.id}`)).toMatchObject({ localDate, createdAt });
});

test('a day stays marked until its last reflection goes', async () => {
  const [member, first, second] = await memberWith([{}, {}]);
  expect(isWrittenOn((await remove(member, first)).summary, member.today)).toBe(true);
  expect((await remove(member, second)).summary).toMatchObject({ count: 0, months: {} });
  expect(isWrittenOn(await server.read(`journals/${member.uid}`), member.today)).toBe(false);
});

test.each(['a', '🙏', 'ש', '\u0001'])('5,000 of %j fit and 5,001 do not', async character => {
  const member = await server.member();
  await save(member, written(member, { text: `.${character.repeat(4_999)}` }));
  expect(await savedTexts(server, member)).toEqual([`.${character.repeat(4_999)}`]);
  const tooLong = written(member, { text: `.${character.repeat(5_000)}` });
  await expectRefusal(save(member, tooLong), 'invalidInput');
});

test('blank text and impossible or future dates are refused', async () => {
  const member = await server.member();
  for (const fields of [
    { text: ' \n' },
    { localDate: '2025-02-30' },
    { localDate: '1066-10-14' },
  ]) {
    await expectRefusal(save(member, written(member, fields)), 'invalidInput');
  }
  const ahead = written(member, { localDate: addDays(member.today, 3) });
  await expectRefusal(save(member, ahead), 'futureDate');
});

test('text that ends in half an emoji is saved well-formed', async () => {
  const member = await server.member();
  const { reflection } = await save(member, written(member, { text: 'Amen \ud83d', shared: true }));
  expect(reflection.text).toBe('Amen \ufffd');
  expect(await savedTexts(server, member)).toEqual(['Amen \ufffd']);
  expect(await postedTexts(member)).toEqual(['Amen \ufffd']);
});

test('a save that outlasts its reflection’s tombstone is kept, but never shared', async () => {
  const member = await server.member();
  const shared = written(member, { text: 'Taken back.', shared: true });
  await save(member, shared);
  await remove(member, shared);
  const tombstone = `deletedReflections/${member.uid}.${shared.id}`;
  const { expiresAt } = await server.read(tombstone);
  expect(expiresAt).toBeGreaterThan(Date.now() + 365 * DAY_MS);

  // The emulator runs no TTL policy.
  server.setTime(expiresAt);
  await server.db.doc(tombstone).delete();
  await save(member, shared);
  expect(await savedTexts(server, member)).toEqual(['Taken back.']);
  expect(await postedTexts(member)).toEqual([]);
});
