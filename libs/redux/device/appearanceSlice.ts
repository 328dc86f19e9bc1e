import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { DEFAULT_APPEARANCE, type Appearance } from '../../common/appearance';

export const appearanceSlice = createSlice({
  name: 'appearance',
  initialState: DEFAULT_APPEARANCE,
  reducers: {
    appearanceChanged: (state, { payload }: PayloadAction<Partial<Appearance>>) => ({
      ...state,
      ...payload,
    }),
  },
});

export const { appearanceChanged } = appearanceSlice.actions;
