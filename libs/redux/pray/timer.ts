import { reportOnce } from '../../common/reportOnce';
import { HOUR_MS, MINUTE_MS } from '../../domain/localDate';
import { timeLeft } from '../../domain/pray/timer';
import type { RootState, Thunk } from '../core/types';
import { selectSitting, sittingChanged } from './praySlice';

/** One that ended over an hour ago is forgotten, so the next sitting starts fresh. */
export function selectTimer(state: RootState) {
  const { timer } = selectSitting(state);
  const phoneTime = state.status.now - state.clock.offset;
  return timer?.phase === 'ended' && phoneTime - timer.endsAt > HOUR_MS ? null : timer;
}

export const selectMinutes = (state: RootState) => selectSitting(state).minutes;
export const selectWithBell = (state: RootState) => selectSitting(state).withBell;

const runFor =
  (milliseconds: number): Thunk =>
  (dispatch, _getState, { services }) => {
    const endsAt = services.clock.now() + milliseconds;
    dispatch(sittingChanged({ timer: { phase: 'running', endsAt } }));
  };

export const startTimer: Thunk<Promise<void>> = async (dispatch, getState, { services }) => {
  // First, so that the phone's question takes none of the time. The timer runs whatever the answer.
  await Promise.allSettled([services.timerAlarm.requestAccess()]);
  if (!selectTimer(getState())) {
    dispatch(runFor(selectMinutes(getState()) * MINUTE_MS));
  }
};

export const pauseTimer: Thunk = (dispatch, getState, { services }) => {
  const timer = selectTimer(getState());
  if (timer?.phase === 'running') {
    const leftMs = timeLeft(timer, services.clock.now());
    dispatch(sittingChanged({ timer: { phase: 'paused', leftMs } }));
  }
};

export const resumeTimer: Thunk = (dispatch, getState) => {
  const timer = selectTimer(getState());
  if (timer?.phase === 'paused') {
    dispatch(runFor(timer.leftMs));
  }
};

export const clearTimer: Thunk = dispatch => {
  dispatch(sittingChanged({ timer: null }));
};

export const ringBell: Thunk = (_dispatch, _getState, { services }) => {
  services.bell.ring().catch(error => reportOnce(services.crashReports, error));
};

/** Switching it on lets the member hear it. */
export const switchBell =
  (withBell: boolean): Thunk =>
  dispatch => {
    dispatch(sittingChanged({ withBell }));
    if (withBell) {
      dispatch(ringBell);
    }
  };
