import { createSelector } from '@reduxjs/toolkit';
import { EMPTY_HISTORY, logOn, withLog } from '../../domain/history';
import { addDays } from '../../domain/localDate';
import type { Hold } from '../../domain/prayerLog';
import { withGraces } from '../../domain/premium/grace';
import { streakOf } from '../../domain/streak';
import { zoneOffer } from '../../domain/travel';
import { outboxLane } from '../outbox/outboxSlice';
import { createClockSelector, selectNow, selectPhoneTimeZone } from '../statusSlice';
import type { RootState } from '../store';
import { selectMember, selectTimeZone, selectToday } from './member';

export const holdsLane = outboxLane<Hold>('hold');

export const selectHistoryKnown = (state: RootState) => state.practice.history !== undefined;

const selectUnsettledHolds = createSelector(
  [(state: RootState) => state.practice.loggedHolds, holdsLane.selectWaiting],
  (logged, waiting) => [...logged, ...waiting],
);

const selectHeldHistory = createSelector(
  [(state: RootState) => state.practice.history, selectUnsettledHolds, selectMember],
  (history, holds, member) =>
    withGraces(
      holds.reduce(
        (shown, hold) => withLog(shown, hold.localDate, 'prayed'),
        history ?? EMPTY_HISTORY,
      ),
      member,
      holds.map(hold => ({ date: hold.localDate, at: hold.heldAt })),
    ),
);

/** The server's record as it will be once it has heard of every hold, and of today's visit. */
export const selectHistory = createClockSelector(
  [selectHeldHistory, selectMember, selectToday, selectNow],
  (history, member, date, at) => withGraces(history, member, [{ date, at }]),
);

export const selectGracedYesterday = createSelector(
  [selectHistory, selectToday],
  (history, today) => logOn(history, addDays(today, -1)) === 'grace',
);

export const selectStreak = createSelector([selectHistory, selectToday], streakOf);

export const selectPrayedToday = createSelector(
  [selectHistory, selectToday],
  (history, today) => logOn(history, today) === 'prayed',
);

export const selectUnsentHolds = (state: RootState) => holdsLane.selectEntries(state).length;

export const selectZoneOffer = createClockSelector(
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
