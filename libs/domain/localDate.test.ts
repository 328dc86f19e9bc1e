import fc from 'fast-check';
import {
  addDays,
  datesOfMonth,
  daysBetween,
  HOUR_MS,
  isTimeZone,
  localDateAt,
  MINUTE_MS,
  startOfDate,
  utcOffsetMinutesAt,
} from './localDate';

const zones = fc.constantFrom(...Intl.supportedValuesOf('timeZone'));
const instants = fc.integer({ min: Date.parse('2016-01-01'), max: Date.parse('2040-01-01') });

test.each([
  ['2026-12-31T10:00Z', 'Pacific/Kiritimati', '2027-01-01', 840],
  ['2027-01-01T10:59Z', 'Pacific/Pago_Pago', '2026-12-31', -660],
  ['2027-02-28T18:14:59Z', 'Asia/Kathmandu', '2027-02-28', 345],
  ['2027-02-28T18:15Z', 'Asia/Kathmandu', '2027-03-01', 345],
  ['2028-02-29T23:30Z', 'Europe/London', '2028-02-29', 0],
])('%s in %s is %s', (time, zone, date, offset) => {
  expect(localDateAt(Date.parse(time), zone)).toBe(date);
  expect(utcOffsetMinutesAt(Date.parse(time), zone)).toBe(offset);
});

test('an instant plus its offset falls on its local date, as the security rules demand', () => {
  fc.assert(
    fc.property(instants, zones, (instant, zone) => {
      const shifted = new Date(instant + utcOffsetMinutesAt(instant, zone) * MINUTE_MS);
      expect(localDateAt(instant, zone)).toBe(shifted.toISOString().slice(0, 10));
      expect(localDateAt(instant, zone)).toBe(
        new Date(instant).toLocaleDateString('sv', { timeZone: zone }),
      );
    }),
  );
});

test('a date starts at its first instant', () => {
  const clockChanges = [
    [Date.parse('2026-09-06T15:00Z'), 'America/Santiago'],
    [Date.parse('2026-04-05T15:00Z'), 'America/Santiago'],
    [Date.parse('2025-11-02T15:00Z'), 'America/Havana'],
  ];
  fc.assert(
    fc.property(instants, zones, (instant, zone) => {
      const date = localDateAt(instant, zone);
      expect(localDateAt(startOfDate(date, zone), zone)).toBe(date);
      expect(localDateAt(startOfDate(date, zone) - 1, zone)).toBe(addDays(date, -1));
    }),
    { examples: clockChanges },
  );
});

test.each([
  ['2027-03-14', 23],
  ['2027-11-07', 25],
])('%s in New York lasts %i hours', (date, hours) => {
  expect(
    startOfDate(addDays(date, 1), 'America/New_York') - startOfDate(date, 'America/New_York'),
  ).toBe(hours * HOUR_MS);
});

test('calendar arithmetic knows leap years', () => {
  expect(datesOfMonth('2028-02').at(-1)).toBe('2028-02-29');
  expect(daysBetween('2024-01-01', '2027-01-01')).toBe(1096);
});

test('a made-up zone is told from a real one', () => {
  expect([isTimeZone('Asia/Kolkata'), isTimeZone('Asia/Atlantis')]).toEqual([true, false]);
});

test('a zone costs one formatter, however its letters are cased', () => {
  const made = jest.spyOn(Intl, 'DateTimeFormat');
  const spellings = fc.sample(fc.mixedCase(fc.constant('America/Argentina/ComodRivadavia')), 200);
  expect(spellings.every(isTimeZone)).toBe(true);
  expect(made).toHaveBeenCalledTimes(1);
  made.mockRestore();
});
