import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { LocationObstacle } from '../../ports/location';
import type { ReminderAccess } from '../../ports/reminders';

interface AccessState {
  locationObstacle: LocationObstacle | null;
  /** The member has asked for the phone's position in place of their city, and it has not come yet. */
  awaitsPosition: boolean;
  reminders: ReminderAccess;
}

const initialState: AccessState = {
  locationObstacle: null,
  awaitsPosition: false,
  reminders: { daily: true, prayer: true, activity: true, exact: true },
};

/** What the phone allowed when it was last asked. */
export const accessSlice = createSlice({
  name: 'phoneAccess',
  initialState,
  reducers: {
    locationAnswered(state, { payload }: PayloadAction<LocationObstacle | null>) {
      state.locationObstacle = payload;
    },
    positionAwaited(state, { payload }: PayloadAction<boolean>) {
      state.awaitsPosition = payload;
    },
    reminderAccessRead(state, { payload }: PayloadAction<ReminderAccess>) {
      // The same answer again is then no change, and sets off no new plan.
      Object.assign(state.reminders, payload);
    },
  },
  selectors: {
    selectLocationObstacle: state => state.locationObstacle,
    selectReminderAccess: state => state.reminders,
  },
});

export const { locationAnswered, positionAwaited, reminderAccessRead } = accessSlice.actions;
export const { selectLocationObstacle, selectReminderAccess } = accessSlice.selectors;
