import fc from 'fast-check';
import { addDays, wallClockAt } from '../localDate';
import { prayerTimesOn } from '../prayerTimes';
import { customaryIn, METHODS } from './calculation';

const ORDER = ['fajr', 'sunrise', 'dhuhr', 'asr', 'maghrib', 'isha'];

const PLACES = {
  Algiers: ['DZ', 36.75, 3.06, 'Africa/Algiers'],
  Almaty: ['KZ', 43.24, 76.95, 'Asia/Almaty'],
  Amman: ['JO', 31.95, 35.91, 'Asia/Amman'],
  Aqaba: ['JO', 29.53, 35.01, 'Asia/Amman'],
  Baku: ['AZ', 40.41, 49.87, 'Asia/Baku'],
  Bandung: ['ID', -6.92, 107.62, 'Asia/Jakarta'],
  Beirut: ['LB', 33.89, 35.5, 'Asia/Beirut'],
  Doha: ['QA', 25.29, 51.53, 'Asia/Qatar'],
  Jakarta: ['ID', -6.21, 106.85, 'Asia/Jakarta'],
  'Kuala Lumpur': ['MY', 3.14, 101.69, 'Asia/Kuala_Lumpur'],
  Lisbon: ['PT', 38.72, -9.13, 'Europe/Lisbon'],
  Manama: ['BH', 26.22, 50.59, 'Asia/Bahrain'],
  Midelt: ['MA', 32.68, -4.74, 'Africa/Casablanca'],
  Moscow: ['RU', 55.76, 37.62, 'Europe/Moscow'],
  Muscat: ['OM', 23.59, 58.38, 'Asia/Muscat'],
  Rabat: ['MA', 34.02, -6.84, 'Africa/Casablanca'],
  'Rantau Panjang': ['MY', 6.02, 101.97, 'Asia/Kuala_Lumpur'],
  Sarajevo: ['BA', 43.85, 18.36, 'Europe/Sarajevo'],
  Tirana: ['AL', 41.33, 19.82, 'Europe/Tirane'],
  Tunis: ['TN', 36.81, 10.18, 'Africa/Tunis'],
};

// National timetables, as copied in tawfeeqmartin/fajr (MIT), masaajid-hub/prayer-times (MIT)
// and Kalimat-Ltd/open-prayer-times (Apache-2.0).
test.each([
  ['Algiers', '2025-08-20', '04:36 06:10 12:52 16:35 19:36 21:00'],
  ['Almaty', '2025-03-30', '04:18 05:35 12:00 16:26 18:19 19:36'],
  ['Amman', '2025-03-02', '05:41 06:56 12:49 16:06 18:41 19:56'],
  ['Aqaba', '2025-03-02', '05:45 07:02 12:52 16:11 18:42 19:59'],
  ['Baku', '2025-05-16', '03:46 05:23 12:37 17:42 20:07 21:22'],
  ['Bandung', '2026-05-16', '04:33 05:44 11:49 15:10 17:47 18:55'],
  ['Beirut', '2025-03-11', '04:23 05:54 11:48 15:09 17:47 19:03'],
  ['Doha', '2025-03-11', '04:31 05:48 11:44 15:08 17:44 19:14'],
  ['Jakarta', '2026-05-16', '04:35 05:51 11:53 15:14 17:47 18:59'],
  ['Kuala Lumpur', '2026-04-06', '06:03 07:10 13:18 16:24 19:23 20:32'],
  ['Lisbon', '2025-03-11', '05:25 06:53 12:52 16:07 18:43 20:00'],
  ['Manama', '2025-05-01', '03:37 04:59 11:36 15:05 18:10 19:32'],
  ['Midelt', '2026-05-04', '04:52 06:22 13:21 16:57 20:11 21:29'],
  ['Moscow', '2025-01-15', '06:34 08:44 12:44 14:11 16:34 18:23'],
  ['Moscow', '2025-05-23', '01:54 03:59 12:31 16:50 20:54 22:53'],
  ['Moscow', '2025-06-15', '01:48 03:39 12:35 17:02 21:21 23:12'],
  ['Moscow', '2025-07-10', '01:57 03:54 12:40 17:03 21:15 23:06'],
  ['Muscat', '2025-06-15', '03:52 05:20 12:12 15:30 19:00 20:22'],
  ['Rabat', '2026-05-04', '04:56 06:32 13:29 17:08 20:17 21:41'],
  ['Rantau Panjang', '2025-09-01', '05:56 07:05 13:14 16:18 19:19 20:25'],
  ['Sarajevo', '2025-01-11', '05:36 07:14 11:55 14:10 16:35 18:00'],
  ['Tirana', '2025-01-11', '05:22 07:01 11:56 14:17 16:38 18:06'],
  ['Tunis', '2025-04-16', '04:11 05:43 12:26 16:00 18:57 20:28'],
])('the default in %s on %s agrees with its national timetable', (name, date, published) => {
  const [country, lat, lon, timeZone] = PLACES[name];
  const times = prayerTimesOn(date, { lat, lon, timeZone }, customaryIn(country));
  const misses = published.split(' ').flatMap((time, index) => {
    const prayer = ORDER[index];
    const late = wallClockAt(times[prayer], timeZone).diff(`${date}T${time}Z`, 'minute');
    return late > 2 || late < (prayer === 'maghrib' ? -1 : -2) ? { prayer, late } : [];
  });
  expect(misses).toEqual([]);
});

