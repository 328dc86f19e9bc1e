import type { RootState } from '../core/types';
import { selectNextMeal, selectNextMoment, selectSabbathAtHand } from './day';
import { selectHighlights, selectShownTradition } from './holyDays';
import { selectSchedule } from './observance';
import { selectPrayerSettings } from './settings';

/** What Today says about the member's day. Each field keeps its identity, so compare the result shallowly. */
export function selectOutlook(state: RootState) {
  const { showOnToday, showHolyDays } = selectPrayerSettings(state);
  const schedule = selectSchedule(state);
  const tradition = selectShownTradition(state);
  return {
    schedule,
    next: showOnToday ? selectNextMoment(state, schedule) : undefined,
    meal: showOnToday && schedule === 'islam' ? selectNextMeal(state) : undefined,
    sabbath: showHolyDays && schedule === 'judaism' ? selectSabbathAtHand(state) : undefined,
    tradition,
    highlights: tradition && selectHighlights(state, tradition),
  };
}
