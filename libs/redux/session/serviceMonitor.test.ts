import { failed, unreachable } from '../../ports/errors';
import { serviceMonitor } from './serviceMonitor';

jest.useFakeTimers();

let ping, changes, monitor;
beforeEach(() => {
  jest.clearAllTimers();
  ping = jest.fn(async () => {});
  changes = [];
  monitor = serviceMonitor(ping, answering => changes.push(answering));
});

test('a slow request is not offline while a ping is answered, even with an error', async () => {
  ping.mockRejectedValue(failed('internal'));
  monitor.expectAnswer();
  await jest.advanceTimersByTimeAsync(60_000);
  expect([changes, ping.mock.calls.length]).toEqual([[], 1]);
});

test('six seconds of silence is offline, until a late answer comes', async () => {
  ping.mockImplementation(() => new Promise(answer => setTimeout(answer, 10_000)));
  monitor.expectAnswer();
  await jest.advanceTimersByTimeAsync(6000);
  expect(changes).toEqual([false]);
  await jest.advanceTimersByTimeAsync(7000);
  expect(changes).toEqual([false, true]);
});

test('a silent server is pinged until it answers, but not in the background', async () => {
  ping.mockRejectedValue(unreachable());
  monitor.noAnswer();
  await jest.advanceTimersByTimeAsync(10_000);
  monitor.pause();
  ping.mockReset().mockResolvedValue();
  await jest.advanceTimersByTimeAsync(60_000);
  expect([changes, ping.mock.calls.length]).toEqual([[false], 0]);

  monitor.retry();
  await jest.advanceTimersByTimeAsync(0);
  expect(changes).toEqual([false, true]);
});
