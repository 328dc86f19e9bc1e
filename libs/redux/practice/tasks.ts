import { openDay } from '../../domain/openDay';
import { formatDate } from '../../localization/formats';
import { notify } from '../noticesSlice';
import { sender } from '../outbox/sender';
import { selectForegroundRun } from '../session/phoneTasks';
import { during, type SessionTasks, type Task } from '../session/tasks';
import { onlineChanged, selectOnline } from '../statusSlice';
import type { RootState } from '../store';
import { holdsLane, selectUnsentHolds } from './history';
import { choicesLane, selectIsPremium, selectToday } from './member';
import {
  historyReceived,
  holdLogged,
  memberReceived,
  memberUpdated,
  serverTimeSeen,
} from './practiceSlice';

const sendHolds = sender(holdsLane, {
  async send(hold, { backend, dispatch }) {
    await backend.practice.sendHold(hold);
    dispatch(holdLogged(hold));
  },
  onRefused(hold, { dispatch }) {
    const values = { date: formatDate(hold.localDate, 'dayMonth') };
    dispatch(notify({ text: 'today.holdRefused', values, tone: 'error' }));
  },
});

const sendChoices = sender(choicesLane, {
  async send(choices, { backend, dispatch }) {
    await backend.practice.updateMember(choices);
    dispatch(memberUpdated(choices));
  },
  onRefused: (_choices, { dispatch }) =>
    dispatch(notify({ text: 'common.changeRefused', tone: 'error' })),
});

const watchMember: Task = ({ backend, dispatch }) =>
  backend.practice.watchMember({ next: member => dispatch(memberReceived(member)) });

const watchHistory: Task = ({ backend, dispatch }) =>
  backend.practice.watchHistory({ next: history => dispatch(historyReceived(history)) });

// Unsent holds go first, or the server would take their days for missed ones.
// Premium starting or renewing opens the day again, for its grace.
const selectDayToOpen = (state: RootState) =>
  selectUnsentHolds(state) ? null : [selectToday(state), selectIsPremium(state)].join();

const announceOpen: Task = ({ backend, dispatch, getState, observe }) => {
  let announced: string | null = null;
  return observe(selectDayToOpen, async day => {
    if (day === null || day === announced) {
      return;
    }
    announced = day;
    const believedOffline = !selectOnline(getState());
    try {
      const { serverTime } = await backend.call(openDay, {});
      dispatch(serverTimeSeen(serverTime));
      if (believedOffline) {
        dispatch(onlineChanged(true));
      }
    } catch {
      announced = null;
    }
  });
};

export const practiceTasks: SessionTasks = {
  always: [sendHolds, sendChoices, during(selectForegroundRun, watchMember, watchHistory)],
  inForeground: [announceOpen],
};
