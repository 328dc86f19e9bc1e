import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import {
  mayHaveLostPassword,
  signInDetailsSchema,
  type SignInDetails,
} from '../../domain/account/signIn';
import { cached } from '../core/storage/persist';
import type { RootState } from '../core/types';

const schema = v.object({
  ...signInDetailsSchema.entries,
  /** Whether the member knows that the account has no password. */
  knowsAppleOnly: v.boolean(),
});

const initialState: v.InferOutput<typeof schema> = {
  email: null,
  // Until Auth says otherwise.
  emailVerified: true,
  hasPassword: false,
  hasApple: false,
  knowsAppleOnly: false,
};

const slice = createSlice({
  name: 'signIn',
  initialState,
  reducers: {
    signInChanged(state, { payload }: PayloadAction<Partial<SignInDetails>>) {
      Object.assign(state, payload);
    },
    appleOnlyNoted(state) {
      state.knowsAppleOnly = true;
    },
  },
});

export const signInSlice = cached(slice, { schema });

export const { signInChanged, appleOnlyNoted } = slice.actions;

export const selectSignIn = (state: RootState) => state.signIn;

export function selectSignInNote({ signIn }: RootState) {
  if (signIn.hasPassword && !signIn.emailVerified) {
    return 'unconfirmed';
  }
  return !signIn.knowsAppleOnly && mayHaveLostPassword(signIn) ? 'appleOnly' : null;
}
