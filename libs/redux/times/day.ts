import { addDays } from '../../domain/localDate';
import type { Tradition } from '../../domain/member';
import { momentsAround, nextMoment, turnedDateAt } from '../../domain/schedule';
import { sabbathsBetween } from '../../domain/schedule/sabbath';
import { isInRamadan } from '../../domain/times/hijri';
import { createSelector } from '../core/memoize';
import { selectNow } from '../core/statusSlice';
import type { RootState } from '../core/types';
import { selectToday } from '../member/selectors';
import { selectHijriShift, selectSabbathCircumstances } from './observance';
import { selectPlace } from './place';
import { selectCircumstances, selectDateAtPlace } from './schedule';

/** The date at the place, or the member's own without one. */
export const selectCivilDate = (state: RootState) =>
  selectPlace(state) ? selectDateAtPlace(state) : selectToday(state);

const selectMomentsAround = createSelector(
  [selectDateAtPlace, (_state: RootState, tradition: Tradition) => tradition, selectCircumstances],
  (date, tradition, circumstances) =>
    circumstances ? momentsAround(date, tradition, circumstances) : [],
);

export const selectMomentsToday = createSelector(
  [selectMomentsAround, selectDateAtPlace],
  (moments, today) => moments.filter(({ date }) => date === today),
);

export const selectNextMoment = (state: RootState, tradition: Tradition) =>
  nextMoment(selectMomentsAround(state, tradition), selectNow(state));

/** Without a place, the Hijri and Hebrew dates turn at midnight. */
export const selectTurnedDate = (state: RootState, tradition: Tradition) =>
  turnedDateAt(selectMomentsAround(state, tradition), selectNow(state)) ?? selectCivilDate(state);

const selectIsRamadan = createSelector(
  [(state: RootState) => selectTurnedDate(state, 'islam'), selectHijriShift],
  isInRamadan,
);

/** The next end of suhoor or iftar, from Ramadan's first evening until its last fast is broken. */
export const selectNextMeal = (state: RootState) =>
  selectIsRamadan(state)
    ? selectMomentsAround(state, 'islam').find(({ meal, at }) => meal && at > selectNow(state))
    : undefined;

const selectSabbathsAround = createSelector(
  [selectCivilDate, selectSabbathCircumstances],
  (date, circumstances) => sabbathsBetween(addDays(date, -1), addDays(date, 1), circumstances),
);

/** The Shabbat or festival that is running, or that begins this evening. */
export const selectSabbathAtHand = (state: RootState) =>
  selectSabbathsAround(state).find(({ until }) => until > selectNow(state));
