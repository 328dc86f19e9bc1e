import fc from 'fast-check';
import { logOn } from '../history';
import { addDays, weekdayOf } from '../localDate';
import { streakOf } from '../streak';
import { withRestChange } from './changes';
import { isRestDay, restCalendarOf, restChoicesOn, runAcrossRest } from './restDays';

const START = '2027-01-01';
const day = index => addDays(START, index);
const DATES = Array.from({ length: 45 }, (_, index) => day(index));

const calendarOf = changes => restCalendarOf(changes.reduce(withRestChange, []));
const restDaysOf = (changes, dates = DATES) =>
  dates.filter(date => isRestDay(calendarOf(changes), date));

const choices = fc.oneof(
  fc.record({ kind: fc.constant('weekly'), weekdays: fc.subarray([0, 1, 2, 3, 4, 5, 6]) }),
  fc.record({ kind: fc.constant('pause'), days: fc.constantFrom(null, 0, 1, 7) }),
);
const changeLists = fc
  .array(fc.tuple(choices, fc.nat(30)), { maxLength: 8 })
  .map(made => made.map(([choice, on], madeAt) => ({ ...choice, from: day(on), madeAt })));
const histories = fc
  .array(fc.constantFrom('p', 'p', 'g', '.'), { maxLength: 30 })
  .map(marks => ({ start: START, days: `p${marks.join('')}p` }));

test('each date follows the latest choice of each kind that had begun by then', () => {
  fc.assert(
    fc.property(changeLists, changes => {
      const expected = DATES.filter(date => {
        const latest = kind => changes.findLast(one => one.kind === kind && one.from <= date);
        const pause = latest('pause');
        return (
          latest('weekly')?.weekdays.includes(weekdayOf(date)) ||
          (pause && (pause.days === null || date < addDays(pause.from, pause.days)))
        );
      });
      expect(restDaysOf(changes)).toEqual(expected);
    }),
  );
});

test('a change never rewrites the days before it', () => {
  fc.assert(
    fc.property(changeLists, choices, fc.nat(40), (changes, choice, on) => {
      const past = DATES.slice(0, on);
      const changed = [...changes, { ...choice, from: day(on), madeAt: 99 }];
      expect(restDaysOf(changed, past)).toEqual(restDaysOf(changes, past));
    }),
  );
});

test('changes can arrive in any order, and twice', () => {
  const arrivals = changeLists.chain(changes =>
    fc.tuple(
      fc.constant(changes),
      fc.shuffledSubarray([...changes, ...changes], { minLength: changes.length * 2 }),
    ),
  );
  fc.assert(
    fc.property(arrivals, ([changes, shuffled]) => {
      expect(shuffled.reduce(withRestChange, [])).toEqual(changes.reduce(withRestChange, []));
    }),
  );
});

test('a pause of three days says when it is over, and then is', () => {
  const calendar = calendarOf([{ kind: 'pause', days: 3, from: START, madeAt: 0 }]);
  expect(restChoicesOn(calendar, day(2)).pause).toEqual({ backOn: day(3) });
  expect(restChoicesOn(calendar, day(3)).pause).toBeNull();
});

test.each([
  ['israel', ['22', '24', '28']],
  ['diaspora', ['22', '23', '24', '28', '29']],
])('the rest days of Passover 2027 in %s', (calendar, expected) => {
  const week = Array.from({ length: 10 }, (_, index) => addDays('2027-04-21', index));
  const resting = restDaysOf([{ kind: 'sabbath', calendar, from: START, madeAt: 0 }], week);
  expect(resting.map(date => date.slice(8))).toEqual(expected);
});

test('with no rest days, the run is the streak', () => {
  fc.assert(
    fc.property(histories, fc.integer({ min: -1, max: 2 }), (history, daysLater) => {
      const today = day(history.days.length + daysLater);
      expect(runAcrossRest(history, [], today)).toBe(streakOf(history, today).current);
    }),
  );
});

test('the run counts the marked days since the last miss that was no rest day', () => {
  fc.assert(
    fc.property(histories, changeLists, fc.nat(5), (history, changes, daysLater) => {
      const today = day(history.days.length - 1 + daysLater);
      const resting = restDaysOf(changes);
      const lastMiss = DATES.findLast(d => d < today && !logOn(history, d) && !resting.includes(d));
      const marked = DATES.filter(date => date > (lastMiss ?? '') && logOn(history, date));
      expect(runAcrossRest(history, calendarOf(changes), today)).toBe(marked.length);
    }),
  );
});
