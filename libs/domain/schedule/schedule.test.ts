import fc from 'fast-check';
import { addDays, HOUR_MS, localDateAt, MINUTE_MS, startOfDate, wallClockAt } from '../localDate';
import { TRADITIONS } from '../member';
import { zmanimOn } from '../zmanim';
import { dueAt, momentsAround, nextMoment, scheduleOf, turnedDateAt } from '.';
import { MOMENTS } from './moment';
import { sabbathsBetween } from './sabbath';

const LONDON = { lat: 51.5072, lon: -0.1167, timeZone: 'Europe/London' };
const OSLO = { lat: 59.9139, lon: 10.7522, timeZone: 'Europe/Oslo' };
const REYKJAVIK = { lat: 64.15, lon: -21.94, timeZone: 'Atlantic/Reykjavik' };

const at = (place, changes) => ({
  place,
  calculation: { method: 'MWL' },
  hijriShift: 0,
  inIsrael: false,
  ...changes,
});
const clock = (instant, { timeZone } = LONDON) =>
  wallClockAt(instant, timeZone).format('ddd HH:mm');
const ascending = numbers => [...numbers].sort((a, b) => a - b);

function around(time, tradition, place = LONDON) {
  const now = Date.parse(time);
  return [momentsAround(localDateAt(now, place.timeZone), tradition, at(place)), now];
}

const anyDate = fc.integer({ min: 0, max: 14 * 365 }).map(days => addDays('2027-01-01', days));
const anywhere = fc
  .tuple(
    fc.integer({ min: -9000, max: 9000 }),
    fc.constantFrom(
      LONDON,
      OSLO,
      { lon: 76, timeZone: 'Asia/Shanghai' },
      { lon: -165.4, timeZone: 'America/Nome' },
      { lon: -171.77, timeZone: 'Pacific/Apia' },
      { lon: 178.44, timeZone: 'Pacific/Fiji' },
    ),
  )
  .map(([hundredths, place]) => ({ ...place, lat: hundredths / 100 }));

describe('all year at any latitude', () => {
  test.each(TRADITIONS)('%s has its daily moments, in order, and always a next one', tradition => {
    fc.assert(
      fc.property(anyDate, anywhere, fc.integer({ min: 0, max: 22 }), (date, place, hour) => {
        const moments = scheduleOf(tradition)(date, at(place));
        const isDaily = id => id !== 'candles' && id !== 'havdalah';
        expect(moments.map(({ id }) => id).filter(isDaily)).toEqual(
          MOMENTS[tradition].filter(isDaily),
        );
        const minutes = moments.map(moment => moment.at / MINUTE_MS);
        expect(minutes).toEqual(ascending(minutes.filter(Number.isInteger)));

        const now = startOfDate(date, place.timeZone) + hour * HOUR_MS;
        const next = nextMoment(momentsAround(date, tradition, at(place)), now);
        expect(dueAt(next, now) - now).toBeGreaterThan(0);
        expect(dueAt(next, now) - now).toBeLessThanOrEqual(24 * HOUR_MS);
      }),
    );
  });

  test('the zmanim that exist are in order, around the date’s own midday', () => {
    fc.assert(
      fc.property(anyDate, anywhere, (date, place) => {
        const zmanim = zmanimOn(date, place);
        const times = Object.values({ ...zmanim, candles: null }).filter(time => time !== null);
        expect(times).toEqual(ascending(times.filter(Number.isFinite)));
        expect(zmanim.midday ? localDateAt(zmanim.midday, place.timeZone) : date).toBe(date);
      }),
      { numRuns: 1000 },
    );
  });

  test('every week has a Sabbath, from the schedule’s candles to its Havdalah', () => {
    fc.assert(
      fc.property(anyDate, anywhere, fc.boolean(), (date, place, inIsrael) => {
        const timeOf = (id, day) =>
          scheduleOf('judaism')(day, at(place, { inIsrael })).find(moment => moment.id === id).at;
        const spans = sabbathsBetween(date, addDays(date, 6), { place, inIsrael });
        expect(spans).not.toEqual([]);
        for (const { firstDate, lastDate, from, until } of spans) {
          expect(from).toBe(timeOf('candles', addDays(firstDate, -1)));
          expect(until).toBe(timeOf('havdalah', lastDate));
          expect(from).toBeLessThan(zmanimOn(addDays(firstDate, -1), place).sunset ?? until);
          expect(until).toBeGreaterThanOrEqual(zmanimOn(lastDate, place).nightfall ?? from);
        }
      }),
      { numRuns: 300 },
    );
  });
});

