import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { FollowStatus, ListedPerson } from '../../domain/community/people';
import { authorsReceived } from './feedSlice';

/** The member's follow of each person met since launch. */
export const followsSlice = createSlice({
  name: 'follows',
  initialState: {} as Record<string, FollowStatus>,
  reducers: {
    followReceived(state, { payload }: PayloadAction<{ uid: string; status: FollowStatus }>) {
      state[payload.uid] = payload.status;
    },
    peopleFound(state, { payload }: PayloadAction<ListedPerson[]>) {
      payload.forEach(({ uid, status }) => status && (state[uid] = status));
    },
  },
  // A follow can begin and end while the phone is not listening.
  extraReducers: builder =>
    builder.addCase(authorsReceived, (state, { payload: authors }) => {
      Object.keys(state)
        .filter(uid => state[uid] === 'accepted' && !(uid in authors))
        .forEach(uid => (state[uid] = 'none'));
    }),
});

export const { followReceived, peopleFound } = followsSlice.actions;
