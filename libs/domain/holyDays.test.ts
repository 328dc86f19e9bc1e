import fc from 'fast-check';
import { highlightsOn } from './calendars/highlights';
import { holyDaysBetween, holyDaysIn } from './holyDays';
import { addDays, daysBetween, weekdayOf } from './localDate';
import { TRADITIONS } from './member';
import { branchesOf, branchFor } from './times/branches';
import { HIJRI_SHIFTS } from './times/hijri';

const YEARS = Array.from({ length: 26 }, (_, index) => 2025 + index);
const RECKONINGS = TRADITIONS.flatMap(tradition =>
  (branchesOf(tradition).length ? branchesOf(tradition) : [null]).map(branch => ({
    tradition,
    branch,
    hijriShift: 0,
  })),
);

const reckoningOf = name =>
  RECKONINGS.find(({ tradition, branch }) => [tradition, branch].includes(name));
const yearOf = (year, reckoning) => holyDaysBetween(`${year}-01-01`, `${year}-12-31`, reckoning);

// Dates from vacanza/holidays (MIT).
test.each([
  ['western', 'ashWednesday', '2027-02-10'],
  ['orthodox', 'pascha', '2027-05-02'],
  ['oldCalendar', 'christmas', '2028-01-07'],
  ['judaism', 'purim', '2027-03-23'],
  ['judaism', 'yomKippur', '2028-09-30'],
  ['islam', 'eidAlFitr', '2027-03-09'],
  ['hinduism', 'holi', '2027-03-23'],
  ['hinduism', 'diwali', '2028-10-17'],
  ['hinduism', 'ramNavami', '2032-04-19'],
  ['hinduism', 'janmashtami', '2034-09-06'],
  ['hinduism', 'vasantPanchami', '2035-02-12'],
  ['sikhism', 'vaisakhi', '2028-04-13'],
  ['southeastAsian', 'maghaPuja', '2027-02-21'],
  ['southeastAsian', 'asalhaPuja', '2030-07-14'],
  ['southeastAsian', 'vesak', '2042-05-04'],
  ['eastAsian', 'buddhasBirthday', '2028-05-02'],
  ['chinese', 'lunarNewYear', '2027-02-06'],
  ['shinto', 'shunkiKoreisai', '2027-03-21'],
])('%s keeps %s on %s', (name, id, date) => {
  expect(holyDaysBetween(date, date, reckoningOf(name))).toContainEqual(
    expect.objectContaining({ id, date }),
  );
});

test('a year holds the dates of every branch', () => {
  const datesOf = (tradition, ids) =>
    holyDaysIn(2027, tradition).flatMap(({ id, date }) => (ids.includes(id) ? date : []));
  expect(datesOf('christianity', ['easter', 'pascha'])).toEqual(['2027-03-28', '2027-05-02']);
  expect(datesOf('judaism', ['simchatTorah'])).toEqual(['2027-10-23', '2027-10-24']);
  expect(datesOf('islam', ['eidAlFitr'])).toEqual(['2027-03-09', '2027-03-10']);
});

test.each(RECKONINGS)('$tradition ($branch) skips and doubles no day up to 2050', reckoning => {
  const days = holyDaysBetween('2024-01-01', '2050-12-31', reckoning);
  const lastSeen = {};
  for (const { id, date, lastDate } of days) {
    const gap = daysBetween(lastSeen[id] ?? addDays(date, -365), date);
    const length = daysBetween(date, lastDate);
    expect({ id, date, sound: gap > 170 && gap < 390 && length >= 0 && length < 125 }).toEqual({
      id,
      date,
      sound: true,
    });
    lastSeen[id] = date;
  }
  expect(Object.keys(lastSeen).length).toBeGreaterThan(3);
  expect(Object.values(lastSeen).filter(date => date < '2049-12')).toEqual([]);
});

test('any stretch of dates gives just the days that touch it', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...RECKONINGS),
      fc.constantFrom(...HIJRI_SHIFTS),
      fc.constantFrom(...YEARS),
      fc.nat(364),
      fc.nat(40),
      (whose, hijriShift, year, day, length) => {
        const reckoning = { ...whose, hijriShift };
        const first = addDays(`${year}-01-01`, day);
        const last = addDays(first, length);
        const wider = holyDaysBetween(addDays(first, -400), last, reckoning);
        expect(holyDaysBetween(first, last, reckoning)).toEqual(
          wider.filter(({ lastDate }) => lastDate >= first),
        );
      },
    ),
  );
});

test('Advent begins on a Sunday, and only Yom Kippur’s fast falls on Shabbat', () => {
  const weekdaysOf = (name, pattern) =>
    new Set(
      YEARS.flatMap(year => yearOf(year, reckoningOf(name)))
        .filter(({ id }) => pattern.test(id))
        .map(({ date }) => weekdayOf(date)),
    );
  expect(weekdaysOf('western', /advent/)).toEqual(new Set([0]));
  expect(weekdaysOf('judaism', /^fast|tishaBav|Tevet/)).not.toContain(6);
  expect(weekdaysOf('judaism', /yomKippur/)).toContain(6);
});

test('2030 has two Ramadans, and a year beyond the tables has no dates rather than wrong ones', () => {
  expect(yearOf(2030, reckoningOf('islam')).filter(({ id }) => id === 'ramadan')).toHaveLength(2);
  expect([...holyDaysIn(2090, 'islam'), ...holyDaysIn(2090, 'hinduism')]).toEqual([]);
});

test.each([
  ['christianity', 'RS', null, 'oldCalendar'],
  ['christianity', 'RS', 'western', 'western'],
  ['judaism', null, 'from a later release', 'diaspora'],
  ['shinto', 'JP', null, null],
])('%s in %s, having chosen %s, follows %s', (tradition, country, chosen, branch) => {
  expect(branchFor(tradition, country, chosen)).toBe(branch);
});

test.each([
  ['western', '2027-01-20', 'day', []],
  ['western', '2027-02-09', 'day', ['ashWednesday 0']],
  ['western', '2027-03-23', 'day', ['holyWeek 3']],
  ['western', '2027-03-26', 'day', ['goodFriday 1', 'holySaturday 0']],
  ['judaism', '2027-12-24', 'day', ['hanukkah 0']],
  ['judaism', '2027-12-24', 'evening', ['hanukkah 1']],
  ['judaism', '2028-01-01', 'day', ['hanukkah 8']],
  ['judaism', '2028-01-01', 'evening', []],
  ['judaism', '2027-05-24', 'evening', ['lagBaomer 1', 'omer 33']],
  ['judaism', '2027-03-22', 'evening', ['purim 1']],
  ['islam', '2027-03-05', 'evening', ['laylatAlQadr 1', 'ramadan 27']],
  ['islam', '2027-03-08', 'evening', ['eidAlFitr 1']],
])('Today for %s on %s, by %s', (name, date, time, expected) => {
  const days = holyDaysBetween(date, addDays(date, 1), reckoningOf(name));
  const highlights = highlightsOn(date, addDays(date, time === 'evening' ? 1 : 0), days);
  expect(highlights.map(({ day, number }) => `${day.id} ${number}`)).toEqual(expected);
});
