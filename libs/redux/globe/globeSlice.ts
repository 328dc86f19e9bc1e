import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const globeSlice = createSlice({
  name: 'globe',
  /** Kept packed: an unchanged answer is then the same string, and redraws nothing. */
  initialState: { lights: null as string | null },
  reducers: {
    lightsReceived(state, { payload }: PayloadAction<string>) {
      state.lights = payload;
    },
  },
});

export const { lightsReceived } = globeSlice.actions;
