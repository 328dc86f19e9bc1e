import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';

export const pendingInvitationSchema = v.object({ code: v.nullable(v.string()) });

/** The invitation that nobody has answered yet. It waits through sign-up, onboarding and a restart. */
export const invitationSlice = createSlice({
  name: 'invitation',
  initialState: { code: null as string | null },
  reducers: {
    // A new object even for the same code, so that opening its link again shows it again.
    invitationReceived: (_state, { payload: code }: PayloadAction<string>) => ({ code }),
    invitationAnswered(state) {
      state.code = null;
    },
  },
});

export const { invitationReceived, invitationAnswered } = invitationSlice.actions;
