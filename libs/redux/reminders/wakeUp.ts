import { prayerSettings } from '../../domain/times/settings';
import type { WakeUp } from '../core/feature';
import { selectCutOff } from '../core/statusSlice';
import type { RootState, Thunk } from '../core/types';
import { selectToday } from '../member/selectors';
import { settingsReceived } from '../times/timesSlice';
import { readActivity, selectHasNews, tellOfActivity } from './activity';
import { replan } from './planning';
import { noted } from './remindersSlice';
import { selectAlertCount, selectDailyIsOn } from './selectors';

// Another device may have paused, or switched reminders off. Look once a day, and before any news.
const selectSettingsDue = (state: RootState) =>
  selectHasNews(state) ||
  ((selectDailyIsOn(state) || selectAlertCount(state) > 0) &&
    state.reminders.settingsReadOn !== selectToday(state));

const readSettings =
  (): Thunk<Promise<void>> =>
  async (dispatch, getState, { backend, account }) => {
    dispatch(settingsReceived(await backend.get(prayerSettings, account.uid)));
    dispatch(noted({ settingsReadOn: selectToday(getState()) }));
  };

export const refillAndTell: WakeUp = async ({ dispatch, getState }, isOver) => {
  // First, because it needs no network.
  await dispatch(replan());
  if (selectCutOff(getState())) {
    return;
  }
  await dispatch(readActivity());
  if (!isOver() && selectSettingsDue(getState())) {
    await dispatch(readSettings());
    if (!isOver()) {
      await Promise.all([dispatch(tellOfActivity()), dispatch(replan())]);
    }
  }
};
