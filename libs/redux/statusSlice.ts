import {
  createSelectorCreator,
  createSlice,
  lruMemoize,
  type PayloadAction,
} from '@reduxjs/toolkit';

export const statusSlice = createSlice({
  name: 'status',
  initialState: {
    online: true,
    foreground: true,
    /** Goes up on resume, reconnect and pull to refresh. Whatever reads the server starts over when it does. */
    refreshCount: 0,
    /** The phone's clock, fresh to the minute. */
    now: 0,
    phoneTimeZone: 'UTC',
  },
  reducers: {
    onlineChanged(state, { payload }: PayloadAction<boolean>) {
      state.refreshCount += Number(payload && !state.online);
      state.online = payload;
    },
    foregroundChanged(state, { payload }: PayloadAction<boolean>) {
      state.refreshCount += Number(payload && !state.foreground);
      state.foreground = payload;
    },
    refreshRequested(state) {
      state.refreshCount += 1;
    },
    clockRead: (state, { payload }: PayloadAction<{ now: number; phoneTimeZone: string }>) => ({
      ...state,
      ...payload,
    }),
  },
  selectors: {
    selectOnline: state => state.online,
    selectForeground: state => state.foreground,
    selectRefreshCount: state => state.refreshCount,
    selectNow: state => state.now,
    selectPhoneTimeZone: state => state.phoneTimeZone,
  },
});

export const { onlineChanged, foregroundChanged, refreshRequested, clockRead } =
  statusSlice.actions;
export const {
  selectOnline,
  selectForeground,
  selectRefreshCount,
  selectNow,
  selectPhoneTimeZone,
} = statusSlice.selectors;

/** For a selector that reads `selectNow`. The default kind would remember its answer for every minute. */
export const createClockSelector = createSelectorCreator(lruMemoize);