test.each([
  ['islam', '2027-01-15T22:00Z', { name: 'fajr', date: '2027-01-16' }],
  ['islam', '2027-01-14T07:00Z', { name: 'dhuhr' }],
  ['islam', '2027-01-15T07:00Z', { id: 'dhuhr', name: 'jumuah' }],
  ['judaism', '2027-01-15T09:00Z', { name: 'shacharit', date: '2027-01-15' }],
  ['judaism', '2027-01-15T14:00Z', { name: 'candles' }],
  ['judaism', '2027-01-16T16:45Z', { name: 'havdalah' }],
  ['christianity', '2027-01-15T14:00Z', { name: 'vespers' }],
  ['sikhism', '2027-01-15T23:00Z', { name: 'amritVela', date: '2027-01-16' }],
])('the next moment of %s in London at %s', (tradition, time, expected) => {
  expect(nextMoment(...around(time, tradition))).toMatchObject(expected);
});

test('an Isha after midnight is still the next prayer', () => {
  expect(nextMoment(...around('2027-06-21T22:05Z', 'islam', OSLO))).toMatchObject({
    id: 'isha',
    date: '2027-06-21',
  });
});

test.each([
  ['islam', '2027-02-07T16:55Z', '2027-02-07', LONDON],
  ['islam', '2027-02-07T17:05Z', '2027-02-08', LONDON],
  ['islam', '2027-06-22T00:01Z', '2027-06-21', REYKJAVIK],
  ['judaism', '2027-02-07T17:30Z', '2027-02-07', LONDON],
  ['judaism', '2027-02-07T18:00Z', '2027-02-08', LONDON],
])('the day of %s at %s is that of %s', (tradition, time, date, place) => {
  expect(turnedDateAt(...around(time, tradition, place))).toBe(date);
});

test.each([
  [0, '2027-02-08', '2027-03-08'],
  [-1, '2027-02-09', '2027-03-09'],
  [2, '2027-02-06', '2027-03-06'],
])('adjusted by %i, the fasts run from %s to %s', (hijriShift, first, last) => {
  const mealsOn = date =>
    scheduleOf('islam')(date, at(LONDON, { hijriShift })).flatMap(({ meal }) => meal ?? []);
  const fast = ['suhoor', 'iftar'];
  expect([addDays(first, -1), first, last, addDays(last, 1)].map(mealsOn)).toEqual([
    [],
    fast,
    fast,
    [],
  ]);
});

describe('Passover 2027, which begins on a Thursday', () => {
  const daysOf = inIsrael =>
    sabbathsBetween('2027-04-22', '2027-04-24', { place: LONDON, inIsrael }).map(span => [
      span.firstDate,
      span.lastDate,
    ]);

  test('runs on into Shabbat in the diaspora, and not in Israel', () => {
    expect(daysOf(false)).toEqual([['2027-04-22', '2027-04-24']]);
    expect(daysOf(true)).toEqual([
      ['2027-04-22', '2027-04-22'],
      ['2027-04-24', '2027-04-24'],
    ]);
  });

  test('lights the second night’s candles after dark, and Friday’s before sunset', () => {
    const candlesOn = date =>
      scheduleOf('judaism')(date, at(LONDON)).find(({ id }) => id === 'candles').at;
    expect(candlesOn('2027-04-22')).toBeGreaterThan(zmanimOn('2027-04-22', LONDON).nightfall);
    expect(candlesOn('2027-04-23')).toBeLessThan(zmanimOn('2027-04-23', LONDON).sunset);
  });
});

test.each([
  ['no place', null, ['Fri 15:00', 'Sat 23:00']],
  ['no nightfall', OSLO, ['Fri 22:24', 'Sun 01:19']],
])('with %s, Shabbat is an estimate', (_lack, place, times) => {
  const [span] = sabbathsBetween('2027-06-19', '2027-06-19', { place, timeZone: OSLO.timeZone });
  expect([clock(span.from, OSLO), clock(span.until, OSLO)]).toEqual(times);
  expect(span.estimated).toBe(true);
});
