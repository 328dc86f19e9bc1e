import { registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import i18next from 'i18next';
import { addDays } from '../../libs/domain/localDate';
import { es } from '../../libs/localization/es';
import {
  switchActivityNotifications,
  switchDailyReminder,
} from '../../libs/redux/reminders/choices';
import { pauseFor, resume } from '../../libs/redux/rest/changes';
import { accountsOf, wakeUp } from '../../libs/redux/session/accounts';
import { markToday } from '../../libs/redux/streak/holds';
import { features } from '../../src/features';
import { backgroundPush, defineWakeUp } from '../../src/services/phone/backgroundPush';
import { testNotifications } from '../support/notifications';
import { allSent, diskOf, eventually, testPhones } from '../support/phone';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 'success' },
  registerTaskAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));

const world = testPhones();
const registered = new Set();

beforeEach(() => {
  registered.clear();
  registerTaskAsync.mockImplementation(async name => registered.add(name));
  unregisterTaskAsync.mockImplementation(async name => registered.delete(name));
});

/** A phone that starts as index.js does, with the release's push service. It notes what it reads. */
async function memberWithPhone({ tells = true } = {}) {
  const member = await world.member();
  const reminders = testNotifications();
  const phone = await world.phoneOf(null, { reminders, push: backgroundPush });
  const log = { reads: [], sessions: 0 };

  function entry(_features, services, { onChange }) {
    const { backendFor } = services;
    services.backendFor = uid => {
      const backend = backendFor(uid);
      const noting =
        method =>
        (from, ...rest) =>
          log.reads.push(from.name) && backend[method](from, ...rest);
      log.sessions++;
      return {
        ...backend,
        ...Object.fromEntries(
          ['get', 'list', 'watch', 'watchList'].map(name => [name, noting(name)]),
        ),
      };
    };
    defineWakeUp(() => wakeUp(features, services));
    const accounts = accountsOf(features, services);
    accounts.subscribe(() => onChange(accounts.read()));
    return accounts.stop;
  }

  async function wake({ cold } = {}) {
    phone.setForeground(false);
    Object.assign(log, { reads: [], sessions: 0 });
    if (cold) {
      await phone.dispatch((_dispatch, _getState, { saveNow }) => saveNow());
      await phone.kill();
      phone.setOnline(cold === 'online');
    }
    // The task runs while the session is still opening.
    const launched = cold && phone.launch(entry);
    expect(await defineTask.mock.lastCall[1]()).toBe('success');
    await launched;
    return { ...log };
  }

  await phone.kill();
  await phone.launch(entry);
  await phone.signIn(member);
  await phone.dispatch(switchDailyReminder(true));
  await phone.dispatch(switchActivityNotifications(tells));
  await allSent(phone);
  return { member, phone, reminders, wake, entry };
}

async function encourage({ member, phone }, count) {
  phone.setForeground(false);
  const entries = Array.from({ length: count }, (_, index) => ({
    id: `entry${index}`,
    kind: 'encouragedReflection',
    actorId: 'friend',
    actorName: 'Miriam',
    createdAt: new Date(Date.parse(member.today) + index),
  }));
  await world.db.doc(`activity/${member.uid}`).set({ entries, actorIds: ['friend'] });
}

test('signed in and closed, a wake-up sends the hold, refills reminders and tells of Activity once', async () => {
  const mine = await memberWithPhone();
  const { member, phone, reminders, wake } = mine;
  expect([...registered]).toEqual([defineTask.mock.lastCall[0]]);
  phone.setOnline(false);
  await phone.dispatch(markToday());
  await encourage(mine, 2);
  reminders.planned = [];

  expect(await wake({ cold: 'online' })).toMatchObject({ sessions: 1 });
  expect(await world.read(`prayerLogs/${member.uid}_${member.today}`)).toMatchObject({
    kind: 'prayed',
  });
  expect(diskOf(phone)).not.toContain('outbox');
  expect(reminders.planned).toHaveLength(63);
  expect(reminders.activity).toEqual({
    kindName: 'Community activity',
    title: 'Something new for you',
    body: '2 updates are waiting in Activity.',
  });

  reminders.activity = null;
  expect(await wake({ cold: 'online' })).toMatchObject({ reads: ['activity'] });
  expect([reminders.activity, phone.reported]).toEqual([null, []]);
});

