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
  /** The place's zone and the phone's, when the place was last known to be right. */
  confirmed: v.nullish(v.object({ placeZone: v.string(), phoneZone: v.string() }), null),
  hasMovedSinceAdjusting: v.optional(v.boolean(), false),
  declinedPlace: v.optional(v.boolean(), false),
  askedToRemind: v.boolean(),
});

type TimesState = v.InferOutput<typeof schema>;

const initialState: TimesState = {
  settings: { chosenAt: {} },
  settingsKnown: false,
  fix: null,
  confirmed: null,
  hasMovedSinceAdjusting: false,
  declinedPlace: false,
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
    placeConfirmed(state, { payload }: PayloadAction<TimesState['confirmed']>) {
      state.confirmed = payload;
    },
    movedSinceAdjusting(state, { payload }: PayloadAction<boolean>) {
      state.hasMovedSinceAdjusting = payload;
    },
    placeOfferDeclined(state) {
      state.declinedPlace = true;
    },
    reminderAccessAsked(state) {
      state.askedToRemind = true;
    },
  },
});

export const timesSlice = cached(slice, { schema });

export const {
  settingsReceived,
  fixChanged,
  placeConfirmed,
  movedSinceAdjusting,
  placeOfferDeclined,
  reminderAccessAsked,
} = slice.actions;
