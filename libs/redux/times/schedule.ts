import { localDateAt } from '../../domain/localDate';
import { prayerTimesOn } from '../../domain/prayerTimes';
import type { Circumstances } from '../../domain/schedule/moment';
import { customaryIn, withChoices, type Calculation } from '../../domain/times/calculation';
import { offsetsInUse } from '../../domain/times/formerOffsets';
import { createLatestSelector, createSelector } from '../core/memoize';
import { selectNow } from '../core/statusSlice';
import { selectHijriShift, selectInIsrael } from './observance';
import { selectPlace } from './place';
import { selectPrayerSettings } from './settings';

export const selectCustomary = createSelector([selectPlace], place =>
  place ? customaryIn(place.country, place) : customaryIn(null),
);

export const selectCalculation = createSelector(
  [selectPrayerSettings, selectCustomary, selectPlace],
  (settings, customary, place): Required<Calculation> => ({
    ...withChoices(customary, settings),
    offsets: offsetsInUse(settings, place),
  }),
);

/** What a schedule needs to give any date's moments, or null without a place. */
export const selectCircumstances = createSelector(
  [selectPlace, selectCalculation, selectHijriShift, selectInIsrael],
  (place, calculation, hijriShift, inIsrael): Circumstances | null =>
    place && { place, calculation, hijriShift, inIsrael },
);

/** The date at the place, which need not be the member's own. */
export const selectDateAtPlace = createLatestSelector([selectNow, selectPlace], (now, place) =>
  localDateAt(now, place?.timeZone ?? 'UTC'),
);

export const selectTimesToday = createSelector(
  [selectDateAtPlace, selectPlace, selectCalculation],
  (date, place, calculation) => place && prayerTimesOn(date, place, calculation),
);
