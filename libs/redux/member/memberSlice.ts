import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import { timeZoneSchema } from '../../domain/localDate';
import { memberSchema, type Member } from '../../domain/member';
import { clockRead } from '../core/statusSlice';
import { cached } from '../core/storage/persist';

const schema = v.object({
  /** Undefined until the server has answered once; null before onboarding. */
  record: v.nullish(v.object({ ...memberSchema.entries, timeZone: timeZoneSchema })),
  /** The phone's zone that the member chose not to switch to. */
  declinedZone: v.nullable(v.string()),
  deleted: v.boolean(),
});

const initialState: v.InferOutput<typeof schema> = { declinedZone: null, deleted: false };

const slice = createSlice({
  name: 'member',
  initialState,
  reducers: {
    memberReceived(state, { payload }: PayloadAction<Member | null>) {
      if (state.record && !payload) {
        // Deleted, perhaps from another phone.
        state.deleted = true;
      } else {
        state.record = payload;
      }
    },
    accountDeleted(state) {
      state.deleted = true;
    },
    zoneDeclined(state, { payload }: PayloadAction<string | null>) {
      state.declinedZone = payload;
    },
  },
  extraReducers: builder =>
    // Leaving a declined zone forgets it, so the next visit there is offered the switch again.
    builder.addCase(clockRead, (state, { payload }) => {
      if (state.declinedZone !== payload.phoneTimeZone) {
        state.declinedZone = null;
      }
    }),
});

export const memberSlice = cached(slice, {
  schema,
  formerName: 'practice',
  migrations: {
    2: ({ member, declinedZone, deletion }) => ({
      record: member,
      declinedZone,
      deleted: deletion === 'done',
    }),
  },
});

export const { memberReceived, accountDeleted, zoneDeclined } = slice.actions;
