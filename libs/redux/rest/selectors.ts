import type { LocalDate } from '../../domain/localDate';
import { restChangeSchema, withRestChange } from '../../domain/rest/changes';
import {
  isRestDay,
  restCalendarOf,
  restChoicesOn,
  runAcrossRest,
} from '../../domain/rest/restDays';
import { createSelector } from '../core/memoize';
import { outboxLane } from '../core/outbox/lane';
import type { RootState } from '../core/types';
import { selectMember, selectToday } from '../member/selectors';
import { selectHistory, selectPrayedToday } from '../streak/selectors';
import { selectSchedule } from '../times/observance';
import { selectSettingsKnown } from '../times/settings';

export const restLane = outboxLane('rest', { schema: restChangeSchema });

/** They are part of the prayer settings' document, so they cost no read of their own. */
export const selectSavedRest = (state: RootState) => state.times.settings.rest;

export const selectRestChanges = createSelector(
  [selectSavedRest, restLane.selectWaiting],
  (saved, waiting) => waiting.reduce(withRestChange, saved ?? []),
);

export const selectRestCalendar = createSelector([selectRestChanges], restCalendarOf);

export const selectRestChoices = createSelector([selectRestCalendar, selectToday], restChoicesOn);

/** Whether the choices about Shabbat and festivals concern this member. */
export const selectKeepsSabbath = (state: RootState) =>
  selectMember(state).tradition === 'judaism' ||
  selectSchedule(state) === 'judaism' ||
  selectRestChoices(state).sabbath !== null;

/** After a hold, until any choice of rest is made. A Sabbath that has passed cannot be made rest. */
export const selectSabbathOfferDue = (state: RootState) =>
  selectSettingsKnown(state) &&
  selectPrayedToday(state) &&
  selectKeepsSabbath(state) &&
  selectRestChanges(state).length === 0;

/** A test of any date, past or future. It keeps its identity until the settings change. */
export const selectIsRestDay = createSelector(
  [selectRestCalendar],
  calendar => (date: LocalDate) => isRestDay(calendar, date),
);

/** Marked days in a row, with rest days passed over. */
export const selectRunAcrossRest = createSelector(
  [selectHistory, selectRestCalendar, selectToday],
  runAcrossRest,
);
