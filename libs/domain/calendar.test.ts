import fc from 'fast-check';
import { daysPrayedIn, monthsOfYear, stretchesOf, weeksOf } from './calendar';
import { dayStatus, logOn } from './history';
import { addMonths, datesOfMonth, weekdayOf } from './localDate';

const anyMonth = fc.nat(47).map(index => addMonths('2023-01', index));

test('a month’s weeks hold each of its dates once, under its weekday', () =>
  fc.assert(
    fc.property(anyMonth, fc.nat(6), (month, firstWeekday) => {
      const cells = weeksOf(month, firstWeekday).flat();
      expect(cells.filter(Boolean)).toEqual(datesOfMonth(month));
      expect(
        cells.filter((date, index) => date && weekdayOf(date) !== (firstWeekday + index) % 7),
      ).toEqual([]);
    }),
  ));

test('a year’s count agrees with counting its dates', () => {
  const marks = fc.array(fc.constantFrom('p', 'g', '.'), { maxLength: 600, size: 'max' });
  fc.assert(
    fc.property(anyMonth, marks, (month, days) => {
      const history = { start: '2024-02-20', days: days.join('') };
      const months = monthsOfYear(month);
      const prayed = months.flatMap(datesOfMonth).filter(date => logOn(history, date) === 'prayed');
      expect(daysPrayedIn(history, months)).toBe(prayed.length);
    }),
    { numRuns: 30 },
  );
});

test('stretches run to the end of the row', () =>
  expect(stretchesOf([true, false, false, true, true, true])).toEqual([
    { from: 0, to: 0 },
    { from: 3, to: 5 },
  ]));

test('a rest day is never missed, and a prayer on one still shows', () => {
  const circumstances = { today: '2027-01-03', joinedOn: '2027-01-01', isRestDay: () => true };
  const statuses = ['2027-01-01', '2027-01-02', '2027-01-03'].map(date =>
    dayStatus({ start: '2027-01-01', days: 'p' }, date, circumstances),
  );
  expect(statuses).toEqual(['prayed', 'rest', 'rest']);
});
