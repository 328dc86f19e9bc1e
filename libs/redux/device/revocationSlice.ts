import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Revocation } from '../../ports/auth';

/** Why the last sign-in ended, for Welcome to say. It is never saved. */
export const revocationSlice = createSlice({
  name: 'revocation',
  initialState: null as Revocation['reason'] | null,
  reducers: {
    signInRevoked: (_state, { payload }: PayloadAction<Revocation>) => payload.reason,
    signedIn: () => null,
  },
});

export const { signInRevoked, signedIn } = revocationSlice.actions;
