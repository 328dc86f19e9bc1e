import fc from 'fast-check';
import { MAX_ACTIVITY, withEntry } from './activity';

test('in whatever order and however often entries arrive, the latest are kept once each', () => {
  const entries = Array.from({ length: MAX_ACTIVITY + 10 }, (_, age) => ({
    id: `entry${age}`,
    createdAt: 1000 - age,
  }));
  const arrivals = fc.shuffledSubarray([...entries, ...entries], { minLength: 2 * entries.length });
  fc.assert(
    fc.property(arrivals, order =>
      expect(order.reduce(withEntry, [])).toEqual(entries.slice(0, MAX_ACTIVITY)),
    ),
  );
});
