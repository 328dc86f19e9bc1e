import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { TextKey } from '../../localization';
import type { RootState, Task } from './types';

export interface Notice {
  text: TextKey;
  values?: Record<string, string | number>;
  /** An error stays until it is dismissed or stops being true; good news leaves by itself. */
  tone: 'error' | 'success';
  /** The notice goes as soon as this is false. */
  whileTrue?(state: RootState): boolean;
}

export const noticeKey = ({ text, values }: Notice) => text + JSON.stringify(values ?? {});

const without = (notices: Notice[], notice: Notice) =>
  notices.filter(other => noticeKey(other) !== noticeKey(notice));

/** Messages shown at the foot of whichever screen is open. */
export const noticesSlice = createSlice({
  name: 'notices',
  initialState: [] as Notice[],
  reducers: {
    notify: (state, { payload }: PayloadAction<Notice>) => [...without(state, payload), payload],
    noticeRemoved(state, { payload }: PayloadAction<Notice>) {
      const others = without(state, payload);
      return others.length < state.length ? others : state;
    },
  },
});

export const { notify, noticeRemoved } = noticesSlice.actions;

export const selectNotices = (state: RootState) => state.notices;

export const removeUntrueNotices: Task = ({ observe, dispatch }) =>
  observe(
    state => state.notices.find(notice => notice.whileTrue?.(state) === false),
    notice => notice && dispatch(noticeRemoved(notice)),
  );
