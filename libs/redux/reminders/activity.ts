import { activities } from '../../domain/community/activity';
import { silenceFrom } from '../../domain/reminders/silence';
import {
  activityReceived,
  selectActivity,
  selectSeenUpTo,
  selectUnreadActivity,
} from '../community/activitySlice';
import { readTime } from '../core/clock';
import type { RootState, Task, Thunk } from '../core/types';
import { noted } from './remindersSlice';
import { selectSilenceWishes, selectTellsOfActivity } from './selectors';
import { activityWords } from './wording';

const selectLatest = (state: RootState) =>
  Math.max(0, ...(selectActivity(state) ?? []).map(entry => entry.createdAt));

/** Whether Activity holds something that the member has neither read nor been told of. */
export const selectHasNews = (state: RootState) =>
  selectLatest(state) > Math.max(state.reminders.toldUpTo, selectSeenUpTo(state));

/** Once there has been something to tell of, and until the member answers. */
export const selectActivityOfferDue = (state: RootState) =>
  state.reminders.tellsOfActivity === null && !!selectActivity(state)?.length;

const mayTell = (): Thunk<boolean> => (dispatch, getState) => {
  const now = dispatch(readTime());
  const state = getState();
  return (
    selectTellsOfActivity(state) && !silenceFrom(selectSilenceWishes(state), now).isSilentAt(now)
  );
};

export const readActivity =
  (): Thunk<Promise<void>> =>
  async (dispatch, _getState, { backend, account }) => {
    if (dispatch(mayTell())) {
      dispatch(activityReceived((await backend.get(activities, account.uid))?.entries ?? []));
    }
  };

export const tellOfActivity =
  (): Thunk<Promise<void>> =>
  async (dispatch, getState, { services }) => {
    if (dispatch(mayTell()) && selectHasNews(getState())) {
      const unread = selectUnreadActivity(getState());
      dispatch(noted({ toldUpTo: selectLatest(getState()) }));
      await services.reminders.showActivity(activityWords(unread));
    }
  };

/** While the app is open its own bell tells of Activity, so the notification has no more to say. */
export const leaveActivityToTheApp: Task = ({ services, dispatch, getState, observe }) => {
  services.reminders.showActivity(null);
  return observe(selectActivity, () => {
    if (selectHasNews(getState())) {
      dispatch(noted({ toldUpTo: selectLatest(getState()) }));
    }
  });
};
