import type { Stop } from '../../ports/listening';
import { appBackgrounded, appResumed } from '../core/events';
import type { Feature, StateOf } from '../core/feature';
import { selectForeground } from '../core/statusSlice';
import { stopAll } from '../core/tasks';
import type { RootState, Task } from '../core/types';
import { lockClosed, lockSlice, selectHasLock, selectLocked } from './lockSlice';
import { loadLockSetting } from './setting';

/** Long enough to find a photo. After that, the member may have left the picker open and walked away. */
const SYSTEM_SHEET_LIMIT_MS = 120_000;

const slices = [lockSlice];

declare module '../core/types' {
  interface RootState extends StateOf<typeof slices> {}
}

const readSetting: Task = ({ dispatch }) => {
  dispatch(loadLockSetting());
};

const closeInBackground: Task = ({ services: { lock, clock }, on, dispatch, getState }) => {
  let leftForSheetAt: number | null = null;
  return stopAll(
    on([appBackgrounded], () => {
      const isSheet = lock.sheetsLeaveApp && getState().lock.systemSheets > 0;
      leftForSheetAt = isSheet ? clock.now() : null;
      if (!isSheet) {
        dispatch(lockClosed());
      }
    }),
    on([appResumed], () => {
      if (leftForSheetAt && Math.abs(clock.now() - leftForSheetAt) > SYSTEM_SHEET_LIMIT_MS) {
        dispatch(lockClosed());
      }
    }),
  );
};

function selectExposure(state: RootState) {
  if (!selectForeground(state)) {
    return 'away';
  }
  return selectHasLock(state) && !selectLocked(state) ? 'private' : 'public';
}

const hideInSwitcher: Task = ({ services, observe }) => {
  let stopHiding: Stop | undefined;
  return stopAll(
    observe(selectExposure, exposure => {
      // The switcher's picture may be taken before the lock is drawn, so nothing changes while away.
      if (exposure !== 'away') {
        const stopEarlier = stopHiding;
        // Asked afresh on each return, since Android may have replaced the window.
        stopHiding = exposure === 'private' ? services.lock.hideInSwitcher() : undefined;
        stopEarlier?.();
      }
    }),
    () => stopHiding?.(),
  );
};

export const lockFeature: Feature = {
  slices,
  tasks: [readSetting, closeInBackground, hideInSwitcher],
};
