import { lruMemoize } from '@reduxjs/toolkit';
import { highlightsOn } from '../../domain/calendars/highlights';
import { holyDaysBetween, type Reckoning } from '../../domain/holyDays';
import { addDays, type Month } from '../../domain/localDate';
import type { Tradition } from '../../domain/member';
import { createSelector } from '../core/memoize';
import type { RootState } from '../core/types';
import { selectMember } from '../member/selectors';
import { selectCivilDate, selectTurnedDate } from './day';
import { selectBranch, selectHijriShift } from './observance';
import { selectPrayerSettings } from './settings';

/** A member with no tradition is given nobody's holy days, until they choose a schedule. */
export const selectOwnTradition = (state: RootState) =>
  selectMember(state).tradition ?? selectPrayerSettings(state).schedule;

/** Whose holy days Today and the Calendar show. */
export const selectShownTradition = (state: RootState) =>
  selectPrayerSettings(state).showHolyDays ? selectOwnTradition(state) : null;

const selectReckoning = createSelector(
  [(_state: RootState, tradition: Tradition) => tradition, selectBranch, selectHijriShift],
  (tradition, branch, hijriShift): Reckoning => ({ tradition, branch, hijriShift }),
);

export const selectHighlights = createSelector(
  [selectCivilDate, selectTurnedDate, selectReckoning],
  (date, turnedDate, reckoning) =>
    highlightsOn(date, turnedDate, holyDaysBetween(addDays(date, -1), addDays(date, 1), reckoning)),
);

export const selectYearAhead = createSelector(
  [selectCivilDate, selectReckoning],
  (date, reckoning) => holyDaysBetween(date, addDays(date, 365), reckoning),
);

function selectShownReckoning(state: RootState) {
  const tradition = selectShownTradition(state);
  return tradition && selectReckoning(state, tradition);
}

/** Gives the days and seasons of any month. Null while the member sees none. */
export const selectHolyDaysByMonth = createSelector(
  [selectShownReckoning],
  reckoning =>
    reckoning &&
    lruMemoize((month: Month) => holyDaysBetween(`${month}-01`, `${month}-31`, reckoning)),
);
