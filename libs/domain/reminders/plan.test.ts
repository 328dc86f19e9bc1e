import fc from 'fast-check';
import { EMPTY_HISTORY, withLog } from '../history';
import { DAY_MS, HOUR_MS, localDateAt, MINUTE_MS, weekdayOf } from '../localDate';
import { restCalendarOf } from '../rest/restDays';
import { MOMENTS } from '../schedule/moment';
import { sabbathsBetween } from '../schedule/sabbath';
import { MOST_REMINDERS, planReminders, upcomingReminders } from './plan';
import { dailyTimesOf, EVERY_DAY } from './settings';

const OSLO = { name: 'Oslo', country: 'NO', lat: 59.91, lon: 10.75, timeZone: 'Europe/Oslo' };
const LONDON = { name: 'London', country: 'GB', lat: 51.51, lon: -0.13, timeZone: 'Europe/London' };

const at = (...times) => times.map(time => ({ at: time, weekdays: EVERY_DAY }));
const inPlace = place => ({
  place,
  calculation: { method: 'MWL' },
  hijriShift: 0,
  inIsrael: false,
});
const alertsFor = (ids, value = true) => Object.fromEntries(ids.map(id => [id, value]));
const resting = choice => restCalendarOf([{ from: '2027-01-01', madeAt: 0, ...choice }]);

const WISHES = {
  times: at('20:00'),
  phoneZone: 'Europe/London',
  memberZone: 'Europe/London',
  history: EMPTY_HISTORY,
  alerts: {},
  schedules: ['islam'],
  circumstances: inPlace(OSLO),
  rest: [],
  sabbath: null,
};

const jewishIn = place => ({
  phoneZone: place.timeZone,
  memberZone: place.timeZone,
  schedules: ['judaism'],
  circumstances: inPlace(place),
  sabbath: { place, timeZone: place.timeZone, inIsrael: false },
});

const plan = (now, wishes) => planReminders({ ...WISHES, ...wishes }, new Date(now).getTime());
const firstTimes = (planned, count) =>
  planned.slice(0, count).map(one => new Date(one.at).toISOString().slice(5, 16));
const instants = fc.nat(365 * 24).map(hours => Date.parse('2027-01-01') + hours * HOUR_MS);

test('one daily reminder leaves iOS a place for the timer, and the last one knows it', () => {
  const planned = plan('2027-01-01T12:00Z');
  expect(planned).toHaveLength(63);
  expect(firstTimes(planned.filter(one => one.isLast))).toEqual(['03-04T20:00']);
});

test('a marked day is silent', () => {
  const history = withLog(EMPTY_HISTORY, '2027-01-01', 'prayed');
  expect(firstTimes(plan('2027-01-01T12:00Z', { history }), 1)).toEqual(['01-02T20:00']);
});

test('an overdue reminder stays in the plan until its day ends', () => {
  expect(firstTimes(plan('2027-01-01T23:59Z'), 1)).toEqual(['01-01T20:00']);
  expect(firstTimes(plan('2027-01-02T00:00Z'), 1)).toEqual(['01-02T20:00']);
});

test('each time rings on its own weekdays, and two that agree ring once', () => {
  const times = [...at('20:00'), { at: '07:00', weekdays: [0] }, { at: '20:00', weekdays: [6] }];
  expect(firstTimes(plan('2027-01-02', { times }), 4)).toEqual([
    '01-02T20:00',
    '01-03T07:00',
    '01-03T20:00',
    '01-04T20:00',
  ]);
});

test('a time that the first release stored or changed is the first daily time', () => {
  expect(dailyTimesOf({ remindAt: '09:30', dailyTimes: [] })).toEqual(at('09:30'));
  expect(dailyTimesOf({ remindAt: '09:30', dailyTimes: at('07:00', '21:00') })).toEqual(
    at('09:30', '21:00'),
  );
});

test('abroad it rings by the phone’s clock, about the day in the member’s own zone', () => {
  const history = withLog(EMPTY_HISTORY, '2027-01-02', 'prayed');
  const planned = plan('2027-01-02T01:00Z', { history, phoneZone: 'America/Los_Angeles' });
  expect(firstTimes(planned, 2)).toEqual(['01-03T04:00', '01-04T04:00']);
});

test.each([
  ['keeps its hour when summer time starts', '20:00', '2027-03-27', ['03-27T20:00', '03-28T19:00']],
  ['still rings in a skipped hour', '01:30', '2027-03-28', ['03-28T01:30', '03-29T00:30']],
  ['rings once in a repeated hour', '01:30', '2027-10-31', ['10-31T00:30', '11-01T01:30']],
])('the daily reminder %s', (_what, time, date, expected) => {
  expect(firstTimes(plan(date, { times: at(time) }), 2)).toEqual(expected);
});

test('an Isha after midnight is still announced', () => {
  const [first] = plan('2027-06-21T22:05Z', { times: [], alerts: { isha: true } });
  expect(first).toMatchObject({
    moment: { date: '2027-06-21' },
    at: Date.parse('2027-06-21T22:12Z'),
  });
});

test('each alert comes its own number of minutes ahead', () => {
  const planned = plan('2027-02-10', {
    times: [],
    alerts: { fajr: 45, asr: false, maghrib: true },
  });
  expect(
    planned.slice(0, 2).map(one => [one.moment.meal, (one.moment.at - one.at) / MINUTE_MS]),
  ).toEqual([
    ['suhoor', 45],
    ['iftar', 0],
  ]);
});

