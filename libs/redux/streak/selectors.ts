import { EMPTY_HISTORY, logOn, withHolds } from '../../domain/history';
import { addDays } from '../../domain/localDate';
import { holdSchema } from '../../domain/prayerLog';
import { withGraces } from '../../domain/premium/grace';
import { streakOf } from '../../domain/streak';
import { zoneOffer } from '../../domain/travel';
import { createLatestSelector, createSelector } from '../core/memoize';
import { outboxLane } from '../core/outbox/lane';
import { selectNow, selectPhoneTimeZone } from '../core/statusSlice';
import type { RootState } from '../core/types';
import { selectMember, selectTimeZone, selectToday } from '../member/selectors';

export const holdsLane = outboxLane('hold', { schema: holdSchema });

export const selectSavedHistory = (state: RootState) => state.history.saved ?? EMPTY_HISTORY;

/** Someone whose record has not reached the server yet has no history there. */
export const selectHistoryKnown = (state: RootState) =>
  state.history.saved !== null || state.member.record === null;

/** Until the server has answered today, another device may have marked days that this one lacks. */
export const selectHistoryCurrent = (state: RootState) =>
  (state.history.receivedOn ?? '') >= selectToday(state);

const selectHeldHistory = createSelector(
  [selectSavedHistory, holdsLane.selectWaiting, selectMember],
  (history, holds, member) =>
    withGraces(
      withHolds(history, holds),
      member,
      holds.map(hold => ({ date: hold.localDate, at: hold.heldAt })),
    ),
);

/** The server's record as it will be once it has heard of every hold, and of today's visit. */
export const selectHistory = createLatestSelector(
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

export const selectUnsentHolds = (state: RootState) => holdsLane.selectUnsent(state).length;

export const selectZoneOffer = createLatestSelector(
  [
    selectHistory,
    selectNow,
    selectTimeZone,
    selectPhoneTimeZone,
    (state: RootState) => state.member.declinedZone,
    selectToday,
  ],
  (history, now, from, to, declined, today) =>
    to === declined ? null : zoneOffer(history, now, from, to, today),
);
