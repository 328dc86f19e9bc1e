import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Place } from '../../domain/times/place';
import { withChanges, type ChosenSettings } from '../../domain/times/settings';

interface Fix {
  place: Place;
  /** The phone's zone at the time, which had a say in the place's. */
  phoneZone: string;
}

interface TimesState {
  settings: ChosenSettings;
  /** Until the server has answered once, `settings` holds only what this phone has sent. */
  settingsKnown: boolean;
  /** Where this phone last found itself. It is never sent anywhere. */
  fix: Fix | null;
  askedToRemind: boolean;
}

const initialState: TimesState = {
  settings: {},
  settingsKnown: false,
  fix: null,
  askedToRemind: false,
};

export const timesSlice = createSlice({
  name: 'times',
  initialState,
  reducers: {
    settingsReceived(state, { payload }: PayloadAction<ChosenSettings>) {
      state.settings = payload;
      state.settingsKnown = true;
    },
    /** Bridges the moment between a confirmed write and its echo from the listener. */
    settingsUpdated(state, { payload }: PayloadAction<ChosenSettings>) {
      state.settings = withChanges(state.settings, payload);
    },
    fixChanged(state, { payload }: PayloadAction<Fix | null>) {
      state.fix = payload;
    },
    reminderAccessAsked(state) {
      state.askedToRemind = true;
    },
  },
});

export const { settingsReceived, settingsUpdated, fixChanged, reminderAccessAsked } =
  timesSlice.actions;
