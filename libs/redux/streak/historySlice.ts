import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import { historySchema, withHolds } from '../../domain/history';
import { localDateSchema } from '../../domain/localDate';
import { holdSchema } from '../../domain/prayerLog';
import { cached } from '../core/storage/persist';

const schema = v.object({
  /** Null until the server has answered once. */
  saved: v.nullable(historySchema),
  /** The member's date when it last did. */
  receivedOn: v.nullable(localDateSchema),
});

type HistoryState = v.InferOutput<typeof schema>;

const slice = createSlice({
  name: 'history',
  initialState: { saved: null, receivedOn: null } as HistoryState,
  reducers: { historyReceived: (_state, { payload }: PayloadAction<HistoryState>) => payload },
});

const version1 = v.object({ history: v.optional(historySchema), loggedHolds: v.array(holdSchema) });

export const historySlice = cached(slice, {
  schema,
  formerName: 'practice',
  migrations: {
    2(stored) {
      const { history, loggedHolds } = v.parse(version1, stored);
      return { saved: history ? withHolds(history, loggedHolds) : null };
    },
  },
});

export const { historyReceived } = slice.actions;
