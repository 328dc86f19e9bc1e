import { prayerTimesOn } from '../../libs/domain/prayerTimes';
import { customaryIn } from '../../libs/domain/times/calculation';
import { keepOffsets, selectResetOfferDue, setOffsets } from '../../libs/redux/times/offsets';
import {
  chooseCity,
  confirmPlace,
  enableLocation,
  selectPlace,
} from '../../libs/redux/times/place';
import { selectCalculation } from '../../libs/redux/times/schedule';
import { changePrayerSettings, selectSettingsKnown } from '../../libs/redux/times/settings';
import { selectPlaceLeftBehind } from '../../libs/redux/times/travel';
import { cities } from '../../src/services/cities';
import { allSent, eventually, testPhones } from '../support/phone';

const world = testPhones();

const IN_LONDON = { lat: 51.5, lon: -0.13 };
const city = name => cities.search(name)[0];
const settingsArrive = phone =>
  eventually(() => expect(phone.select(selectSettingsKnown)).toBe(true));

async function phoneOf(member) {
  const location = {
    readPosition: jest.fn(async () => 'noFix'),
    requestAccess: async () => 'granted',
  };
  const phone = await world.phoneOf(member, { location, cities });
  await settingsArrive(phone);
  return { phone, location };
}

async function memberIn(name, sketch) {
  const member = await world.member(sketch);
  const { phone, location } = await phoneOf(member);
  phone.dispatch(chooseCity(city(name)));
  return { member, phone, location };
}

test('a city stays until the phone finds itself, and does not return at a sign-in with no fix', async () => {
  const { member, phone, location } = await memberIn('Cairo');
  await phone.dispatch(enableLocation());
  expect(phone.select(selectPlace).name).toBe('Cairo');

  location.readPosition.mockResolvedValue(IN_LONDON);
  phone.resume();
  await eventually(() => expect(phone.select(selectPlace).name).toBe('London'));
  await allSent(phone);
  await phone.signOut();
  location.readPosition.mockResolvedValue('noFix');
  await phone.signIn(member);
  await settingsArrive(phone);
  expect(phone.select(selectPlace)).toBeNull();
});

test('first-release offsets, unsent or saved, are not added to a corrected default', async () => {
  const { phone } = await memberIn('Rabat');
  const rabat = phone.select(selectPlace);
  const national = prayerTimesOn('2027-02-10', rabat, customaryIn('MA'));
  const minutesOff = () => {
    const times = prayerTimesOn('2027-02-10', rabat, phone.select(selectCalculation));
    return ['fajr', 'maghrib', 'isha'].map(prayer => (times[prayer] - national[prayer]) / 60_000);
  };
  phone.setOnline(false);
  phone.dispatch(changePrayerSettings({ offsets: { fajr: -5, maghrib: 4, isha: 10 } }));
  expect(minutesOff()).toEqual([0, 0, 10]);
  phone.setOnline(true);
  await allSent(phone);
  await phone.restart();
  expect(minutesOff()).toEqual([0, 0, 10]);

  phone.dispatch(setOffsets({ maghrib: 4 }));
  await allSent(phone);
  expect(minutesOff()).toEqual([0, 4, 10]);
});

test('a city that the first release kept beside the phone’s position is not used', async () => {
  const { phone } = await memberIn('Cairo');
  phone.dispatch(changePrayerSettings({ followsPhone: true }));
  expect(phone.select(selectPlace)).toBeNull();
});

test('a tablet that loses the city to another phone’s position leaves the member on the globe', async () => {
  const { member, phone, location } = await memberIn('London');
  await allSent(phone);
  await world.db.doc(`users/${member.uid}`).update({ coarseLat: 51.5, coarseLon: -0.1 });
  const { phone: tablet } = await phoneOf(member);
  location.readPosition.mockResolvedValue(IN_LONDON);
  await phone.dispatch(enableLocation());
  await eventually(() => expect(tablet.select(selectPlace)).toBeNull());
  await allSent(tablet);
  expect(await world.read(`users/${member.uid}`)).toMatchObject({ coarseLat: 51.5 });
});

test('each new zone asks about a chosen city, until the member keeps it', async () => {
  const { phone } = await memberIn('London');
  function asksIn(zone) {
    phone.setTimeZone(zone);
    phone.resume();
    return phone.select(selectPlaceLeftBehind) !== null;
  }
  expect(['Europe/London', 'Europe/Lisbon', 'America/New_York'].map(asksIn)).toEqual([
    false,
    true,
    true,
  ]);
  phone.dispatch(confirmPlace());
  expect(['America/New_York', 'Asia/Tokyo'].map(asksIn)).toEqual([false, true]);
  phone.dispatch(chooseCity(city('Mecca')));
  expect(asksIn('Asia/Tokyo')).toBe(false);
});

test('another city offers to reset the offsets, once', async () => {
  const { phone } = await memberIn('London');
  phone.dispatch(setOffsets({ maghrib: -5 }));
  await allSent(phone);
  expect(phone.select(selectResetOfferDue)).toBe(false);
  phone.dispatch(chooseCity(city('Luton')));
  await eventually(() => expect(phone.select(selectResetOfferDue)).toBe(true));
  phone.dispatch(keepOffsets());
  await allSent(phone);
  await phone.restart();
  expect(phone.select(selectResetOfferDue)).toBe(false);
  expect(phone.select(selectCalculation).offsets.maghrib).toBe(-5);
});
