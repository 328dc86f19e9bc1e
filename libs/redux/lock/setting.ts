import { refused } from '../../ports/errors';
import { keptPrefix } from '../core/storage/keys';
import type { Thunk } from '../core/types';
import { lockSet, type LockSetting } from './lockSlice';

// A stored slice that cannot be read counts as empty, which would switch the lock off. So it has a key of its own.
const keyOf = (uid: string) => `${keptPrefix(uid)}lock`;

/** Only a clear "nothing stored" means off. */
export const loadLockSetting =
  (): Thunk<Promise<void>> =>
  async (dispatch, _getState, { services, account }) => {
    const stored = await services.storage.getItem(keyOf(account.uid)).catch(() => 'phone');
    dispatch(lockSet(stored === null ? 'off' : stored === 'account' ? 'account' : 'phone'));
  };

export const saveLockSetting =
  (setting: LockSetting): Thunk<Promise<void>> =>
  async (dispatch, _getState, { services: { storage }, account }) => {
    const key = keyOf(account.uid);
    await (setting === 'off' ? storage.removeItem(key) : storage.setItem(key, setting)).catch(
      error => {
        throw refused('noSpace', error);
      },
    );
    dispatch(lockSet(setting));
  };
