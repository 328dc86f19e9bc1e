import { setImmediate as nextTurn } from 'node:timers/promises';
import { loadStandings } from './watchBoard';

test('standings that answer after a newer read has begun change nothing', async () => {
  const dispatch = jest.fn();
  const backend = { call: async () => ({ top: [], own: { rank: 9 } }) };
  const stop = loadStandings('today')({ next() {} })(dispatch, () => {}, { backend });
  stop();
  await nextTurn();
  expect(dispatch).not.toHaveBeenCalled();
});
