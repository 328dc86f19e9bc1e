import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { TextKey } from '../localization';

interface Notice {
  text: TextKey;
  values?: Record<string, string | number>;
  /** An error stays until it is dismissed; good news leaves by itself. */
  tone: 'error' | 'success';
}

/** Messages shown over any screen, one at a time. */
export const noticesSlice = createSlice({
  name: 'notices',
  initialState: [] as Notice[],
  reducers: {
    notify: (state, { payload }: PayloadAction<Notice>) => [
      ...state.filter(notice => notice.text !== payload.text),
      payload,
    ],
    noticeDismissed: state => state.slice(0, -1),
  },
  selectors: { selectNotice: state => state.at(-1) },
});

export const { notify, noticeDismissed } = noticesSlice.actions;
export const { selectNotice } = noticesSlice.selectors;
