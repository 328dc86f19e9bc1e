import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import { localDateSchema } from '../../domain/localDate';
import { cached } from '../core/storage/persist';

const schema = v.object({
  /** The date on which Today offered a reminder. */
  offeredOn: v.nullable(localDateSchema),
  /** Whether this phone tells of Activity. Null until the member has been asked. */
  tellsOfActivity: v.nullable(v.boolean()),
  /** The time of the latest entry that it has told of. */
  toldUpTo: v.number(),
  /** The date on which a wake-up last read the settings. */
  settingsReadOn: v.nullable(localDateSchema),
});

type RemindersState = v.InferOutput<typeof schema>;

const initialState: RemindersState = {
  offeredOn: null,
  tellsOfActivity: null,
  toldUpTo: 0,
  settingsReadOn: null,
};

/** What belongs to this phone and this sign-in. */
const slice = createSlice({
  name: 'reminders',
  initialState,
  reducers: {
    noted: (state, { payload }: PayloadAction<Partial<RemindersState>>) => ({
      ...state,
      ...payload,
    }),
  },
});

export const remindersSlice = cached(slice, { schema });

export const { noted } = slice.actions;
