import { refused } from '../../libs/ports/errors';
import { selectLocked, selectLockSetting } from '../../libs/redux/lock/lockSlice';
import { switchLock, unlock, withSystemSheet } from '../../libs/redux/lock/unlocking';
import { never } from '../support/network';
import { eventually, testPhones } from '../support/phone';

const world = testPhones();

async function phoneWithLock({ sheetsLeaveApp = true } = {}) {
  const member = await world.member();
  const lock = {
    sheetsLeaveApp,
    hiding: 0,
    authenticate: jest.fn(async () => {}),
    hideInSwitcher() {
      lock.hiding++;
      return () => lock.hiding--;
    },
  };
  const phone = await world.phoneOf(member, { lock });
  await phone.dispatch(switchLock(true));
  return { member, phone, lock, isLocked: () => phone.select(selectLocked) };
}

test.each([
  ['a restart', async () => {}],
  [
    'a dropped cache',
    ({ disk }) => [...disk.keys()].forEach(key => key.startsWith('cache:') && disk.delete(key)),
  ],
  ['a damaged setting', (phone, { uid }) => phone.disk.set(`kept:${uid}:lock`, '')],
  [
    'storage that cannot be read',
    phone =>
      phone.interceptStorage(async (_operation, key) => {
        if (key?.startsWith('kept:')) {
          throw new Error('Storage is locked');
        }
      }),
  ],
])('the lock is closed after %s', async (_what, harm) => {
  const { member, phone, isLocked } = await phoneWithLock();
  await phone.kill();
  harm(phone, member);
  await phone.launch();
  expect(isLocked()).toBe(true);
  await eventually(() => expect(phone.select(selectLockSetting)).toBe('phone'));
  expect(isLocked()).toBe(true);
});

test.each([
  ['Android, for a minute', true, 60_000, false],
  ['Android, for an hour', true, 3_600_000, true],
  ['Android, with the clock set back', true, -3_600_000, true],
  ['iOS, for a moment', false, 0, true],
])('leaving the app with a picker open on %s', async (_how, sheetsLeaveApp, awayMs, expected) => {
  const { phone, isLocked } = await phoneWithLock({ sheetsLeaveApp });
  phone.dispatch(withSystemSheet(() => never));
  phone.setForeground(false);
  phone.setClock(Date.now() + awayMs);
  phone.setForeground(true);
  expect(isLocked()).toBe(expected);
});

test('the app stays hidden in the switcher until it is back, and locked', async () => {
  const { phone, lock, isLocked } = await phoneWithLock();
  phone.setForeground(false);
  expect([isLocked(), lock.hiding]).toEqual([true, 1]);
  phone.setForeground(true);
  expect(lock.hiding).toBe(0);
});

test('a passcode screen that leaves the app still opens the lock', async () => {
  const { phone, lock, isLocked } = await phoneWithLock();
  phone.resume();
  lock.authenticate.mockImplementation(async () => phone.setForeground(false));
  await phone.dispatch(unlock());
  phone.setForeground(true);
  expect([isLocked(), lock.hiding]).toEqual([false, 1]);
});

test('once the passcode has been found missing, a new one opens nothing', async () => {
  const { phone, lock, isLocked } = await phoneWithLock();
  phone.resume();
  lock.authenticate.mockRejectedValueOnce(refused('noPasscode'));
  await phone.dispatch(unlock());
  await phone.restart();
  await eventually(() => expect(phone.select(selectLockSetting)).toBe('account'));
  await expect(phone.dispatch(switchLock(false))).rejects.toMatchObject({ reason: 'needsAccount' });
  expect(isLocked()).toBe(true);
});

test('a lock that could not be stored is not shown as on', async () => {
  const { phone } = await phoneWithLock();
  await phone.dispatch(switchLock(false));
  phone.interceptStorage(() => Promise.reject(new Error('The disk is full')));
  await expect(phone.dispatch(switchLock(true))).rejects.toMatchObject({ reason: 'noSpace' });
  expect(phone.select(selectLockSetting)).toBe('off');
});
