import fc from 'fast-check';
import { EMPTY_HISTORY, withLog } from '../history';
import { addDays, monthOf } from '../localDate';
import { withGraces } from './grace';

const START = '2027-01-20';
const lives = fc.array(fc.constantFrom('prays', 'prays', 'opens', 'away'), {
  minLength: 70,
  maxLength: 70,
});

function live(days, member) {
  return days.reduce((history, doing, index) => {
    const date = addDays(START, index);
    const logged = doing === 'prays' ? withLog(history, date, 'prayed') : history;
    return doing === 'away' ? logged : withGraces(logged, member, [{ date, at: Date.parse(date) }]);
  }, EMPTY_HISTORY);
}

test('a grace always follows a prayed day, at most once a month', () => {
  fc.assert(
    fc.property(lives, days => {
      const history = live(days, { premiumUntil: Infinity });
      const months = [...history.days.matchAll(/g/g)].map(({ index }) =>
        monthOf(addDays(history.start, index + 1)),
      );
      expect(history.days).not.toMatch(/(^|[g.])g/);
      expect(months).toEqual([...new Set(months)]);
    }),
  );
});

test('a single miss is left uncovered only in a month whose grace is gone', () => {
  fc.assert(
    fc.property(lives, days => {
      const history = live(days, { premiumUntil: Infinity });
      const chargedTo = index => monthOf(addDays(history.start, index + 1));
      for (const { index } of history.days.matchAll(/(?<=p)\.(?=p)/g)) {
        const earlier = history.days.lastIndexOf('g', index);
        expect(earlier >= 0 && chargedTo(earlier)).toBe(chargedTo(index));
      }
    }),
  );
});

test('a free member gets none', () => {
  fc.assert(
    fc.property(lives, days => expect(live(days, { premiumUntil: null }).days).not.toContain('g')),
  );
});
