import { t } from 'i18next';
import { reportOnce } from '../../common/reportOnce';
import { during } from '../core/tasks';
import type { RootState, Task, Thunk } from '../core/types';
import { alarmAnswered, selectSitting, sittingChanged } from './praySlice';
import { ringBell, selectWithBell } from './timer';

const CHECK_MS = 1000;
/** This long before the end, an app in view takes over from the alarm, so that only one rings. */
const TAKE_OVER_MS = 2000;

function selectEndsAt(state: RootState) {
  const { timer } = selectSitting(state);
  return timer?.phase === 'running' ? timer.endsAt : null;
}

const setAlarm =
  (at: number): Thunk =>
  (dispatch, getState, { services }) => {
    const withBell = selectWithBell(getState());
    services.timerAlarm
      .set({
        at,
        withBell,
        title: t('pray.alarm.title'),
        body: t('pray.alarm.body'),
        kindName: t(withBell ? 'pray.alarm.bellKind' : 'pray.alarm.quietKind'),
      })
      .then(
        obstacle => dispatch(alarmAnswered(obstacle)),
        () => dispatch(alarmAnswered('failed')),
      );
  };

const clearAlarm: Thunk = (_dispatch, _getState, { services }) => {
  services.timerAlarm.clear().catch(error => reportOnce(services.crashReports, error));
};

const watchTimer: Task = ({ services, dispatch, getState }) => {
  const endsAt = selectEndsAt(getState()) ?? 0;
  const endedOutOfSight = services.clock.now() >= endsAt;
  let takenOver = false;
  let nextCheck: ReturnType<typeof setTimeout> | undefined;

  function end() {
    if (!endedOutOfSight) {
      services.haptics.counted('round');
      if (selectWithBell(getState())) {
        dispatch(ringBell);
      }
    }
    dispatch(sittingChanged({ timer: { phase: 'ended', endsAt } }));
  }

  function check() {
    const left = endsAt - services.clock.now();
    if (left <= TAKE_OVER_MS && !takenOver) {
      takenOver = true;
      dispatch(clearAlarm);
    }
    if (left > 0) {
      nextCheck = setTimeout(check, Math.min(left, CHECK_MS));
    } else {
      end();
    }
  }

  if (!endedOutOfSight) {
    dispatch(setAlarm(endsAt));
  }
  check();
  return () => {
    clearTimeout(nextCheck);
    if (selectEndsAt(getState()) !== endsAt) {
      dispatch(clearAlarm);
    } else if (takenOver) {
      dispatch(setAlarm(endsAt));
    }
  };
};

/** A foreground task. Each resume sets the alarm again, which picks up a permission granted meanwhile. */
export const endOnTime = during(selectEndsAt, watchTimer);
