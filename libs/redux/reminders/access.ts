import type { NotificationKind } from '../../ports/reminders';
import type { RootState, Task, Thunk } from '../core/types';
import { reminderAccessRead, selectReminderAccess } from '../times/accessSlice';
import { reminderAccessAsked } from '../times/timesSlice';
import { selectAlertCount, selectDailyIsOn, selectTellsOfActivity } from './selectors';

/** What the phone withholds from the notifications that are switched on. */
export function selectReminderObstacle(state: RootState) {
  const access = selectReminderAccess(state);
  const [daily, prayer] = [selectDailyIsOn(state), selectAlertCount(state) > 0];
  const needed = { daily, prayer, activity: selectTellsOfActivity(state), exact: daily || prayer };
  return (['daily', 'prayer', 'activity', 'exact'] as const).find(
    need => needed[need] && !access[need],
  );
}

export const readAccess: Task = ({ services, dispatch }) => {
  services.reminders.checkAccess().then(access => dispatch(reminderAccessRead(access)));
};

export const askToNotify =
  (): Thunk<Promise<void>> =>
  async (dispatch, _getState, { services }) => {
    dispatch(reminderAccessAsked());
    dispatch(reminderAccessRead(await services.reminders.requestAccess()));
  };

/** Reminders that were switched on with another phone need this one's permission too. */
export const askOnNewPhone: Task = ({ dispatch, getState, observe }) =>
  observe(selectReminderObstacle, obstacle => {
    if (obstacle && obstacle !== 'exact' && !getState().times.askedToRemind) {
      dispatch(askToNotify());
    }
  });

/** Asks once more, and leads to the phone's settings if that changes nothing. */
export const unblockReminders =
  (kind: NotificationKind): Thunk<Promise<void>> =>
  async (dispatch, getState, { services }) => {
    await dispatch(askToNotify());
    if (!selectReminderAccess(getState())[kind]) {
      await services.reminders.openSettings(kind);
    }
  };
