import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { LocationObstacle } from '../../ports/location';
import type { ReminderAccess } from '../../ports/reminders';

interface AccessState {
  locationObstacle: LocationObstacle | null;
  reminders: ReminderAccess;
}

const initialState: AccessState = {
  locationObstacle: null,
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

export const { locationAnswered, reminderAccessRead } = accessSlice.actions;
export const { selectLocationObstacle, selectReminderAccess } = accessSlice.selectors;
