import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  deleteField,
  doc,
  getDoc,
  getDocs,
  limit,
  query,
  serverTimestamp,
  setDoc,
  updateDoc,
} from 'firebase/firestore';
import { TRADITIONS } from '../../libs/domain/member';
import { daysFromNow, SIGNED_IN_DAYS, testRules, userRecord } from '../support/rules';

const rules = testRules();

const SERVER_ONLY = {
  premiumUntil: daysFromNow(300),
  grantedUntil: daysFromNow(300),
  publicOnLeaderboard: true,
  graceMonthUsed: '2020-01',
  billingId: 'mine',
  groupIds: ['g1'],
  blockedIds: ['ben'],
  role: 'editor',
  createdAt: daysFromNow(-4000),
};

beforeEach(() =>
  rules.reset({
    'users/ana': userRecord({ displayName: 'Ana', graceMonthUsed: '2026-12' }),
    'profiles/ana': { displayName: 'Ana', nameLower: 'ana' },
    'users/ben': userRecord(),
    'deletions/gone': {},
  }),
);

function join(uid, fields = {}, asUid = uid) {
  const db = rules.as(asUid);
  const user = userRecord({ createdAt: serverTimestamp(), ...fields });
  return setDoc(doc(db, 'users', uid), user);
}

const change = (fields, asUid = 'ana') => updateDoc(doc(rules.as(asUid), 'users/ana'), fields);

test.each(['Li', 'Élodie', 'Иван', 'نور الهدى', '李明', '🙏'.repeat(30)])(
  'a newcomer joins as %s',
  displayName => assertSucceeds(join('new', { displayName })),
);

test.each(['A', '🙏', 'x'.repeat(31), 'two\nlines', '\u3164\u3164', '\u2800 \u200d', 7])(
  '%p is no name',
  displayName => assertFails(join('new', { displayName })),
);

test('nobody joins as someone else, signed out, or as a deleted account', async () => {
  await assertFails(join('new', {}, 'ben'));
  await assertFails(join('new', {}, null));
  await assertFails(join('gone'));
});

test.each(Object.entries(SERVER_ONLY))(
  'no client writes %s, on create or on update',
  async (field, value) => {
    await assertFails(join('new', { [field]: value }));
    await assertFails(change({ [field]: value }));
  },
);

test('a spent grace cannot be cleared', async () => {
  await assertFails(change({ graceMonthUsed: deleteField() }));
  await assertFails(deleteDoc(doc(rules.as('ana'), 'users/ana')));
});

test('the owner, and only the owner, changes their choices', async () => {
  for (const tradition of [...TRADITIONS, null]) {
    await assertSucceeds(change({ tradition }));
  }
  await assertSucceeds(
    change({ isPrivate: false, timeZone: 'America/Argentina/Buenos_Aires', pushToken: 'token' }),
  );
  await assertFails(change({ isPrivate: false }, 'ben'));
  await assertFails(change({ tradition: 'unlisted' }));
  await assertFails(change({ isPrivate: 'no' }));
});

test('only the owner sets the language of their pushes, and only to a language code', async () => {
  await assertSucceeds(change({ pushLanguage: 'ar' }));
  await assertSucceeds(change({ pushLanguage: null }));
  await assertFails(change({ pushLanguage: 'es' }, 'ben'));
  await assertFails(change({ pushLanguage: 'Portuguese' }));
  await assertFails(change({ pushLanguage: 7 }));
});

const stamps = count => Object.fromEntries(Array.from({ length: count }, (_, n) => [`s${n}`, n]));

test.each([{ chosenAt: stamps(60) }, { zoneChangedOn: '2027-01-31' }, { zoneChangedOn: null }])(
  'only the owner records when they chose (%#)',
  async fields => {
    await assertSucceeds(join('new', fields));
    await assertFails(change(fields, 'ben'));
    await assertSucceeds(change(fields));
  },
);

test.each([
  { chosenAt: stamps(101) },
  { chosenAt: 'now' },
  { chosenAt: null },
  { zoneChangedOn: '2027-13-01' },
  { zoneChangedOn: '2027-01-32' },
  { zoneChangedOn: 20270131 },
])('a malformed record of when they chose is refused (%#)', fields => assertFails(change(fields)));

test('a member changes their name, but not to a blank one, and never its search keys', async () => {
  await assertSucceeds(change({ displayName: 'Anna' }));
  await assertFails(change({ displayName: '\u3164\u2800' }));
  await assertFails(updateDoc(doc(rules.as('ana'), 'profiles/ana'), { nameLower: 'maria' }));
});

test('a member’s record is theirs alone to read', async () => {
  await assertSucceeds(getDoc(doc(rules.as('ana'), 'users/ana')));
  await assertFails(getDoc(doc(rules.as('ben'), 'users/ana')));
  await assertFails(getDocs(collection(rules.as('ben'), 'users')));
});

test('no member can page through names', () =>
  assertFails(getDocs(query(collection(rules.as('ben'), 'profiles'), limit(1)))));

test('a record that is sent late may be dated back, as far as the sign-in', async () => {
  await assertFails(join('late', { createdAt: daysFromNow(-SIGNED_IN_DAYS - 1) }));
  await assertFails(join('late', { createdAt: daysFromNow(1) }));
  await assertSucceeds(join('late', { createdAt: daysFromNow(-SIGNED_IN_DAYS + 1) }));
});
