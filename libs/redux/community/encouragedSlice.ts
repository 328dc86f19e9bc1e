import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { REMEMBERED_ENCOURAGEMENTS, type Encouragement } from '../../domain/community/post';
import { encouragementSettled } from './postsSlice';

const remembered = (shareIds: string[]) =>
  [...new Set(shareIds)].slice(0, REMEMBERED_ENCOURAGEMENTS);

/** The posts that the member has encouraged, latest first, so that no other post needs a read to tell. */
export const encouragedSlice = createSlice({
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
  },
  extraReducers: builder =>
    builder.addCase(encouragementSettled, (state, { payload: { shareId, given } }) => {
      state.shareIds = given
        ? remembered([shareId, ...state.shareIds])
        : state.shareIds.filter(id => id !== shareId);
    }),
});

export const { encouragementsReceived } = encouragedSlice.actions;
