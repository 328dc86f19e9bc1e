import fc from 'fast-check';
import { EMPTY_HISTORY, logOn, withLog } from '../history';
import { addDays, DAY_MS, localDateAt } from '../localDate';
import { streakOf } from '../streak';
import { membersAt, rosterEntryOf, tallyOf } from './roster';

const ZONES = [
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
  'Asia/Kathmandu',
  'America/Santiago',
  'Europe/London',
];

test('with no further write, a group sees just what the member sees on their own date', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...ZONES),
      fc.integer({ min: Date.UTC(2026, 0), max: Date.UTC(2028, 0) }),
      fc.array(fc.tuple(fc.nat(8), fc.constantFrom('prayed', 'grace'))),
      fc.nat(3 * DAY_MS),
      (timeZone, writtenAt, logs, later) => {
        const history = logs.reduce(
          (built, [daysAgo, kind]) =>
            withLog(built, addDays(localDateAt(writtenAt, timeZone), -daysAgo), kind),
          EMPTY_HISTORY,
        );
        const roster = { ana: rosterEntryOf({ displayName: 'Ana', timeZone }, history) };
        const today = localDateAt(writtenAt + later, timeZone);
        expect(membersAt(roster, writtenAt + later, [])).toMatchObject([
          {
            status: logOn(history, today) ? 'prayedToday' : 'notYet',
            streak: streakOf(history, today).current,
          },
        ]);
      },
    ),
    { numRuns: 300 },
  );
});

test('a day ends on the stroke of the member’s midnight', () => {
  const ana = rosterEntryOf(
    { displayName: 'Ana', timeZone: 'Asia/Kathmandu' },
    { start: '2026-03-01', days: 'pp' },
  );
  const midnight = Date.parse('2026-03-02T18:15Z');
  expect(membersAt({ ana }, midnight - 1, [])).toMatchObject([
    { status: 'prayedToday', streak: 2 },
  ]);
  expect(membersAt({ ana }, midnight, [])).toMatchObject([{ status: 'notYet', streak: 2 }]);
  expect(membersAt({ ana }, midnight + DAY_MS, [])).toMatchObject([{ streak: 0 }]);
});

test('those who prayed come first, and a blocked person last, hidden and uncounted', () => {
  const entry = (displayName, streak, prayed) => ({
    displayName,
    streak,
    prayedUntil: prayed ? 2 : 0,
    streakUntil: 2,
  });
  const roster = {
    a: entry('Waiting', 90, false),
    b: entry('Blocked', 50, true),
    c: entry('Zara', 3, true),
    d: entry('élodie', 3, true),
    e: entry('Steady', 9, true),
    f: entry('Zara Ali', 3, true),
  };
  const members = membersAt(roster, 1, ['b']);
  expect(members.map(member => member.displayName)).toEqual([
    'Steady',
    'élodie',
    'Zara',
    'Zara Ali',
    'Waiting',
    'Blocked',
  ]);
  expect(members.at(-1)).toMatchObject({ status: 'blocked', streak: 0 });
  expect(tallyOf(members)).toEqual({ prayed: 4, total: 5 });
});
