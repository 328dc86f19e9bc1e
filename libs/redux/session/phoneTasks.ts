import { MINUTE_MS } from '../../domain/localDate';
import { isPremiumAt } from '../../domain/member';
import { selectIsPremium, selectMember } from '../practice/member';
import {
  clockRead,
  foregroundChanged,
  onlineChanged,
  selectForeground,
  selectNow,
  selectRefreshCount,
} from '../statusSlice';
import type { RootState } from '../store';
import { during, stopAll, type SessionTasks, type Task } from './tasks';

export const selectForegroundRun = (state: RootState) =>
  selectForeground(state) ? selectRefreshCount(state) : null;

// Looking every second catches midnight, a clock jump and the end of Premium alike.
const followClock: Task = ({ services: { clock }, dispatch, getState }) => {
  const read = () => dispatch(clockRead({ now: clock.now(), phoneTimeZone: clock.timeZone() }));
  read();
  const timer = setInterval(() => {
    const state = getState();
    const now = clock.now();
    const minuteTurned = Math.floor(now / MINUTE_MS) !== Math.floor(selectNow(state) / MINUTE_MS);
    if (minuteTurned || selectIsPremium(state) !== isPremiumAt(selectMember(state), now)) {
      read();
    }
  }, 1000);
  return () => clearInterval(timer);
};

const followConnection: Task = ({ services, dispatch, observe }) =>
  stopAll(
    observe(selectRefreshCount, () => services.setNetworkEnabled(true)),
    services.online.watch(online => {
      dispatch(onlineChanged(online));
      services.setNetworkEnabled(online);
    }),
  );

const followForeground: Task = ({ services, dispatch, saveNow }) =>
  services.foreground.watch(foreground => {
    dispatch(foregroundChanged(foreground));
    saveNow();
  });

export const phoneTasks: SessionTasks = {
  // The clock comes first, so that it is read once even by a launch into the background.
  always: [during(selectForegroundRun, followClock), followConnection, followForeground],
};
