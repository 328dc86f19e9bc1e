import { alertWithLead, type DailyTime } from '../../domain/reminders/settings';
import type { MomentId } from '../../domain/schedule/moment';
import type { NotificationKind } from '../../ports/reminders';
import type { Thunk } from '../core/types';
import { selectToday } from '../member/selectors';
import { selectReminderAccess } from '../times/accessSlice';
import { changePrayerSettings } from '../times/settings';
import { askToNotify } from './access';
import { noted } from './remindersSlice';
import { selectDailyTimes } from './selectors';

/** Makes a change at once, and asks for permission if it switches something on. True if that kind can now show. */
const switchKind =
  (kind: NotificationKind, on: boolean, change: Thunk<unknown>): Thunk<Promise<boolean>> =>
  async (dispatch, getState) => {
    // Before the change, or `askOnNewPhone` would hear of it and ask as well.
    const answered = on && dispatch(askToNotify());
    dispatch(change);
    await answered;
    return on && selectReminderAccess(getState())[kind];
  };

export function setDailyTimes(times: DailyTime[]) {
  const dailyTimes = [...times].sort((a, b) => a.at.localeCompare(b.at));
  return changePrayerSettings({ remindAt: dailyTimes[0]?.at ?? null, dailyTimes });
}

/** It keeps the times that it had, unless others are given. */
export const switchDailyReminder = (on: boolean, times?: DailyTime[]) =>
  switchKind('daily', on, (dispatch, getState) => {
    const dailyTimes = times ?? selectDailyTimes(getState());
    dispatch(on ? setDailyTimes(dailyTimes) : changePrayerSettings({ remindAt: null, dailyTimes }));
  });

/** Null switches the alert off. */
export const setAlert = (id: MomentId, leadMinutes: number | null) =>
  switchKind(
    'prayer',
    leadMinutes !== null,
    changePrayerSettings({ alerts: { [id]: alertWithLead(leadMinutes) } }),
  );

export const switchActivityNotifications = (on: boolean) =>
  switchKind('activity', on, dispatch => dispatch(noted({ tellsOfActivity: on })));

export const noteOfferShown = (): Thunk => (dispatch, getState) => {
  dispatch(noted({ offeredOn: selectToday(getState()) }));
};

export const declineReminder = () => changePrayerSettings({ reminderDeclined: true });
