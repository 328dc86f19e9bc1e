import { createSelector } from '@reduxjs/toolkit';
import type { LocalDate } from '../../domain/localDate';
import { restChangeSchema, withRestChange } from '../../domain/rest/changes';
import { isRestDay, restCalendarOf, runAcrossRest } from '../../domain/rest/restDays';
import { outboxLane } from '../core/outbox/lane';
import type { RootState } from '../core/types';
import { selectToday } from '../member/selectors';
import { selectHistory } from '../streak/selectors';

export const restLane = outboxLane('rest', { schema: restChangeSchema });

/** They are part of the prayer settings' document, so they cost no read of their own. */
export const selectSavedRest = (state: RootState) => state.times.settings.rest;

export const selectRestChanges = createSelector(
  [selectSavedRest, restLane.selectWaiting],
  (saved, waiting) => waiting.reduce(withRestChange, saved ?? []),
);

const selectRestCalendar = createSelector([selectRestChanges], restCalendarOf);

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
