import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import { cached } from '../core/storage/persist';

const slice = createSlice({
  name: 'globe',
  /** Kept packed: an unchanged answer is then the same string, and redraws nothing. */
  initialState: { lights: null as string | null },
  reducers: {
    lightsReceived(state, { payload }: PayloadAction<string>) {
      state.lights = payload;
    },
  },
});

export const globeSlice = cached(slice, { schema: v.object({ lights: v.nullable(v.string()) }) });

export const { lightsReceived } = slice.actions;
