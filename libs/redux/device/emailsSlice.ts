import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

const MOST_REMEMBERED = 5;

/** Emails of the accounts that chose "Switch account" here. A plain sign-out leaves none. */
export const emailsSlice = createSlice({
  name: 'emails',
  initialState: { remembered: [] as string[] },
  reducers: {
    emailRemembered(state, { payload }: PayloadAction<string>) {
      state.remembered = [...new Set([payload, ...state.remembered])].slice(0, MOST_REMEMBERED);
    },
    emailForgotten(state, { payload }: PayloadAction<string | null>) {
      state.remembered = state.remembered.filter(email => email !== payload);
    },
  },
});

export const { emailRemembered, emailForgotten } = emailsSlice.actions;
