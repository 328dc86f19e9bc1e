import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import { dotSchema, type Dot } from '../../domain/globe/lights';
import { cached } from '../core/storage/persist';

const schema = v.object({
  /** Kept packed: an unchanged answer is then the same string, and redraws nothing. */
  lights: v.nullish(v.string(), null),
  receivedAt: v.optional(v.number(), 0),
  /** Where the server last counted the member. */
  ownDot: v.nullish(dotSchema, null),
});

const slice = createSlice({
  name: 'globe',
  initialState: v.parse(schema, {}),
  reducers: {
    lightsReceived: (state, { payload }: PayloadAction<{ lights: string; receivedAt: number }>) =>
      Object.assign(state, payload),
    ownDotReceived(state, { payload }: PayloadAction<Dot | null>) {
      state.ownDot = payload;
    },
  },
});

export const globeSlice = cached(slice, { schema });

export const { lightsReceived, ownDotReceived } = slice.actions;
