import * as v from 'valibot';
import { EMPTY_HISTORY, historySchema } from '../../domain/history';
import { openDay } from '../../domain/openDay';
import { streakOf, streaks } from '../../domain/streak';
import { appResumed, dayChanged, reconnected } from '../core/events';
import type { Feature, StateOf, WakeUp } from '../core/feature';
import { reporting } from '../core/liveQuery';
import { selectCutOff, selectForeground } from '../core/statusSlice';
import { during, retryOnReconnect, stopAll, waitUntil } from '../core/tasks';
import type { LiveQuery, RootState, Task } from '../core/types';
import { selectHasRecord, selectIsPremium, selectToday } from '../member/selectors';
import { historyReceived, historySlice } from './historySlice';
import { sendHolds } from './holds';
import { rewardSlice } from './rewardSlice';
import { holdsLane, selectHistory, selectPrayedToday, selectSavedHistory } from './selectors';

const slices = [historySlice, rewardSlice];

declare module '../core/types' {
  interface RootState extends StateOf<typeof slices> {}
}

const watchHistory: LiveQuery =
  progress =>
  (dispatch, getState, { backend, account }) =>
    backend.watch(
      streaks,
      account.uid,
      reporting(progress, record => {
        const saved = v.parse(historySchema, record ?? EMPTY_HISTORY);
        dispatch(historyReceived({ saved, receivedOn: selectToday(getState()) }));
      }),
    );

/** The server has counted today's prayer, and no hold or grace is laid over its record. */
const selectDayIsSettled = (state: RootState) =>
  selectPrayedToday(state) && selectHistory(state) === selectSavedHistory(state);

/** Has the server give any grace day, and count any log that its trigger missed. */
const openEachDay: Task = context => {
  const { backend, getState, on } = context;
  let opened: string | null = null;

  function open() {
    const state = getState();
    // Premium starting opens the day again, for its grace.
    const day = [selectToday(state), selectIsPremium(state)].join();
    // Unsent holds go first, or the server would take their days for missed ones.
    if (
      selectHasRecord(state) &&
      selectForeground(state) &&
      !holdsLane.selectHasUnsent(state) &&
      !selectDayIsSettled(state) &&
      day !== opened
    ) {
      opened = day;
      const prayedDays = streakOf(selectSavedHistory(state), selectToday(state)).total;
      backend.call(openDay, { prayedDays }).catch(() => (opened = null));
    }
  }

  function reopenIfUncounted() {
    if (holdsLane.selectEntries(getState()).length > 0) {
      opened = null;
    }
    open();
  }

  return stopAll(
    on([dayChanged, reconnected], open),
    on([appResumed], reopenIfUncounted),
    ...[selectHasRecord, holdsLane.selectHasUnsent, selectIsPremium].map(select =>
      context.observe<unknown>(select, open),
    ),
  );
};

/** A hold leaves the outbox only once the history shows it. Until then each wake-up would send it again. */
const confirmHolds: WakeUp = async ({ dispatch, getState }) => {
  const isDone = (state: RootState) =>
    holdsLane.selectEntries(state).length === 0 || selectCutOff(state);
  if (!isDone(getState())) {
    const stop = dispatch(watchHistory({ next() {} }));
    await dispatch(waitUntil(isDone)).finally(stop);
  }
};

export const streakFeature: Feature = {
  slices,
  senders: [sendHolds],
  onWakeUp: confirmHolds,
  tasks: [
    during(state => selectForeground(state) && selectToday(state), retryOnReconnect(watchHistory)),
    openEachDay,
  ],
};
