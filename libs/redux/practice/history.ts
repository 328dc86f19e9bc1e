import { createSelector } from '@reduxjs/toolkit';
import { EMPTY_HISTORY, logOn, withLog } from '../../domain/history';
import type { Hold } from '../../domain/prayerLog';
import { streakOf } from '../../domain/streak';
import { zoneOffer } from '../../domain/travel';
import { outboxLane } from '../outbox/outboxSlice';
import { selectNow, selectPhoneTimeZone } from '../statusSlice';
import type { RootState } from '../store';
import { selectTimeZone, selectToday } from './member';

export const holdsLane = outboxLane<Hold>('hold');

export const selectHistoryKnown = (state: RootState) => state.practice.history !== undefined;

/** The server's record plus every hold that it does not show yet. */
export const selectHistory = createSelector(
  [
    (state: RootState) => state.practice.history,
    (state: RootState) => state.practice.loggedDates,
    holdsLane.selectWaiting,
  ],
  (history, loggedDates, holds) =>
    [...loggedDates, ...holds.map(hold => hold.localDate)].reduce(
      (shown, date) => withLog(shown, date, 'prayed'),
      history ?? EMPTY_HISTORY,
    ),
);

export const selectStreak = createSelector([selectHistory, selectToday], streakOf);

export const selectPrayedToday = (state: RootState) =>
  logOn(selectHistory(state), selectToday(state)) === 'prayed';

export const selectUnsentHolds = (state: RootState) => holdsLane.selectEntries(state).length;

export const selectZoneOffer = createSelector(
  [
    selectHistory,
    selectNow,
    selectTimeZone,
    selectPhoneTimeZone,
    (state: RootState) => state.practice.declinedZone,
  ],
  (history, now, from, to, declined) =>
    to === declined ? null : zoneOffer(history, now, from, to),
);
