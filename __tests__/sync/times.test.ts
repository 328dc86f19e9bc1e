import { timesFeature } from '../../functions/src/times';
import { addDays, DAY_MS } from '../../libs/domain/localDate';
import { selectUnsentCount } from '../../libs/redux/core/outbox/outboxSlice';
import { setAlert, switchDailyReminder } from '../../libs/redux/reminders/choices';
import { markToday } from '../../libs/redux/streak/holds';
import {
  chooseCity,
  enableLocation,
  forgetPlace,
  selectPlace,
  selectPlaceSource,
} from '../../libs/redux/times/place';
import { changePrayerSettings, selectSettingsKnown } from '../../libs/redux/times/settings';
import { cities } from '../../src/services/cities';
import { allSent, eventually, testPhones } from '../support/phone';

const world = testPhones();

const HOME = { lat: 51.501364, lon: -0.131897 };

async function memberWithPhone(position = 'denied') {
  const allowed = async () => ({ daily: true, prayer: true, exact: true });
  const parts = {
    location: { readPosition: jest.fn(async () => position) },
    cities: { near: jest.fn(cities.near) },
    reminders: {
      checkAccess: allowed,
      requestAccess: allowed,
      replaceAll: jest.fn(async () => {}),
      showActivity: async () => {},
    },
  };
  const member = await world.member();
  const phone = await world.phoneOf(member, parts);
  const waiting = () => parts.reminders.replaceAll.mock.lastCall[0];
  return { ...parts, member, phone, waiting };
}

const placeBecomes = (phone, name) =>
  eventually(() => expect(phone.select(selectPlace)).toMatchObject({ name }));

test('a position is kept to two decimals on the phone, and not sent at all', async () => {
  const { member, phone } = await memberWithPhone(HOME);
  await placeBecomes(phone, 'London');
  phone.dispatch(setAlert('fajr', 0));
  await allSent(phone);

  expect(phone.select(selectPlace)).toMatchObject({ lat: 51.5, lon: -0.13 });
  expect([...phone.disk.values()].join()).not.toMatch(/51\.501|0\.131/);
  expect(await world.read(`prayerSettings/${member.uid}`)).toEqual({
    userId: member.uid,
    alerts: { fajr: true },
    chosenAt: { 'alerts.fajr': expect.any(Number) },
  });
});

test('the city list is opened after a move, and not by a launch or resume in the same place', async () => {
  const { phone, location, cities: list } = await memberWithPhone(HOME);
  await eventually(() => expect([...phone.disk.values()].join()).toContain('London'));
  location.readPosition.mockClear().mockResolvedValue({ lat: 51.51, lon: -0.12 });
  await phone.restart();
  phone.resume();
  await eventually(() => expect(location.readPosition).toHaveBeenCalledTimes(2));

  location.readPosition.mockResolvedValue({ lat: 48.86, lon: 2.35 });
  phone.resume();
  await placeBecomes(phone, 'Paris');
  expect(list.near).toHaveBeenCalledTimes(2);
});

test('losing access keeps the last place, and a late position does not override a chosen city', async () => {
  const { phone, location } = await memberWithPhone(HOME);
  await placeBecomes(phone, 'London');
  location.readPosition.mockResolvedValueOnce('off');
  phone.resume();
  await eventually(() => expect(phone.select(selectPlaceSource)).toBe('lastKnown'));

  phone.resume();
  phone.dispatch(chooseCity(cities.search('Cairo')[0]));
  await allSent(phone);
  expect(phone.select(selectPlace).name).toBe('Cairo');
  await eventually(() => expect([...phone.disk.values()].join()).not.toContain('London'));
});

test('a forgotten location is not picked up again at the next sign-in', async () => {
  const { member, phone, location } = await memberWithPhone(HOME);
  await placeBecomes(phone, 'London');
  phone.dispatch(forgetPlace());
  await allSent(phone);
  // An unsent change to something else must not make the defaults pass for the member's settings.
  phone.setOnline(false);
  phone.dispatch(switchDailyReminder(true));
  await phone.signOut();
  phone.setOnline(true);
  location.readPosition.mockClear();
  await phone.signIn(member);
  await eventually(() => expect(phone.select(selectSettingsKnown)).toBe(true));

  expect(phone.select(selectPlace)).toBeNull();
  expect(location.readPosition).not.toHaveBeenCalled();
});

