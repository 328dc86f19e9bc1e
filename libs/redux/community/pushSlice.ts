import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** This phone's token, as against the account's, which may be another phone's. */
export const pushSlice = createSlice({
  name: 'push',
  initialState: { token: null as string | null },
  reducers: {
    tokenReceived: (_state, { payload: token }: PayloadAction<string>) => ({ token }),
  },
});

export const { tokenReceived } = pushSlice.actions;
