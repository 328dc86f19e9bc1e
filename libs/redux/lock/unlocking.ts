import { reasonOf, refused } from '../../ports/errors';
import type { Thunk } from '../core/types';
import {
  lockOpened,
  lockSet,
  selectLocked,
  selectLockSetting,
  systemSheetClosed,
  systemSheetOpened,
} from './lockSlice';
import { saveLockSetting } from './setting';

/** Opens one of the system's pickers, sheets or prompts without the lock closing behind it. */
export const withSystemSheet =
  <Result>(open: () => Promise<Result>): Thunk<Promise<Result>> =>
  async dispatch => {
    dispatch(systemSheetOpened());
    try {
      return await open();
    } finally {
      dispatch(systemSheetClosed());
    }
  };

const askPhone =
  (reason: string): Thunk<Promise<void>> =>
  async (dispatch, _getState, { services }) => {
    await services.lock.authenticate(reason);
    dispatch(lockOpened());
  };

/** `reason` is shown in the phone's prompt. */
export const unlock =
  (reason: string): Thunk<Promise<void>> =>
  async (dispatch, getState) => {
    if (selectLockSetting(getState()) !== 'phone') {
      return;
    }
    try {
      await dispatch(askPhone(reason));
    } catch (error) {
      if (reasonOf(error) !== 'noPasscode') {
        throw error;
      }
      await dispatch(saveLockSetting('account')).catch(() => dispatch(lockSet('account')));
    }
  };

/** For an action that only the phone's owner may take. Refuses with `needsAccount` if the phone cannot tell. */
export const ensureUnlocked =
  (reason: string): Thunk<Promise<void>> =>
  async (dispatch, getState) => {
    await dispatch(unlock(reason));
    if (selectLocked(getState())) {
      throw refused('needsAccount');
    }
  };

/** Either way takes the phone's own check, so that nobody else can switch it. */
export const switchLock =
  (on: boolean, reason: string): Thunk<Promise<void>> =>
  async dispatch => {
    await dispatch(on ? askPhone(reason) : ensureUnlocked(reason));
    await dispatch(saveLockSetting(on ? 'phone' : 'off'));
  };