test('a city that is sent before the saved settings have arrived stays in use', async () => {
  const { member, phone } = await memberWithPhone();
  phone.setOnline(false);
  phone.dispatch(chooseCity(cities.search('Cairo')[0]));
  await phone.signOut();
  const { backendFor } = phone.services;
  phone.services.backendFor = uid => {
    const backend = backendFor(uid);
    const watch = (from, ...rest) =>
      from.name === 'prayerSettings' ? () => {} : backend.watch(from, ...rest);
    return { ...backend, watch };
  };
  phone.setOnline(true);
  await phone.signIn(member);
  await eventually(() => expect(phone.select(selectUnsentCount)).toBe(0));
  expect(phone.select(selectPlace)).toMatchObject({ name: 'Cairo' });
});

test('saying no to the location prompt leaves the chosen city in use on every phone', async () => {
  const { member, phone, location } = await memberWithPhone();
  phone.dispatch(chooseCity(cities.search('Cairo')[0]));
  location.requestAccess = async () => 'denied';
  await phone.dispatch(enableLocation());
  await allSent(phone);
  expect(await world.read(`prayerSettings/${member.uid}`)).toMatchObject({ followsPhone: false });
});

test('two phones that change different prayers keep each other’s changes', async () => {
  const { member, phone, reminders } = await memberWithPhone();
  const tablet = await world.phoneOf(member, { reminders });
  tablet.setOnline(false);
  for (const [device, prayer] of [
    [phone, 'fajr'],
    [tablet, 'asr'],
    [tablet, 'isha'],
  ]) {
    device.dispatch(setAlert(prayer, 0));
    device.dispatch(changePrayerSettings({ offsets: { [prayer]: 2 } }));
  }
  tablet.setOnline(true);
  await Promise.all([phone, tablet].map(allSent));
  expect(await world.read(`prayerSettings/${member.uid}`)).toMatchObject({
    alerts: { fajr: true, asr: true, isha: true },
    offsets: { fajr: 2, asr: 2, isha: 2 },
  });
});

test('a new phone asks once for the permission that saved reminders need', async () => {
  const member = await world.member();
  await world.db.doc(`prayerSettings/${member.uid}`).set({ userId: member.uid, remindAt: '07:00' });
  const withheld = async () => ({ daily: false, prayer: false, exact: true });
  const reminders = {
    checkAccess: withheld,
    requestAccess: jest.fn(withheld),
    replaceAll: async () => {},
    showActivity: async () => {},
  };
  const phone = await world.phoneOf(member, { reminders });
  await eventually(() => expect(reminders.requestAccess).toHaveBeenCalled());
  phone.resume();
  expect(reminders.requestAccess).toHaveBeenCalledTimes(1);
});

test('offline, a hold silences the day, and a resume refills the plan in the phone’s new zone', async () => {
  const { member, phone, waiting } = await memberWithPhone();
  const date = addDays(member.today, 2);
  const firstIsAt = time => eventually(() => expect(waiting()[0].at).toBe(time));
  const evening = Date.parse(`${date}T20:00Z`);
  phone.setOnline(false);
  phone.setClock(`${date}T09:00Z`);
  phone.dispatch(switchDailyReminder(true));
  await firstIsAt(evening);

  await phone.dispatch(markToday());
  await firstIsAt(evening + DAY_MS);

  phone.setClock(`${addDays(date, 30)}T09:00Z`);
  phone.setTimeZone('Asia/Tokyo');
  phone.resume();
  await firstIsAt(Date.parse(`${addDays(date, 30)}T20:00+09:00`));
  expect(waiting()).toHaveLength(63);
});

test('alerts follow the place, leave at sign-out and return with their owner', async () => {
  const { member, phone, waiting } = await memberWithPhone(HOME);
  const alertsAreFor = city =>
    eventually(() => expect(waiting()[0].body).toBe(`Asr has begun in ${city}.`));
  phone.dispatch(setAlert('asr', 0));
  await alertsAreFor('London');
  expect(waiting().at(-1).body).toMatch(/Open Daywick/);
  phone.dispatch(chooseCity(cities.search('Cairo')[0]));
  await alertsAreFor('Cairo');

  await phone.signOut();
  expect(waiting()).toEqual([]);
  await phone.signIn(member);
  await alertsAreFor('Cairo');
});

test('a launch that finds nobody signed in clears whatever reminders were left', async () => {
  const { phone, reminders } = await memberWithPhone();
  await phone.signOut();
  await phone.kill();
  reminders.replaceAll.mockClear();
  await phone.launch();
  expect(reminders.replaceAll.mock.calls).toEqual([[[]]]);
});

test('erasing a member removes their settings, and can be run again', async () => {
  const { uid } = await world.member();
  await world.db.doc(`prayerSettings/${uid}`).set({ userId: uid });
  await timesFeature(world).erase(uid);
  await timesFeature(world).erase(uid);
  expect(await world.read(`prayerSettings/${uid}`)).toBeNull();
});
