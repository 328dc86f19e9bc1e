import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/**
 * What opens the lock. It becomes `account` once the phone is found without a passcode, since
 * anyone could then set one of their own.
 */
export type LockSetting = 'off' | 'phone' | 'account';

export const lockSlice = createSlice({
  name: 'lock',
  initialState: {
    /** Null until storage has answered. */
    setting: null as LockSetting | null,
    open: false,
    /** How many of the system's pickers and sheets the app has open. */
    systemSheets: 0,
  },
  reducers: {
    lockSet(state, { payload }: PayloadAction<LockSetting>) {
      state.setting = payload;
    },
    lockOpened(state) {
      state.open = true;
    },
    lockClosed(state) {
      state.open = false;
    },
    systemSheetOpened(state) {
      state.systemSheets++;
    },
    systemSheetClosed(state) {
      state.systemSheets--;
    },
  },
  selectors: {
    selectLockSetting: ({ setting }) => setting,
    selectHasLock: ({ setting }) => setting === 'phone' || setting === 'account',
    /** While this is true, nothing private may be on screen. */
    selectLocked: ({ setting, open }) => setting !== 'off' && !open,
  },
});

export const { lockSet, lockOpened, lockClosed, systemSheetOpened, systemSheetClosed } =
  lockSlice.actions;
export const { selectLockSetting, selectHasLock, selectLocked } = lockSlice.selectors;
