import { users } from '../../domain/member';
import { dayChanged } from '../core/events';
import type { Feature, StateOf } from '../core/feature';
import { reporting } from '../core/liveQuery';
import { selectForeground } from '../core/statusSlice';
import { during, retryOnReconnect } from '../core/tasks';
import type { LiveQuery, Task } from '../core/types';
import { choicesLane } from './choicesLane';
import { memberReceived, memberSlice } from './memberSlice';
import { selectOnboardingUnsent, selectToday } from './selectors';

const slices = [memberSlice];

declare module '../core/types' {
  interface RootState extends StateOf<typeof slices> {}
}

export const watchMember: LiveQuery =
  progress =>
  (dispatch, _getState, { backend, account }) =>
    backend.watch(
      users,
      account.uid,
      reporting(progress, record => dispatch(memberReceived(record))),
    );

const skipWaitIfNew: Task = ({ account, dispatch }) => {
  if (account.isNew) {
    dispatch(memberReceived(null));
  }
};

const announceNewDays: Task = ({ dispatch, getState, observe }) => {
  let known = selectToday(getState());
  return observe(selectToday, today => {
    if (today !== known) {
      known = today;
      dispatch(dayChanged());
    }
  });
};

export const memberFeature: Feature = {
  slices,
  senders: [choicesLane.sender],
  tasks: [
    skipWaitIfNew,
    announceNewDays,
    during(
      state => selectForeground(state) && !selectOnboardingUnsent(state),
      retryOnReconnect(watchMember),
    ),
  ],
};
