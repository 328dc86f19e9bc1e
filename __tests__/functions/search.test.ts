import { range } from '../../dev/sample/members';
import { findPeople } from '../../functions/src/community/search';
import { getProfile, searchPeople } from '../../libs/domain/community/people';
import { testServer } from '../support/server';

const server = testServer();

const namesFound = async ({ uid }, typed) =>
  (await server.call(uid, searchPeople, { typed })).map(person => person.displayName);

function storeVersion1(profiles) {
  const batch = server.db.batch();
  for (const [displayName, nameLower, lastNameLower] of profiles) {
    batch.set(server.db.collection('profiles').doc(), { displayName, nameLower, lastNameLower });
  }
  return batch.commit();
}

test('version 1 members are found by the new folding, and their forged keys hide nobody', async () => {
  await storeVersion1([
    ...range(1, 20).map(() => ['Spam', 'maria', 'maria']),
    ['Eve María de la Cruz', 'eve maria de la cruz', 'cruz'],
  ]);
  const seeker = await server.member();
  await server.member({ displayName: 'Maria' });
  expect(await namesFound(seeker, 'maria')).toEqual(['Maria', 'Eve María de la Cruz']);
  expect(await namesFound(seeker, 'de la Cruz')).toEqual(['Eve María de la Cruz']);
});

test('among many who are not yet upgraded, the old keys lead to a member, and the job reaches the rest', async () => {
  await storeVersion1([
    ...range(1, 120).map(() => ['Abel', 'abel', 'abel']),
    ['Zoe Young', 'zoe young', 'young'],
    ['Ben de Wit', 'ben de wit', 'wit'],
  ]);
  const seeker = await server.member();
  expect(await namesFound(seeker, 'Young')).toEqual(['Zoe Young']);
  await server.runJob('upgradeProfiles');
  expect((await server.db.collection('profiles').orderBy('nameLower').get()).size).toBe(0);
  expect(await namesFound(seeker, 'abel')).toHaveLength(20);
});

test('a hundred searches an hour is the limit, whichever instance serves them', async () => {
  server.setTime('2027-01-20T09:00Z');
  const seeker = await server.member();
  for (const number of range(1, 100)) {
    await findPeople(server, seeker.uid, `nobody${number}`);
  }
  await expect(namesFound(seeker, 'nobody')).rejects.toThrow('tooManySearches');
  server.setTime('2027-01-20T10:00Z');
  expect(await namesFound(seeker, ' ')).toEqual([]);
});

test('an invisible name that is already stored is shown as a placeholder', async () => {
  const [viewer, { uid }] = await Promise.all([server.member(), server.member()]);
  await server.changeMember(uid, { displayName: '\u3164\u2800' });
  expect(await server.call(viewer.uid, getProfile, { uid })).toMatchObject({ displayName: '???' });
});
