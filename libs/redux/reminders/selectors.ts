import { wallClockAt } from '../../domain/localDate';
import type { AlertWishes } from '../../domain/reminders/alerts';
import { countAlerts, upcomingReminders, type ReminderWishes } from '../../domain/reminders/plan';
import { dailyTimesOf } from '../../domain/reminders/settings';
import type { SilenceWishes } from '../../domain/reminders/silence';
import { createLatestSelector, createSelector } from '../core/memoize';
import { selectNow, selectPhoneTimeZone } from '../core/statusSlice';
import type { RootState } from '../core/types';
import { selectTimeZone, selectToday } from '../member/selectors';
import { selectKeepsSabbath, selectRestCalendar, selectRestChoices } from '../rest/selectors';
import { selectHistory, selectPrayedToday } from '../streak/selectors';
import { selectAlertSchedules, selectSabbathCircumstances } from '../times/observance';
import { selectCircumstances } from '../times/schedule';
import { selectChosenSettings, selectPrayerSettings, selectSettingsKnown } from '../times/settings';

const UPCOMING_SHOWN = 3;

export const selectDailyIsOn = (state: RootState) => selectPrayerSettings(state).remindAt !== null;

/** The daily times, whether they are on or off. */
export const selectDailyTimes = createSelector([selectPrayerSettings], dailyTimesOf);

export const selectTellsOfActivity = (state: RootState) => state.reminders.tellsOfActivity === true;

const selectSilentSabbath = (state: RootState) =>
  selectKeepsSabbath(state) &&
  (selectPrayerSettings(state).silentOnSabbath || selectRestChoices(state).sabbath !== null)
    ? selectSabbathCircumstances(state)
    : null;

export const selectSilenceWishes = createSelector(
  [selectRestCalendar, selectTimeZone, selectSilentSabbath],
  (rest, memberZone, sabbath): SilenceWishes => ({ rest, memberZone, sabbath }),
);

export const selectAlertWishes = createSelector(
  [
    (state: RootState) => selectChosenSettings(state).alerts,
    selectAlertSchedules,
    selectCircumstances,
  ],
  (alerts, schedules, circumstances): AlertWishes => ({
    alerts: alerts ?? {},
    schedules,
    circumstances,
  }),
);

export const selectAlertCount = createSelector([selectAlertWishes], countAlerts);

export const selectWishes = createSelector(
  [
    selectDailyIsOn,
    selectDailyTimes,
    selectPhoneTimeZone,
    selectHistory,
    selectAlertWishes,
    selectSilenceWishes,
  ],
  (isOn, times, phoneZone, history, alerts, silence): ReminderWishes => ({
    times: isOn ? times : [],
    phoneZone,
    history,
    ...alerts,
    ...silence,
  }),
);

export const selectUpcoming = createLatestSelector([selectWishes, selectNow], (wishes, now) =>
  upcomingReminders(wishes, now, UPCOMING_SHOWN),
);

/** The phone's time of day as `HH:mm`, rounded down to a quarter of an hour. */
export const selectQuarterHour = createLatestSelector(
  [selectNow, selectPhoneTimeZone],
  (now, zone) => {
    const wallClock = wallClockAt(now, zone);
    return wallClock.subtract(wallClock.minute() % 15, 'minute').format('HH:mm');
  },
);

/** After a hold, on one day only, to a member who has never set or declined a reminder. */
export function selectReminderOfferDue(state: RootState) {
  const { remindAt, alerts, reminderDeclined } = selectChosenSettings(state);
  const { offeredOn } = state.reminders;
  return (
    selectSettingsKnown(state) &&
    selectPrayedToday(state) &&
    remindAt === undefined &&
    !alerts &&
    !reminderDeclined &&
    (offeredOn === null || offeredOn === selectToday(state))
  );
}
