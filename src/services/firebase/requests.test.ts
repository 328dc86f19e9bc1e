import { orderedRequests } from './requests';

jest.useFakeTimers();

let inOrder, landed;
beforeEach(() => {
  inOrder = orderedRequests();
  landed = [];
});

const send = (value, delay) =>
  inOrder(() =>
    new Promise(resolve => setTimeout(resolve, delay)).then(() => landed.push(value)),
  ).catch(error => error.reason);

test('a request that was given up on still lands before the one that undoes it', async () => {
  const stalled = send('on', 20_000);
  await jest.advanceTimersByTimeAsync(16_000);
  expect(await stalled).toBe('timeout');

  send('off', 10);
  await jest.runAllTimersAsync();
  expect(landed).toEqual(['on', 'off']);
});

test('one that was reported as failed before its turn came is never sent', async () => {
  send('first', 40_000);
  const waiting = send('second', 10);
  await jest.runAllTimersAsync();
  expect([await waiting, landed]).toEqual(['timeout', ['first']]);
});
