import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';
import { testRules, userRecord } from '../support/rules';

const rules = testRules();
const EVERYONE = ['owner', 'mate', 'stranger', null];

beforeAll(() =>
  rules.reset({
    'users/owner': userRecord({ groupIds: ['g'] }),
    'users/mate': userRecord({ groupIds: ['g'] }),
    'users/stranger': userRecord(),
    'groups/g': {
      ownerId: 'owner',
      inviteCode: '4K7M9QXA',
      roster: { owner: {}, mate: {}, deleted: {} },
    },
    'groupMembers/g_mate': { groupId: 'g', userId: 'mate' },
    'hourlyUses/mate': { userId: 'mate', uses: 10 },
    'rosterSignals/mate': {},
  }),
);

const at = (uid, path) => doc(rules.as(uid), path);
const list = (uid, name, ...filters) => getDocs(query(collection(rules.as(uid), name), ...filters));

test.each(['owner', 'mate'])('%s hears the group’s signal, even before its first', async uid => {
  await assertSucceeds(getDoc(at(uid, 'groupSignals/g')));
});

test.each(['stranger', 'deleted', null])('%s cannot hear the signal', async uid => {
  await assertFails(getDoc(at(uid, 'groupSignals/g')));
});

test.each(EVERYONE)('%s cannot read the whole roster', async uid => {
  await assertFails(getDoc(at(uid, 'groups/g')));
});

test.each(EVERYONE)('%s cannot list groups or look for a code', async uid => {
  await assertFails(list(uid, 'groups'));
  await assertFails(list(uid, 'groups', where('inviteCode', '==', '4K7M9QXA')));
  await assertFails(list(uid, 'groups', where('ownerId', '==', uid)));
});

test.each(EVERYONE)('%s cannot write a group, a role, a streak or a membership', async uid => {
  await assertFails(setDoc(at(uid, 'groups/new'), { ownerId: uid, roster: { [uid]: {} } }));
  await assertFails(updateDoc(at(uid, 'groups/g'), { ownerId: uid }));
  await assertFails(updateDoc(at(uid, 'groups/g'), { [`roster.${uid}`]: { streak: 999 } }));
  await assertFails(deleteDoc(at(uid, 'groups/g')));
  await assertFails(setDoc(at(uid, `groupMembers/g_${uid}`), { groupId: 'g', userId: uid }));
  await assertFails(deleteDoc(at(uid, 'groupMembers/g_mate')));
});

test('a membership is read by its member alone', async () => {
  await assertSucceeds(getDoc(at('mate', 'groupMembers/g_mate')));
  await assertSucceeds(list('mate', 'groupMembers', where('userId', '==', 'mate')));
  for (const uid of ['owner', 'stranger', null]) {
    await assertFails(getDoc(at(uid, 'groupMembers/g_mate')));
    await assertFails(list(uid, 'groupMembers', where('groupId', '==', 'g')));
  }
});

test.each(['hourlyUses', 'rosterSignals'])('%s belongs to the server', async name => {
  await assertFails(getDoc(at('mate', `${name}/mate`)));
  await assertFails(list('mate', name, where('userId', '==', 'mate')));
  await assertFails(setDoc(at('mate', `${name}/mate`), { userId: 'mate', misses: 0 }));
  await assertFails(deleteDoc(at('mate', `${name}/mate`)));
});
