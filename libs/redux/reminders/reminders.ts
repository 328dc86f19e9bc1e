import '../../localization';
import { createSelector } from '@reduxjs/toolkit';
import { t } from 'i18next';
import type { Prayer } from '../../domain/times/calculation';
import {
  planReminders,
  type ReminderKind,
  type ReminderWishes,
} from '../../domain/times/reminders';
import type { ChosenSettings } from '../../domain/times/settings';
import type { Reminder } from '../../ports/reminders';
import { readTime } from '../core/clock';
import { noticeRemoved, notify, type Notice } from '../core/notices';
import { selectPhoneTimeZone } from '../core/statusSlice';
import { stopAll } from '../core/tasks';
import type { RootState, Task, Thunk } from '../core/types';
import { selectTimeZone } from '../member/selectors';
import { selectHistory } from '../streak/selectors';
import { reminderAccessRead, selectReminderAccess } from '../times/accessSlice';
import { selectPlace } from '../times/place';
import { selectCalculation } from '../times/schedule';
import {
  changePrayerSettings,
  prayerSettingsLane,
  selectPrayerSettings,
  selectSettingsKnown,
} from '../times/settings';
import { reminderAccessAsked } from '../times/timesSlice';

const FIRST_REMINDER_TIME = '20:00';
const REPLAN_DELAY_MS = 200;
const PLAN_FAILED: Notice = { text: 'reminders.failed', tone: 'error' };

const selectWishes = createSelector(
  [
    selectPrayerSettings,
    selectPhoneTimeZone,
    selectTimeZone,
    selectHistory,
    selectPlace,
    selectCalculation,
  ],
  ({ remindAt, alerts }, phoneZone, memberZone, history, place, calculation): ReminderWishes => ({
    remindAt,
    alerts,
    phoneZone,
    memberZone,
    history,
    place,
    calculation,
  }),
);

function wordedPlan(wishes: ReminderWishes, now: number) {
  return planReminders(wishes, now).map(({ id, at, prayer, isLast }): Reminder => {
    const kind = prayer ? 'prayer' : 'daily';
    const names = { prayer: prayer && t(`times.prayers.${prayer}`), place: wishes.place?.name };
    return {
      id,
      at,
      kind,
      kindName: t(`reminders.notifications.${kind}.kind`),
      title: t(`reminders.notifications.${kind}.title`, names),
      body: isLast
        ? t('reminders.notifications.last')
        : t(`reminders.notifications.${kind}.body`, names),
    };
  });
}

export const keepRemindersPlanned: Task = ({ services, dispatch, getState, observe }) => {
  const { reminders } = services;
  let due: ReturnType<typeof setTimeout> | undefined;

  function replan() {
    clearTimeout(due);
    due = undefined;
    if (
      selectSettingsKnown(getState()) ||
      prayerSettingsLane.selectEntries(getState()).length > 0
    ) {
      const plan = wordedPlan(selectWishes(getState()), dispatch(readTime()));
      // They ring by the phone's clock, which may be wrong.
      const { offset } = getState().clock;
      reminders.replaceAll(plan.map(reminder => ({ ...reminder, at: reminder.at - offset }))).then(
        () => dispatch(noticeRemoved(PLAN_FAILED)),
        () => dispatch(notify(PLAN_FAILED)),
      );
    }
  }

  // Waiting a moment lets the screen draw first, and makes one plan of a burst of changes.
  const replanSoon = () => (due ??= setTimeout(replan, REPLAN_DELAY_MS));

  reminders.checkAccess().then(access => dispatch(reminderAccessRead(access)));
  return stopAll(
    observe(selectWishes, replanSoon),
    observe(selectReminderAccess, replanSoon),
    // Timers rest in the background, so a plan that is still due is made on the way there.
    () => due && replan(),
  );
};

/** What the phone withholds from the reminders that are switched on. */
export function selectReminderObstacle(state: RootState) {
  const { remindAt, alerts } = selectPrayerSettings(state);
  const access = selectReminderAccess(state);
  const [daily, prayer] = [remindAt !== null, alerts.length > 0 && selectPlace(state) !== null];
  const needed = { daily, prayer, exact: daily || prayer };
  return (['daily', 'prayer', 'exact'] as const).find(need => needed[need] && !access[need]);
}

const askToRemind =
  (): Thunk<Promise<void>> =>
  async (dispatch, _getState, { services }) => {
    dispatch(reminderAccessAsked());
    dispatch(reminderAccessRead(await services.reminders.requestAccess()));
  };

/** Reminders that were switched on with another phone need this one's permission too. */
export const askOnNewPhone: Task = ({ dispatch, getState, observe }) =>
  observe(selectReminderObstacle, obstacle => {
    if (obstacle && obstacle !== 'exact' && !getState().times.askedToRemind) {
      dispatch(askToRemind());
    }
  });

const switchReminder =
  (on: boolean, changes: ChosenSettings): Thunk =>
  dispatch => {
    // Before the change, or `askOnNewPhone` would hear of it and ask as well.
    if (on) {
      dispatch(askToRemind());
    }
    dispatch(changePrayerSettings(changes));
  };

export const switchDailyReminder = (on: boolean) =>
  switchReminder(on, { remindAt: on ? FIRST_REMINDER_TIME : null });

export const switchAlert = (prayer: Prayer, on: boolean) =>
  switchReminder(on, { alerts: { [prayer]: on } });

/** Asks once more, and leads to the phone's settings if that changes nothing. */
export const unblockReminders =
  (kind: ReminderKind): Thunk<Promise<void>> =>
  async (dispatch, getState, { services }) => {
    await dispatch(askToRemind());
    if (!selectReminderAccess(getState())[kind]) {
      await services.reminders.openSettings(kind);
    }
  };