test('alerts with no place, or of another schedule, take nothing from the daily reminder', () => {
  const alerts = alertsFor(MOMENTS.islam);
  expect(plan('2027-01-01', { alerts, circumstances: null })).toEqual(plan('2027-01-01'));
  expect(plan('2027-01-01', { alerts, schedules: ['shinto'] })).toEqual(plan('2027-01-01'));
});

test('any mix in any tradition fits the phone, with distinct reminders of each kind for over nine days', () => {
  const mixes = fc
    .constantFrom(...Object.keys(MOMENTS))
    .chain(one => fc.tuple(fc.constant(one), fc.subarray([...MOMENTS[one]], { minLength: 1 })));
  const times = fc.constantFrom([], at('00:00'), at('06:30'), at('23:59'));
  fc.assert(
    fc.property(instants, times, mixes, (now, daily, [schedule, ids]) => {
      const wishes = { ...WISHES, times: daily, schedules: [schedule], alerts: alertsFor(ids) };
      const planned = plan(now, wishes);
      const names = planned.map(one => one.moment?.id ?? 'daily');
      expect(planned.length).toBeLessThanOrEqual(MOST_REMINDERS);
      expect(new Set(planned.map((one, index) => names[index] + one.at)).size).toBe(planned.length);
      expect(new Set(names)).toEqual(new Set(daily.length > 0 ? ['daily', ...ids] : ids));
      expect(planned.filter(one => one.expiresAt <= Math.max(now, one.at))).toEqual([]);
      expect(planned.filter(one => one.isLast && one.at < now + 9 * DAY_MS)).toEqual([]);
      const future = planned.map(one => one.at).filter(time => time > now);
      expect(upcomingReminders(wishes, now, 1)[0].at).toBe(Math.min(...future));
    }),
    { numRuns: 40 },
  );
});

describe('rest days', () => {
  const alerts = alertsFor(MOMENTS.islam, 15);
  const datesOf = planned => [...new Set(planned.map(one => localDateAt(one.at, 'Europe/London')))];

  test('a weekly one has neither reminders nor alerts', () => {
    const planned = plan('2027-01-01', {
      alerts,
      rest: resting({ kind: 'weekly', weekdays: [0, 3] }),
    });
    expect(new Set(datesOf(planned).map(weekdayOf))).toEqual(new Set([1, 2, 4, 5, 6]));
  });

  test('they return by themselves after a pause of some days, and not during an open one', () => {
    const pausing = days =>
      plan('2027-01-01T08:00Z', { alerts, rest: resting({ kind: 'pause', days }) });
    expect(datesOf(pausing(7)).sort()[0]).toBe('2027-01-08');
    expect(pausing(null)).toEqual([]);
  });
});

describe('Shabbat and festivals', () => {
  const wishes = jewishIn(LONDON);

  test('the reminders that Shabbat holds back become one on Saturday night', () => {
    const [{ until }] = sabbathsBetween('2027-01-09', '2027-01-09', wishes.sabbath);
    const planned = plan('2027-01-09', { ...wishes, times: at('07:00', '12:00') });
    expect(planned.slice(0, 2)).toMatchObject([
      { at: until + 20 * MINUTE_MS, afterSabbath: true },
      { at: Date.parse('2027-01-10T07:00Z') },
    ]);
  });

  test('Friday evening is silent, and a reminder that is due on Saturday night is the only one', () => {
    const planned = plan('2027-01-08', { ...wishes, times: at('07:00', '20:00') });
    expect(firstTimes(planned, 3)).toEqual(['01-08T07:00', '01-09T20:00', '01-10T07:00']);
  });

  test('a festival that runs into Shabbat is one silence', () => {
    const planned = plan('2027-04-21', { ...wishes, times: at('09:00') });
    expect(firstTimes(planned, 3).map(time => time.slice(0, 8))).toEqual([
      '04-21T08',
      '04-24T20',
      '04-25T08',
    ]);
  });

  test('candle lighting is announced ahead, and the end of Shabbat only once it has come', () => {
    const alerts = alertsFor(MOMENTS.judaism, 10);
    const planned = plan('2027-01-08T11:30Z', { ...wishes, times: [], alerts });
    expect(
      planned.slice(0, 5).map(one => `${one.moment.id} ${(one.moment.at - one.at) / MINUTE_MS}`),
    ).toEqual(['mincha 10', 'candles 10', 'havdalah 0', 'maariv 0', 'shacharit 10']);
  });

  test('at any latitude, nothing rings between candle lighting and nightfall', () => {
    const places = fc.integer({ min: -60, max: 75 }).map(lat => ({ ...LONDON, lat }));
    fc.assert(
      fc.property(instants, places, fc.constantFrom(true, 60), (now, place, lead) => {
        const there = jewishIn(place);
        const alerts = alertsFor(MOMENTS.judaism, lead);
        const planned = plan(now, { ...there, alerts, times: at('00:30', '17:00', '22:00') });
        const [first, last] = [-3, 70].map(days => localDateAt(now + days * DAY_MS, 'UTC'));
        for (const { from, until } of sabbathsBetween(first, last, there.sabbath)) {
          expect(planned.filter(one => from < one.at && one.at < until)).toEqual([]);
        }
        expect(planned).toHaveLength(MOST_REMINDERS);
      }),
      { numRuns: 25 },
    );
  });
});
