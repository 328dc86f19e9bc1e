import fc from 'fast-check';
import { correctTimes, likelyOffset, measureOffset } from './clock';
import { DAY_MS, MINUTE_MS } from './localDate';

const START = Date.parse('2027-01-01');
const errors = fc.integer({ min: -START, max: 3650 * DAY_MS });
const moments = fc
  .array(fc.integer({ min: START, max: START + 30 * DAY_MS }), { minLength: 1 })
  .map(times => times.sort((a, b) => a - b));
const END = START + 30 * DAY_MS;

test('a right clock is left alone however slow the answer, and a wrong one is measured to the round trip', () => {
  fc.assert(
    fc.property(errors, fc.nat(7000), fc.nat(7000), (error, there, back) => {
      const trip = wrongBy => ({
        sentAt: START - there + wrongBy,
        receivedAt: START + back + wrongBy,
      });
      expect(measureOffset(trip(0), START, 500)).toBe(0);
      expect(Math.abs(measureOffset(trip(error), START, 0) + error)).toBeLessThanOrEqual(9000);
    }),
  );
});

test('the time never goes back past the last check', () => {
  fc.assert(
    fc.property(errors, errors, (error, offset) => {
      const phoneTime = START + error;
      const now = phoneTime + likelyOffset(phoneTime, { offset, checkedAt: START });
      expect(now).toBeGreaterThanOrEqual(START - MINUTE_MS);
    }),
  );
});

test('a clock that was at 1970 is believed again once it is put right', () => {
  expect(likelyOffset(START + DAY_MS, { offset: START, checkedAt: START })).toBe(0);
});

test('times noted under a steady error are restored exactly', () => {
  fc.assert(
    fc.property(moments, errors, (times, error) => {
      const noted = times.map(at => ({ at: at + error, offset: 0, checkedAt: START }));
      expect(correctTimes(noted, { offset: -error, checkedAt: END })).toEqual(times);
    }),
  );
});

test('with the error unknown, times keep their spacing and land between the two checks', () => {
  fc.assert(
    fc.property(moments, fc.integer({ min: 31 * DAY_MS, max: 999 * DAY_MS }), (times, error) => {
      const noted = times.map(at => ({ at: at + error, offset: 0, checkedAt: START }));
      const corrected = correctTimes(noted, { offset: 0, checkedAt: END });
      expect(new Set(corrected.map((at, index) => at - times[index])).size).toBe(1);
      expect(corrected.every(at => at >= START && at <= END)).toBe(true);
    }),
  );
});
