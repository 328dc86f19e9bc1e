import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import { signInRevoked } from './revocationSlice';

const MOST_REMEMBERED = 5;

export const emailsSchema = v.object({ remembered: v.array(v.string()) });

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
  extraReducers: builder =>
    builder.addCase(signInRevoked, (state, { payload: { account, reason } }) => {
      if (reason === 'deleted') {
        state.remembered = state.remembered.filter(email => email !== account.email);
      }
    }),
});

export const { emailRemembered, emailForgotten } = emailsSlice.actions;
