import * as v from 'valibot';
import { testDevice } from '../../../../__tests__/support/device';
import { failed, refused, unreachable } from '../../../ports/errors';
import { openStore } from '../../session/store';
import { clockChecked } from '../clock';
import { reconnected } from '../events';
import { removeUntrueNotices } from '../notices';
import { answeringChanged } from '../statusSlice';
import { startAll } from '../tasks';
import { markSlowEntries, outboxLane } from './lane';
import { sender } from './sender';

jest.useFakeTimers();

const after = jest.advanceTimersByTimeAsync;

/** `answers` gives an error to throw, or a promise to wait for, by payload. */
async function laneWith(answers, delivery) {
  const lane = outboxLane('note', { schema: v.string() });
  const tried = [];
  const sending = sender(lane, {
    async send({ payload }) {
      tried.push(payload);
      return answers[payload] instanceof Error
        ? Promise.reject(answers[payload])
        : answers[payload];
    },
    ...delivery,
  });
  const report = jest.fn();
  const services = {
    ...testDevice().boot().device,
    crashReports: { report },
    backendFor: () => ({}),
  };
  const { store, tools } = await openStore([{ senders: [sending] }], services, { uid: 'sam' });
  const { dispatch, getState } = store;
  dispatch(clockChecked({ offset: 0, checkedAt: 0, uptimeGap: Date.now() - performance.now() }));
  startAll([sending.task, markSlowEntries, removeUntrueNotices], { ...tools, dispatch, getState });
  return {
    tried,
    report,
    dispatch,
    queue: (...notes) => notes.forEach(note => dispatch(lane.queue(note, note))),
    setAnswering: answering => dispatch(answeringChanged({ part: 'firestore', answering })),
    waiting: () => lane.selectWaiting(getState()),
    isPending: () => lane.selectIsPending(getState()),
    notices: () => getState().notices.map(notice => notice.text),
  };
}

afterEach(jest.clearAllTimers);

test('on a bad connection the lane keeps its order, backs off, and goes at once on reconnect', async () => {
  const answers = { a: unreachable() };
  const lane = await laneWith(answers);
  lane.setAnswering(false);
  lane.queue('a', 'b');
  await after(2000 + 4000 + 8000);
  expect(lane.tried).toEqual(['a', 'a', 'a', 'a']);

  delete answers.a;
  lane.dispatch(reconnected());
  await after(10);
  expect([lane.tried.slice(4), lane.waiting()]).toEqual([['a', 'b'], []]);
  expect(lane.report).not.toHaveBeenCalled();
});

test('an entry that keeps timing out while the server answers is passed', async () => {
  const lane = await laneWith({ a: unreachable('timeout') });
  lane.queue('a', 'b');
  await after(2100);
  expect(lane.waiting()).toEqual(['a']);
});

test.each([
  ['a server error', failed('internal')],
  ['a bug', new TypeError('x is undefined')],
])('%s keeps its entry, lets others pass, and is told and reported once', async (_what, error) => {
  const answers = { a: error };
  const lane = await laneWith(answers);
  lane.queue('a', 'b');
  await after(10);
  expect([lane.waiting(), lane.notices()]).toEqual([['a'], ['common.sendFailed']]);
  await after(600_000);
  expect(lane.report.mock.calls).toEqual([[error]]);

  delete answers.a;
  await after(60_000);
  expect([lane.waiting(), lane.notices()]).toEqual([[], []]);
});

test('a refusal rolls back, and its notice goes when the member tries again', async () => {
  const answers = { a: refused('denied') };
  const lane = await laneWith(answers);
  lane.queue('a');
  await after(10);
  expect([lane.waiting(), lane.notices()]).toEqual([[], ['common.changeRefused']]);
  delete answers.a;
  lane.queue('a');
  expect(lane.notices()).toEqual([]);
});

test('a sent entry stays, and is not sent again, until the phone’s copy reflects it', async () => {
  const lane = await laneWith(
    {},
    { isReflected: (_entry, state) => state.status.answering.firestore },
  );
  lane.setAnswering(false);
  lane.queue('a');
  await after(600_000);
  expect([lane.tried, lane.waiting(), lane.isPending()]).toEqual([['a'], ['a'], false]);
  lane.setAnswering(true);
  await after(10);
  expect(lane.waiting()).toEqual([]);
});

test('work shows as pending only after a few seconds', async () => {
  const lane = await laneWith({ a: new Promise(() => {}) });
  lane.queue('a');
  await after(3000);
  expect(lane.isPending()).toBe(false);
  await after(1000);
  expect(lane.isPending()).toBe(true);
});

test('urgent work passes even a lane that is waiting', async () => {
  const lane = await laneWith({ a: unreachable() }, { isUrgent: note => note === 'c' });
  lane.queue('a', 'b', 'c');
  await after(10);
  expect(lane.tried).toEqual(['a', 'c']);
});
