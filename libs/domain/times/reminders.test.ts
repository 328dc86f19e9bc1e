import fc from 'fast-check';
import { EMPTY_HISTORY, withLog } from '../history';
import { DAY_MS, HOUR_MS } from '../localDate';
import { PRAYERS } from './calculation';
import { MOST_REMINDERS, planReminders } from './reminders';

const OSLO = { name: 'Oslo', country: 'NO', lat: 59.91, lon: 10.75, timeZone: 'Europe/Oslo' };

const WISHES = {
  remindAt: '20:00',
  phoneZone: 'Europe/London',
  memberZone: 'Europe/London',
  history: EMPTY_HISTORY,
  alerts: [],
  place: OSLO,
  calculation: { method: 'MWL' },
};

const plan = (now, wishes) => planReminders({ ...WISHES, ...wishes }, new Date(now).getTime());
const firstTimes = (planned, count) =>
  planned.slice(0, count).map(({ at }) => new Date(at).toISOString().slice(5, 16));

test('the daily reminder alone covers 64 days, and the last one knows it', () => {
  const planned = plan('2027-01-01T12:00Z');
  expect(planned).toHaveLength(64);
  expect(planned.filter(reminder => reminder.isLast)).toMatchObject([{ id: 'daily:2027-03-05' }]);
});

test('a marked day is silent', () => {
  const history = withLog(EMPTY_HISTORY, '2027-01-01', 'prayed');
  expect(firstTimes(plan('2027-01-01T12:00Z', { history }), 1)).toEqual(['01-02T20:00']);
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
])('the daily reminder %s', (_what, remindAt, date, expected) => {
  expect(firstTimes(plan(date, { remindAt }), 2)).toEqual(expected);
});

test('an Isha after midnight is still announced', () => {
  const [first] = plan('2027-06-21T22:05Z', { remindAt: null, alerts: ['isha'] });
  expect(first).toMatchObject({ id: 'isha:2027-06-21', at: Date.parse('2027-06-21T22:12Z') });
});

test('alerts with no place plan nothing, and take nothing from the daily reminder', () => {
  const placeless = { alerts: PRAYERS, place: null };
  expect(plan('2027-01-01', { ...placeless, remindAt: null })).toEqual([]);
  expect(plan('2027-01-01', placeless)).toEqual(plan('2027-01-01'));
});

test('any mix fills the phone’s limit with distinct future reminders, each kind for over nine days', () => {
  const instants = fc.nat(365 * 24).map(hours => Date.parse('2027-01-01') + hours * HOUR_MS);
  const times = fc.constantFrom(null, '00:00', '06:30', '23:59');
  fc.assert(
    fc.property(
      instants,
      times,
      fc.subarray([...PRAYERS], { minLength: 1 }),
      (now, remindAt, alerts) => {
        const planned = plan(now, { remindAt, alerts });
        expect(planned).toHaveLength(MOST_REMINDERS);
        expect(new Set(planned.map(({ id }) => id)).size).toBe(MOST_REMINDERS);
        expect(new Set(planned.map(({ prayer }) => prayer))).toEqual(
          new Set(remindAt ? [null, ...alerts] : alerts),
        );
        for (const { at, isLast } of planned) {
          expect(at).toBeGreaterThan(isLast ? now + 9 * DAY_MS : now);
        }
      },
    ),
  );
});
