import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import { REMEMBERED_ENCOURAGEMENTS, type Encouragement } from '../../domain/community/post';
import { cached } from '../core/storage/persist';

const remembered = (shareIds: string[]) =>
  [...new Set(shareIds)].slice(0, REMEMBERED_ENCOURAGEMENTS);

/** The posts that the member has encouraged, latest first, so that no other post needs a read to tell. */
const slice = createSlice({
  name: 'encouraged',
  initialState: { shareIds: [] as string[], readTo: 0 },
  reducers: {
    encouragementsReceived: (state, { payload }: PayloadAction<Encouragement[]>) =>
      payload[0]
        ? {
            shareIds: remembered([...payload.map(given => given.shareId), ...state.shareIds]),
            readTo: payload[0].createdAt,
          }
        : state,
    encouragementConfirmed(
      state,
      { payload: { shareId, given } }: PayloadAction<{ shareId: string; given: boolean }>,
    ) {
      state.shareIds = given
        ? remembered([shareId, ...state.shareIds])
        : state.shareIds.filter(id => id !== shareId);
    },
  },
});

export const encouragedSlice = cached(slice, {
  schema: v.object({ shareIds: v.array(v.string()), readTo: v.number() }),
});

export const { encouragementsReceived, encouragementConfirmed } = slice.actions;
