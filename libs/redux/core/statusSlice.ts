import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { appBackgrounded, appResumed } from './events';

export type ServerPart = 'firestore' | 'functions';

export const statusSlice = createSlice({
  name: 'status',
  initialState: {
    answering: { firestore: true, functions: true },
    foreground: true,
    language: 'en',
    /** The time by the server's clock, fresh to the minute. */
    now: 0,
    phoneTimeZone: 'UTC',
  },
  reducers: {
    answeringChanged(state, { payload }: PayloadAction<{ part: ServerPart; answering: boolean }>) {
      state.answering[payload.part] = payload.answering;
    },
    languageChanged(state, { payload }: PayloadAction<string>) {
      state.language = payload;
    },
    clockRead: (state, { payload }: PayloadAction<{ now: number; phoneTimeZone: string }>) => ({
      ...state,
      ...payload,
    }),
  },
  extraReducers: builder =>
    builder
      .addCase(appResumed, state => ({ ...state, foreground: true }))
      .addCase(appBackgrounded, state => ({ ...state, foreground: false })),
  selectors: {
    /** Offline means that some part of the server is not answering, whatever the radio says. */
    selectOnline: ({ answering }) => answering.firestore && answering.functions,
    selectCutOff: ({ answering }) => !answering.firestore && !answering.functions,
    selectForeground: state => state.foreground,
    selectLanguage: state => state.language,
    selectNow: state => state.now,
    selectPhoneTimeZone: state => state.phoneTimeZone,
  },
});

export const { answeringChanged, clockRead, languageChanged } = statusSlice.actions;
export const {
  selectOnline,
  selectCutOff,
  selectForeground,
  selectLanguage,
  selectNow,
  selectPhoneTimeZone,
} = statusSlice.selectors;