// Published tables, as copied in Kalimat-Ltd/open-prayer-times (Apache-2.0) and tawfeeqmartin/fajr (MIT).
test.each([
  ['Antwerp', 'BE', 51.22, 4.4, 'Europe/Brussels', '2025-01-01', '16:49'],
  ['Barcelona', 'ES', 41.37, 2.13, 'Europe/Madrid', '2026-04-15', '20:34'],
  ['Berlin', 'DE', 52.52, 13.41, 'Europe/Berlin', '2025-01-11', '16:22'],
  ['Dhaka', 'BD', 23.71, 90.41, 'Asia/Dhaka', '2025-01-11', '17:33'],
  ['Edmonton', 'CA', 53.55, -113.59, 'America/Edmonton', '2026-04-15', '20:41'],
  ['Glasgow', 'GB', 55.86, -4.25, 'Europe/London', '2025-04-15', '20:30'],
  ['Hong Kong', 'HK', 22.29, 114.16, 'Asia/Hong_Kong', '2025-04-15', '18:50'],
  ['Jerusalem', 'IL', 31.77, 35.22, 'Asia/Jerusalem', '2025-04-11', '19:10'],
  ['Kabul', 'AF', 34.53, 69.17, 'Asia/Kabul', '2025-03-31', '18:17'],
  ['Nicosia', 'CY', 35.18, 33.36, 'Asia/Nicosia', '2025-01-11', '17:00'],
  ['Paris', 'FR', 48.85, 2.35, 'Europe/Paris', '2025-01-11', '17:19'],
  ['Sanaa', 'YE', 15.35, 44.21, 'Asia/Aden', '2025-03-11', '18:23'],
  ['Santiago', 'CL', -33.44, -70.65, 'America/Santiago', '2025-04-15', '18:26'],
  ['Sofia', 'BG', 42.7, 23.32, 'Europe/Sofia', '2025-01-11', '17:19'],
])('the default Maghrib in %s is not early', (_name, country, lat, lon, timeZone, date, time) => {
  const place = { lat, lon, timeZone };
  const { maghrib } = prayerTimesOn(date, place, customaryIn(country, place));
  const late = wallClockAt(maghrib, timeZone).diff(`${date}T${time}Z`, 'minute');
  expect(late).toBeGreaterThanOrEqual(-1);
  // One margin covers the whole year, and Sofia’s table swings by 5 minutes over it.
  expect(late).toBeLessThanOrEqual(5);
});

test('the Jafari Maghrib waits for dusk, and 12° brings Fajr and Isha nearer to the day', () => {
  const paris = { lat: 48.85, lon: 2.35, timeZone: 'Europe/Paris' };
  const [fifteen, jafari, twelve] = ['ISNA', 'Jafari', 'Twelve'].map(method =>
    prayerTimesOn('2027-03-21', paris, { method }),
  );
  // At this latitude and date, the sun takes a little over six minutes a degree.
  const degreesAfter = (times, prayer) => Math.round((times[prayer] - fifteen[prayer]) / 380_000);
  expect(['fajr', 'maghrib', 'isha'].map(name => degreesAfter(jafari, name))).toEqual([-1, 3, -1]);
  expect(['fajr', 'maghrib', 'isha'].map(name => degreesAfter(twelve, name))).toEqual([3, 0, -3]);
});

test.each(METHODS.slice(METHODS.indexOf('Jafari')))(
  '%s keeps Isha before the next Fajr, all year at any latitude',
  method => {
    const hundredths = fc.oneof(
      fc.integer({ min: -9000, max: 9000 }),
      fc.integer({ min: 6000, max: 6800 }),
    );
    fc.assert(
      fc.property(hundredths, fc.nat(365), (lat, day) => {
        const place = { lat: lat / 100, lon: 0, timeZone: 'UTC' };
        const [today, tomorrow] = [day, day + 1].map(days =>
          prayerTimesOn(addDays('2027-01-01', days), place, { method }),
        );
        expect(today.isha).toBeLessThan(tomorrow.fajr);
      }),
    );
  },
);
