import { holdAt, isClockBehind } from '../../domain/prayerLog';
import { notify } from '../noticesSlice';
import { clockRead } from '../statusSlice';
import type { Thunk } from '../store';
import { holdsLane, selectPrayedToday } from './history';
import { selectTimeZone, selectToday } from './member';

/** A finished hold. The day shows as done before this returns; the promise is for it reaching the disk. */
export const markToday =
  (): Thunk<Promise<void>> =>
  async (dispatch, getState, { services: { clock, haptics }, saveNow }) => {
    const now = clock.now();
    const hold = holdAt(now, selectTimeZone(getState()));
    if (hold.localDate !== selectToday(getState())) {
      dispatch(clockRead({ now, phoneTimeZone: clock.timeZone() }));
    }
    const state = getState();
    if (selectPrayedToday(state)) {
      return;
    }
    if (isClockBehind(now, state.practice.lastServerTime)) {
      dispatch(notify({ text: 'today.checkClock', tone: 'error' }));
      return;
    }
    dispatch(holdsLane.queue(hold.localDate, hold));
    haptics.success();
    await saveNow();
  };
