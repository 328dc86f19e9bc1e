import type { Course } from '../../domain/content/course';
import { createSelector } from '../core/memoize';
import type { RootState, Thunk } from '../core/types';
import { changeBookmarks, selectBookmarks } from './bookmarks';
import { selectCatalogue } from './catalogue';
import { loadGuide } from './guides';

export const selectCourses = createSelector([selectCatalogue], catalogue => catalogue?.courses ?? []);

export const selectCourse = (state: RootState, id: string) =>
  selectCourses(state).find(course => course.id === id);

/** The member's place. It is undefined once they have finished every day. */
export const selectNextDay = (state: RootState, { days }: Course) =>
  days.find(day => !selectBookmarks(state).finishedDays[day.id]);

export const finishDay = (dayId: string) => changeBookmarks({ finishedDays: { [dayId]: true } });

export const restartCourse = ({ days }: Course) =>
  changeBookmarks({ finishedDays: Object.fromEntries(days.map(day => [day.id, false])) });

/** Saves every day that the member may read, so that the week goes on offline. */
export const loadCourse =
  (id: string, isPremium: boolean): Thunk<Promise<unknown>> =>
  (dispatch, getState) => {
    const days = selectCourse(getState(), id)?.days.filter(day => isPremium || !day.premium) ?? [];
    return Promise.all(days.map(day => dispatch(loadGuide(day.id))));
  };
