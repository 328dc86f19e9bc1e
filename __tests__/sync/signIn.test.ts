import { deleteAccount } from '../../libs/domain/account/deletion';
import { draftChanged } from '../../libs/redux/journal/draftsSlice';
import { draftFor } from '../../libs/redux/journal/writing';
import { deleteOwnAccount } from '../../libs/redux/account/deletion';
import { markToday } from '../../libs/redux/streak/holds';
import { errorAnswer } from '../support/network';
import { allSent, diskOf, eventually, newLogin, testPhones } from '../support/phone';

const world = testPhones();

const logOf = ({ uid, today }) => world.read(`prayerLogs/${uid}_${today}`);
const signedOut = phone => eventually(() => expect(phone.session()).toBe('signedOut'));
const loseAnswer = forward => forward().then(() => null);

test('a sign-in that lands late does not replace whoever signed in since', async () => {
  const [early, later] = await Promise.all([world.member(), world.member()]);
  const phone = await world.phoneOf();
  const held = phone.network.auth.holdAnswer(early.email);
  const slowSignIn = phone.services.auth.signIn(early);
  const deliver = await held;
  await phone.signIn(later);

  deliver();
  await Promise.allSettled([slowSignIn]);
  await eventually(() => phone.dispatch(markToday()));
  await allSent(phone);
  expect([await logOf(early), await logOf(later)]).toMatchObject([null, { kind: 'prayed' }]);
});

test('trying again after a sign-up whose answer was lost opens the new account', async () => {
  const phone = await world.phoneOf();
  const login = newLogin();
  phone.network.auth.intercept('signUp', loseAnswer);
  await expect(phone.services.auth.signUp(login)).rejects.toMatchObject({ failure: 'unreachable' });

  phone.network.auth.restore();
  await phone.services.auth.signUp(login);
  await eventually(() => expect(phone.session().account.email).toBe(login.email));
});

test.each([
  [503, 'UNAVAILABLE'],
  [500, 'INTERNAL'],
  [429, 'RESOURCE_EXHAUSTED'],
])('Auth answering %i at launch signs nobody out', async (code, status) => {
  const member = await world.member();
  const phone = await world.phoneOf(member);
  phone.network.auth.intercept('', () => errorAnswer(code, status));
  await phone.restart();
  await phone.dispatch(markToday());
  await eventually(async () => expect(await logOf(member)).toMatchObject({ kind: 'prayed' }));
});

test('a real revocation says why, and keeps unsent work', async () => {
  const member = await world.member();
  const phone = await world.phoneOf(member);
  phone.setOnline(false);
  await phone.dispatch(markToday());
  await phone.kill();
  await world.auth.updateUser(member.uid, { disabled: true });

  phone.setOnline(true);
  await phone.launch();
  await signedOut(phone);
  expect(phone.revocations).toMatchObject([{ reason: 'suspended' }]);
  expect(diskOf(phone)).toContain('outbox:hold');
});

describe('a deleted account is cleared from a phone', () => {
  let member, phone, removeAll, purged;

  beforeEach(async () => {
    member = await world.member();
    removeAll = jest.fn(async () => {});
    phone = await world.phoneOf(member, { unsentPhotos: { removeAll } });
    phone.dispatch(
      draftChanged({ id: phone.dispatch(draftFor(member.today)).id, text: 'Secret.' }),
    );
    await eventually(() => expect(diskOf(phone)).toContain('Secret.'));
    phone.network.firestore.hang();
    purged = () => eventually(() => expect(world.auth.getUser(member.uid)).rejects.toThrow());
  });

  async function expectCleared() {
    await signedOut(phone);
    await eventually(() => expect(diskOf(phone)).not.toMatch(`Secret.`));
    await eventually(() => expect(diskOf(phone)).not.toContain(member.uid));
    expect(removeAll).toHaveBeenCalledWith(member.uid);
  }

  async function deleteElsewhereAndLaunch() {
    await phone.kill();
    await world.call(member.uid, deleteAccount);
    await purged();
    await phone.launch();
  }

  test('that was closed at the time', async () => {
    await deleteElsewhereAndLaunch();
    await expectCleared();
  });

  test('where it was signed out, and a living account’s drafts stay', async () => {
    const living = `kept:${(await world.member()).uid}:drafts:one`;
    phone.disk.set(living, 'Still wanted.');
    await phone.signOut();
    await deleteElsewhereAndLaunch();
    await expectCleared();
    expect(phone.disk.get(living)).toBe('Still wanted.');
  });

  test('that lost the answer to the deletion', async () => {
    phone.network.functions.intercept('deleteAccount', forward => forward().then(purged));
    await Promise.allSettled([phone.dispatch(deleteOwnAccount(member.password))]);
    await expectCleared();
  });

  test('that lost the answer and the connection, at its next launch', async () => {
    phone.network.functions.intercept('deleteAccount', forward =>
      forward().then(() => phone.setOnline(false)),
    );
    await expect(phone.dispatch(deleteOwnAccount(member.password))).rejects.toThrow();
    await phone.dispatch((_dispatch, _getState, { saveNow }) => saveNow());
    await phone.kill();
    await purged();
    phone.setOnline(true);
    await phone.launch();
    await expectCleared();
  });
});
