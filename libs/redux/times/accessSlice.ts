import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { LocationObstacle } from '../../ports/location';

interface AccessState {
  locationObstacle: LocationObstacle | null;
}

const initialState: AccessState = { locationObstacle: null };

/** What the phone allowed when it was last asked. */
export const accessSlice = createSlice({
  name: 'phoneAccess',
  initialState,
  reducers: {
    locationAnswered(state, { payload }: PayloadAction<LocationObstacle | null>) {
      state.locationObstacle = payload;
    },
  },
  selectors: { selectLocationObstacle: state => state.locationObstacle },
});

export const { locationAnswered } = accessSlice.actions;
export const { selectLocationObstacle } = accessSlice.selectors;