test('a wake-up from cold speaks the chosen language, whatever the phone’s', async () => {
  const mine = await memberWithPhone();
  const { phone, reminders, wake } = mine;
  phone.setLanguages('pt-BR');
  phone.disk.set('device:language', JSON.stringify({ chosen: '"es"' }));
  await encourage(mine, 1);
  await wake({ cold: 'online' }).finally(() => i18next.changeLanguage('en'));
  expect(reminders.planned[0].title).toBe(es.reminders.notifications.daily.title);
  expect(reminders.activity.title).toBe(es.reminders.notifications.activity.title);
});

test('beside a sleeping app it uses that app’s session, and opening the app clears the notification', async () => {
  const mine = await memberWithPhone();
  await encourage(mine, 1);
  expect(await mine.wake()).toMatchObject({ sessions: 0 });
  expect(mine.reminders.activity.body).toBe('1 update is waiting in Activity.');
  mine.phone.setForeground(true);
  expect(mine.reminders.activity).toBeNull();
});

test('until the member says yes, Activity is not even read', async () => {
  const mine = await memberWithPhone({ tells: false });
  await encourage(mine, 1);
  expect(await mine.wake()).toMatchObject({ reads: ['prayerSettings'] });
  expect(await mine.wake()).toMatchObject({ reads: [] });
  expect(mine.reminders.activity).toBeNull();
});

test('a pause made on another device silences this one, and the news waits for its end', async () => {
  const mine = await memberWithPhone();
  await mine.wake();
  const tablet = await world.phoneOf(mine.member);
  tablet.dispatch(pauseFor(1));
  await allSent(tablet);
  await encourage(mine, 1);
  await mine.wake();
  expect(mine.reminders.activity).toBeNull();
  expect(mine.reminders.planned[0].at).toBe(Date.parse(`${addDays(mine.member.today, 1)}T20:00Z`));

  tablet.dispatch(resume());
  await allSent(tablet);
  await mine.wake();
  expect(mine.reminders.activity.body).toBe('1 update is waiting in Activity.');
});

test('offline, it refills reminders from the new date, and keeps the hold for later', async () => {
  const { member, phone, reminders, wake } = await memberWithPhone();
  phone.setOnline(false);
  await phone.dispatch(markToday());
  const later = addDays(member.today, 30);
  phone.setForeground(false);
  phone.setClock(`${later}T09:00Z`);

  expect(await wake({ cold: 'offline' })).toMatchObject({ reads: [] });
  expect(reminders.planned[0].at).toBe(Date.parse(`${later}T20:00Z`));
  expect(diskOf(phone)).toContain('outbox:hold');
  expect(phone.reported).toEqual([]);
});

test('a sign-out while a wake-up waits for the server leaves nothing behind', async () => {
  const mine = await memberWithPhone();
  await encourage(mine, 1);
  const { backend } = mine.phone.dispatch((_dispatch, _getState, tools) => tools);
  const { get } = backend;
  backend.get = async (from, id) => {
    const answer = await get(from, id);
    await (from.name === 'prayerSettings' && mine.phone.signOut());
    return answer;
  };
  await mine.wake();
  expect(mine.reminders).toMatchObject({ planned: [], activity: null });
  expect(registered.size).toBe(0);
});

test('signed out, a wake-up reads nothing and is the last', async () => {
  const { phone, reminders, wake, entry } = await memberWithPhone();
  await phone.signOut();
  await phone.kill();
  registered.add(defineTask.mock.lastCall[0]);
  await phone.launch(entry);
  expect(await wake()).toEqual({ reads: [], sessions: 0 });
  await eventually(() => expect(registered.size).toBe(0));
  expect(reminders).toMatchObject({ planned: [], activity: null });
});
