import { t } from 'i18next';
import { planReminders } from '../../domain/reminders/plan';
import type { Reminder } from '../../ports/reminders';
import { readTime } from '../core/clock';
import { noticeRemoved, notify, type Notice } from '../core/notices';
import { stopAll } from '../core/tasks';
import type { RootState, Task, Thunk } from '../core/types';
import { selectReminderAccess } from '../times/accessSlice';
import { selectPlace } from '../times/place';
import { prayerSettingsLane, selectSettingsKnown } from '../times/settings';
import { selectWishes } from './selectors';
import { wordsFor } from './wording';

const REPLAN_DELAY_MS = 200;
const PLAN_FAILED: Notice = { text: 'reminders.failed', tone: 'error' };

function remindersOf(state: RootState, now: number, uses24Hours: boolean) {
  // They ring by the phone's clock, which may be wrong.
  const { offset } = state.clock;
  return planReminders(selectWishes(state), now).map((planned): Reminder => {
    const words = wordsFor(planned, selectPlace(state), uses24Hours);
    return {
      ...words,
      body: planned.isLast ? t('reminders.notifications.last') : words.body,
      id: `${planned.kind === 'daily' ? planned.kind : planned.moment.id}:${planned.at}`,
      kind: planned.kind,
      at: planned.at - offset,
      expiresAt: planned.expiresAt - offset,
    };
  });
}

/** Hands the phone a fresh plan. Until the member's settings are known, it keeps the one it has. */
export const replan =
  (): Thunk<Promise<void>> =>
  async (dispatch, getState, { services: { reminders, clock } }) => {
    if (
      selectSettingsKnown(getState()) ||
      prayerSettingsLane.selectEntries(getState()).length > 0
    ) {
      const now = dispatch(readTime());
      await reminders.replaceAll(remindersOf(getState(), now, clock.uses24Hours())).then(
        () => dispatch(noticeRemoved(PLAN_FAILED)),
        () => dispatch(notify(PLAN_FAILED)),
      );
    }
  };

export const keepRemindersPlanned: Task = ({ dispatch, observe }) => {
  let due: ReturnType<typeof setTimeout> | undefined;

  function replanNow() {
    clearTimeout(due);
    due = undefined;
    dispatch(replan());
  }

  // Waiting a moment lets the screen draw first, and makes one plan of a burst of changes.
  const replanSoon = () => (due ??= setTimeout(replanNow, REPLAN_DELAY_MS));

  return stopAll(
    observe(selectWishes, replanSoon),
    observe(selectReminderAccess, replanSoon),
    observe(state => state.clock.offset, replanSoon),
    // Timers rest in the background, so a plan that is still due is made on the way there.
    () => due && replanNow(),
  );
};
