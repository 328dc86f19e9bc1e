import { createSelector } from '@reduxjs/toolkit';
import { localDateAt } from '../../domain/localDate';
import { momentsAround, prayerTimesOn } from '../../domain/prayerTimes';
import { customaryIn, type Calculation } from '../../domain/times/calculation';
import { createClockSelector, selectNow } from '../core/statusSlice';
import type { RootState } from '../core/types';
import { selectPlace } from './place';
import { selectPrayerSettings } from './settings';

export const selectCustomary = createSelector(
  [(state: RootState) => selectPlace(state)?.country ?? null],
  customaryIn,
);

export const selectCalculation = createSelector(
  [selectPrayerSettings, selectCustomary],
  ({ method, asr, highLatitudeRule, offsets }, customary): Required<Calculation> => ({
    method: method ?? customary.method,
    asr: asr ?? customary.asr,
    highLatitudeRule,
    offsets,
  }),
);

/** The date at the place, which need not be the member's own. */
export const selectDateAtPlace = createClockSelector([selectNow, selectPlace], (now, place) =>
  localDateAt(now, place?.timeZone ?? 'UTC'),
);

export const selectTimesToday = createSelector(
  [selectDateAtPlace, selectPlace, selectCalculation],
  (date, place, calculation) => place && prayerTimesOn(date, place, calculation),
);

const selectMoments = createSelector(
  [selectDateAtPlace, selectPlace, selectCalculation],
  (date, place, calculation) => (place ? momentsAround(date, place, calculation) : []),
);

export const selectNextPrayer = (state: RootState) =>
  selectMoments(state).find(moment => moment.at > selectNow(state));
