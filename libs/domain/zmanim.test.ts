import { MINUTE_MS } from './localDate';
import { zmanimOn } from './zmanim';

const DENVER = { lat: 39.73915, lon: -104.9847, timeZone: 'America/Denver' };
const LAKEWOOD = { lat: 40.0721087, lon: -74.2400243, timeZone: 'America/New_York' };
const JERUSALEM = { lat: 31.76904, lon: 35.21633, timeZone: 'Asia/Jerusalem' };
const HELSINKI = { lat: 60.16952, lon: 24.93545, timeZone: 'Europe/Helsinki' };

// Figures from the tests of hebcal/hebcal-es6, and for Lakewood of KosherJava/zmanim.
test.each([
  ['dawn', '2020-06-05T03:48:37-06:00', DENVER],
  ['misheyakir', '2020-06-05T04:23:08-06:00', DENVER],
  ['nightfall', '2020-06-05T21:13:45-06:00', DENVER],
  ['latestShema', '2017-10-17T09:55:53-04:00', LAKEWOOD],
  ['earliestMincha', '2017-10-17T13:09:35-04:00', LAKEWOOD],
  ['plagHamincha', '2017-10-17T17:04:48-04:00', LAKEWOOD],
  ['candles', '2017-10-17T17:55:59-04:00', LAKEWOOD],
  ['candles', '2026-01-02T16:07:00+02:00', JERUSALEM],
])('%s is within a minute of %s', (name, time, place) => {
  const at = zmanimOn(time.slice(0, 10), place)[name];
  expect(Math.abs(at - Date.parse(time))).toBeLessThan(MINUTE_MS);
});

test('a nightfall after midnight belongs to the day before, and one that never comes is null', () => {
  expect(zmanimOn('2020-05-23', HELSINKI).nightfall).toBeGreaterThan(
    Date.parse('2020-05-24T00:30+03:00'),
  );
  expect(zmanimOn('2020-06-06', HELSINKI)).toMatchObject({
    sunset: expect.any(Number),
    nightfall: null,
  });
});

test('the midnight sun gives no times at all', () => {
  const zmanim = zmanimOn('2027-06-21', { lat: 69.65, lon: 18.96, timeZone: 'Europe/Oslo' });
  expect(new Set(Object.values(zmanim))).toEqual(new Set([null]));
});
