import fc from 'fast-check';
import { addDays, HOUR_MS, localDateAt, MINUTE_MS, wallClockAt } from './localDate';
import { prayerTimesOn } from './prayerTimes';
import {
  ASR_SCHOOLS,
  customaryIn,
  HIGH_LATITUDE_RULES,
  LARGEST_OFFSET_MINUTES,
  METHODS,
  NO_OFFSETS,
  PRAYERS,
} from './times/calculation';

const ORDER = ['fajr', 'sunrise', 'dhuhr', 'asr', 'maghrib', 'isha'];
const MWL = { method: 'MWL' };

const MAKKAH = { lat: 21.4225, lon: 39.8262, timeZone: 'Asia/Riyadh' };
const LONDON = { lat: 51.5072, lon: -0.1167, timeZone: 'Europe/London' };
const DOHA = { lat: 25.2839, lon: 51.5288, timeZone: 'Asia/Qatar' };
const OSLO = { lat: 59.9139, lon: 10.7522, timeZone: 'Europe/Oslo' };
const TROMSO = { lat: 69.65, lon: 18.96, timeZone: 'Europe/Oslo' };

const clock = (instant, { timeZone }) => wallClockAt(instant, timeZone).format('MM-DD HH:mm');

// Published by the named authorities, as quoted in batoulapps/adhan-js (MIT).
test.each([
  [
    'ummulqura.org.sa',
    MAKKAH,
    { method: 'Makkah' },
    '2016-11-05',
    '05:09 06:26 12:05 15:19 17:43 19:13',
  ],
  ['islam.gov.qa', DOHA, { method: 'Qatar' }, '2016-04-01', '04:09 05:26 11:38 15:06 17:51 19:21'],
  [
    'moonsighting.com',
    LONDON,
    { method: 'Moonsighting', asr: 'Hanafi' },
    '2016-07-01',
    '02:51 04:48 13:09 18:41 21:24 22:38',
  ],
])('is within two minutes of %s', (_source, place, calculation, date, published) => {
  const times = prayerTimesOn(date, place, calculation);
  published.split(' ').forEach((time, index) => {
    const gap = wallClockAt(times[ORDER[index]], place.timeZone).diff(`${date}T${time}Z`, 'minute');
    expect(Math.abs(gap)).toBeLessThanOrEqual(2);
  });
});

test.each([
  ['2027-02-07', 90],
  ['2027-02-08', 120],
  ['2027-03-08', 120],
  ['2027-03-09', 90],
])('Makkah’s Isha on %s is %i minutes after Maghrib', (date, minutes) => {
  const { maghrib, isha } = prayerTimesOn(date, MAKKAH, { method: 'Makkah' });
  expect((isha - maghrib) / MINUTE_MS).toBe(minutes);
});

test('Oslo keeps Isha and Fajr apart at midsummer', () => {
  const { fajr, isha, estimated } = prayerTimesOn('2027-06-21', OSLO, MWL);
  expect([clock(fajr, OSLO), clock(isha, OSLO), estimated]).toEqual([
    '06-21 02:21',
    '06-22 00:12',
    false,
  ]);
});

test('Tromsø gets estimates only when the sun gives no times', () => {
  const estimatedOn = date => prayerTimesOn(date, TROMSO, MWL).estimated;
  expect(['2027-03-21', '2027-06-21', '2027-12-21'].map(estimatedOn)).toEqual([false, true, true]);
});

test.each([
  { lat: -13.83, lon: -171.77, timeZone: 'Pacific/Apia' },
  { lat: -14.28, lon: -170.7, timeZone: 'Pacific/Pago_Pago' },
  { lat: 1.87, lon: -157.43, timeZone: 'Pacific/Kiritimati' },
  { lat: -18.14, lon: 178.44, timeZone: 'Pacific/Fiji' },
])('$timeZone gets its own date', place => {
  const { dhuhr } = prayerTimesOn('2027-11-03', place, MWL);
  expect(localDateAt(dhuhr, place.timeZone)).toBe('2027-11-03');
});

test('an offset moves its own time and no other', () => {
  const plain = prayerTimesOn('2027-05-01', DOHA, MWL);
  const offsets = { ...NO_OFFSETS, fajr: -7 };
  expect(prayerTimesOn('2027-05-01', DOHA, { ...MWL, offsets })).toEqual({
    ...plain,
    fajr: plain.fajr - 7 * MINUTE_MS,
  });
});

test.each([
  ['PK', 'Karachi', 'Hanafi'],
  ['TR', 'Turkey', 'Shafi'],
  ['US', 'ISNA', 'Shafi'],
  [null, 'MWL', 'Shafi'],
])('the custom in %s is %s and %s', (country, method, asr) => {
  expect(customaryIn(country)).toEqual({ method, asr, maghribMargin: 0 });
});

test('times are whole minutes in order, on their own date, for any latitude, date and calculation', () => {
  const hundredths = (min, max) =>
    fc.integer({ min: min * 100, max: max * 100 }).map(value => value / 100);
  const offset = fc.integer({ min: -LARGEST_OFFSET_MINUTES, max: LARGEST_OFFSET_MINUTES });
  const calculations = fc.record(
    {
      method: fc.constantFrom(...METHODS),
      asr: fc.constantFrom(...ASR_SCHOOLS),
      highLatitudeRule: fc.constantFrom(...HIGH_LATITUDE_RULES),
      offsets: fc.record(Object.fromEntries(PRAYERS.map(prayer => [prayer, offset]))),
    },
    { requiredKeys: ['method'] },
  );
  const dates = fc.nat(100 * 365).map(days => addDays('2000-01-01', days));
  const latitudes = fc.oneof(hundredths(-90, 90), hundredths(60, 72));
  fc.assert(
    fc.property(
      latitudes,
      hundredths(-180, 180),
      dates,
      calculations,
      (lat, lon, date, calculation) => {
        const hoursWest = Math.round(-lon / 15);
        const timeZone = `Etc/GMT${hoursWest < 0 ? '' : '+'}${hoursWest}`;
        const times = prayerTimesOn(date, { lat, lon, timeZone }, calculation);
        ORDER.slice(1).forEach((name, index) => {
          expect(times[name]).toBeGreaterThan(times[ORDER[index]]);
          expect(times[name]).toBeLessThan(times[ORDER[index]] + 14 * HOUR_MS);
        });
        expect(ORDER.filter(name => times[name] % MINUTE_MS)).toEqual([]);
        expect(localDateAt(times.dhuhr, timeZone)).toBe(date);
      },
    ),
    { numRuns: 3000 },
  );
});
