import i18next from 'i18next';
import { findInviteCode } from '../domain/groups/inviteCode';
import { addDays, localDateAt } from '../domain/localDate';
import {
  formatCountdown,
  formatDate,
  formatHijriDate,
  formatLabeled,
  formatList,
  formatNumber,
  formatTime,
  formatTimeOfDay,
  formatTimeParts,
} from './formats';
import { LANGUAGE_CODES } from './languages';

afterEach(() => i18next.changeLanguage('en'));

test.each([
  ['day', '5'],
  ['dayMonth', '5 September'],
  ['dayMonthYear', '5 September 2027'],
  ['dayShortMonthYear', '5 Sep 2027'],
  ['monthYear', 'September 2027'],
  ['year', '2027'],
  ['weekday', 'Sunday'],
  ['shortWeekday', 'Sun'],
  ['shortWeekdayDay', 'Sun 5'],
  ['weekdayDayMonth', 'Sunday 5 September'],
  ['weekdayDayMonthHeading', 'Sunday, 5 September'],
  ['full', 'Sunday 5 September 2027'],
  ['fullHeading', 'Sunday, 5 September 2027'],
])('the date format %s reads "%s"', (format, text) => {
  expect(formatDate('2027-09-05', format)).toBe(text);
});

test('a month needs no day', () => {
  expect(formatDate('2027-01', 'monthYear')).toBe('January 2027');
});

test('a Hijri date names its month, and is empty outside the tables', () => {
  expect(formatHijriDate('2024-03-11')).toBe('1 Ramadan 1445');
  expect(formatHijriDate('2200-01-01')).toBe('');
});

test('a time is read in its zone, on a 12- or 24-hour clock', () => {
  const instant = Date.parse('2027-01-08T18:35:00Z');
  expect(formatTime(instant, 'America/New_York', true)).toBe('13:35');
  expect(formatTime(instant, 'America/New_York', false)).toBe('1:35 PM');
  expect(formatTime(instant, 'Asia/Kolkata', true)).toBe('00:05');
  expect(formatTime(instant, 'Asia/Kolkata', false)).toBe('12:05 AM');
  expect(formatTimeParts(instant, 'UTC', true)).toEqual({ digits: '18:35', dayPeriod: null });
  expect(formatTimeParts(instant, 'UTC', false)).toEqual({ digits: '6:35', dayPeriod: 'PM' });
  expect(formatTimeOfDay('07:30', true)).toBe('07:30');
  expect(formatTimeOfDay('20:00', false)).toBe('8:00 PM');
});

test.each([
  [0, '0:00:00'],
  [3599, '0:59:59'],
  [3909, '1:05:09'],
  [36_000, '10:00:00'],
])('a countdown of %d seconds reads %s', (seconds, text) => {
  expect(formatCountdown(seconds)).toBe(text);
});

test.each([
  [1234567, undefined, '1,234,567'],
  [119, 'degrees', '119°'],
  [3, 'signed', '+3'],
  [0, 'signed', '+0'],
  [-3, 'signed', '−3'],
])('the number %d in the format %s reads %s', (value, format, text) => {
  expect(formatNumber(value, format)).toBe(text);
});

test('a list leaves out its empty items', () => {
  expect(formatList(['Amira', false, 'You', null, '', undefined], 'comma')).toBe('Amira, You');
  expect(formatList(['3 days', 'You'], 'dot')).toBe('3 days · You');
  expect(formatList(['One.', 'Two.'], 'space')).toBe('One. Two.');
  expect(formatList([false], 'dot')).toBe('');
});

test('a label comes before its value', () => {
  expect(formatLabeled('Days prayed', '12')).toBe('Days prayed: 12');
});

test('a name in the other direction is fenced off, and does not turn its sentence round', () => {
  expect(formatList(['نور', '3 days'], 'dot')).toBe('\u200e\u2068نور\u2069 · 3 days');
  expect(i18next.t('system.encouraged', { name: 'نور' })).toBe(
    '\u200e\u2068نور\u2069 encouraged you.',
  );
  expect(i18next.t('system.encouraged', { name: 'A & <b> $& {{name}}' })).toBe(
    'A & <b> $& {{name}} encouraged you.',
  );
});

test.each([
  ['es', 'Domingo, 5 de septiembre de 2027', '1.234.567'],
  ['pt', 'Domingo, 5 de setembro de 2027', '1.234.567'],
  ['ar', 'الأحد، 5 سبتمبر 2027', '1,234,567'],
])(
  '%s has its own dates and numbers, and stored dates stay as they are',
  (language, date, number) => {
    i18next.changeLanguage(language);
    expect(formatDate('2027-09-05', 'fullHeading')).toBe(date);
    expect(formatNumber(1234567)).toBe(number);
    expect(addDays('2027-09-05', 1)).toBe('2027-09-06');
    expect(localDateAt(Date.parse('2027-09-05T22:00Z'), 'Asia/Riyadh')).toBe('2027-09-06');
  },
);

test('in Arabic a Latin name, a code and a price each keep their own order', () => {
  i18next.changeLanguage('ar');
  expect(formatList(['Ana C.', '2345-ACDE', '$2.99', 'نور'], 'space')).toBe(
    '\u200f\u2068Ana C.\u2069 \u20682345-ACDE\u2069 \u2068$2.99\u2069 نور',
  );
});

test.each(LANGUAGE_CODES)(
  'an invitation in %s keeps its link whole, and gives up its code',
  language => {
    i18next.changeLanguage(language);
    const message = i18next.t('groups.invite.message', {
      name: 'نور 2',
      code: 'ACDE-2345',
      link: 'https://example.test/join/ACDE2345',
    });
    expect(message.split('\n')).toContain('https://example.test/join/ACDE2345');
    expect(findInviteCode(message)).toBe('ACDE2345');
  },
);
