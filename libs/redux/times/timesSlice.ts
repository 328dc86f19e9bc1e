import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import { placeSchema } from '../../domain/times/place';
import { prayerSettings } from '../../domain/times/settings';
import { cached } from '../core/storage/persist';

const schema = v.object({
  settings: prayerSettings.schema,
  /** False until the server has answered once. */
  settingsKnown: v.boolean(),
  /** Where this phone last found itself, and its zone at the time. It is never sent anywhere. */
  fix: v.nullable(v.object({ place: placeSchema, phoneZone: v.string() })),
  askedToRemind: v.boolean(),
});

type TimesState = v.InferOutput<typeof schema>;

const initialState: TimesState = {
  settings: { chosenAt: {} },
  settingsKnown: false,
  fix: null,
  askedToRemind: false,
};

const slice = createSlice({
  name: 'times',
  initialState,
  reducers: {
    settingsReceived(state, { payload }: PayloadAction<TimesState['settings'] | null>) {
      state.settings = payload ?? initialState.settings;
      state.settingsKnown = true;
    },
    fixChanged(state, { payload }: PayloadAction<TimesState['fix']>) {
      state.fix = payload;
    },
    reminderAccessAsked(state) {
      state.askedToRemind = true;
    },
  },
});

export const timesSlice = cached(slice, { schema });

export const { settingsReceived, fixChanged, reminderAccessAsked } = slice.actions;
