import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';

/** The three ways in which a guide gives recited words. */
export const LAYERS = ['original', 'transliteration', 'meaning'] as const;

export type Layer = (typeof LAYERS)[number];

export const readingSchema = v.object({ hidden: v.array(v.picklist(LAYERS)) });

const initialState: v.InferOutput<typeof readingSchema> = { hidden: [] };

export const readingSlice = createSlice({
  name: 'reading',
  initialState,
  reducers: {
    layerToggled(state, { payload }: PayloadAction<Layer>) {
      const hidden = LAYERS.filter(layer => state.hidden.includes(layer) !== (layer === payload));
      // Hiding the last one shows the other two, so that there are always words to read.
      state.hidden = hidden.length < LAYERS.length ? hidden : [payload];
    },
  },
});

export const { layerToggled } = readingSlice.actions;
