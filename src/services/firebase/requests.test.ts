import { orderedRequests } from './requests';

jest.useFakeTimers();

test('a request that was given up on still lands before the one that undoes it', async () => {
  const inOrder = orderedRequests();
  const landed = [];
  const landing = (value, delay) => () =>
    new Promise(resolve => setTimeout(resolve, delay)).then(() => landed.push(value));

  const stalled = inOrder(landing('on', 20_000)).catch(error => error.reason);
  await jest.advanceTimersByTimeAsync(16_000);
  expect(await stalled).toBe('timeout');

  const undone = inOrder(landing('off', 10));
  await jest.advanceTimersByTimeAsync(5_000);
  await undone;
  expect(landed).toEqual(['on', 'off']);
});
