import { mayHaveLostPassword } from '../../libs/domain/account/signIn';
import {
  changeEmail,
  confirmIdentity,
  refreshSignIn,
  setPassword,
} from '../../libs/redux/account/signIn';
import { linksSentTo } from '../support/inbox';
import { never } from '../support/network';
import { eventually, newLogin, testPhones } from '../support/phone';

const world = testPhones();

const WRONG = { reason: 'wrongCredentials' };

const appleFor = ({ uid, email }) => ({
  requestIdentity: async () => ({
    identityToken: JSON.stringify({ sub: uid, email, email_verified: true }),
    rawNonce: 'nonce',
  }),
});

async function signInWithApple(member) {
  const phone = await world.phoneOf(null, { apple: appleFor(member) });
  await phone.services.auth.signInWithApple();
  await eventually(() => expect(phone.session().account.uid).toBe(member.uid));
  return [phone, await phone.dispatch(refreshSignIn())];
}

test('sign-up does not wait for its mail', async () => {
  const phone = await world.phoneOf();
  const login = newLogin();
  phone.network.auth.intercept('sendOobCode', forward => forward().then(() => never));
  await phone.services.auth.signUp(login);
  await eventually(async () => expect(await linksSentTo(login.email)).toHaveLength(1));
});

test('Apple joins a confirmed address, whose password still serves on a phone without Apple', async () => {
  const member = await world.member();
  const [, details] = await signInWithApple(member);
  expect(details).toMatchObject({ hasPassword: true, hasApple: true });
  const android = await world.phoneOf(member);
  await expect(android.dispatch(confirmIdentity('not the one'))).rejects.toMatchObject(WRONG);
  await android.dispatch(confirmIdentity(member.password));
});

test('Apple replaces the password of an unconfirmed address, and a new one makes both work', async () => {
  const member = await world.member();
  await world.auth.updateUser(member.uid, { emailVerified: false });
  const [phone, details] = await signInWithApple(member);
  expect(mayHaveLostPassword(details)).toBe(true);
  await expect(world.phoneOf(member)).rejects.toMatchObject(WRONG);

  await phone.dispatch(setPassword('', 'a fresh one'));
  await world.phoneOf({ ...member, password: 'a fresh one' });
  expect((await signInWithApple(member))[1]).toMatchObject({ hasPassword: true, hasApple: true });
});

test('a change of password needs the old one, ends it, and keeps this phone signed in', async () => {
  const member = await world.member();
  const phone = await world.phoneOf(member);
  await expect(phone.dispatch(setPassword('a guess', 'a fresh one'))).rejects.toMatchObject(WRONG);
  await phone.dispatch(setPassword(member.password, 'a fresh one'));
  await phone.restart();
  expect(await phone.dispatch(refreshSignIn())).toMatchObject({ email: member.email });
  await expect(world.phoneOf(member)).rejects.toMatchObject(WRONG);
  await world.phoneOf({ ...member, password: 'a fresh one' });
});

test('a change of email needs the password, and waits for the link at the new address', async () => {
  const member = await world.member();
  const { email } = newLogin();
  const phone = await world.phoneOf(member);
  await expect(phone.dispatch(changeEmail('a guess', email))).rejects.toMatchObject(WRONG);
  expect(await linksSentTo(email)).toEqual([]);

  await phone.dispatch(changeEmail(member.password, email));
  expect((await world.auth.getUser(member.uid)).email).toBe(member.email);
  await fetch((await linksSentTo(email))[0]);
  await world.phoneOf({ ...member, email });
  await expect(world.phoneOf(member)).rejects.toMatchObject(WRONG);
});
