import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Post } from '../../domain/community/post';
import { postsRecalled, profileReceived } from './peopleSlice';

interface PostsState {
  /** By `shareId`; null for one that may no longer be seen. */
  live: Record<string, Post | null>;
  /** The member's own change to a count, shown for as long as the server's figure is still `from`. */
  uncounted: Record<string, { from: number; change: number }>;
}

const initialState: PostsState = { live: {}, uncounted: {} };

interface SettledEncouragement {
  shareId: string;
  given: boolean;
  /** The post's count before the write, or null if the write changed nothing. */
  countBefore: number | null;
}

/** Every post seen since launch, in the feed or on a profile. It is never saved. */
export const postsSlice = createSlice({
  name: 'posts',
  initialState,
  reducers: {
    postReceived(state, { payload: post }: PayloadAction<Post>) {
      state.live[post.shareId] = post;
      if (state.uncounted[post.shareId]?.from !== post.encourageCount) {
        delete state.uncounted[post.shareId];
      }
    },
    postLost(state, { payload: shareId }: PayloadAction<string>) {
      state.live[shareId] = null;
    },
    encouragementSettled({ uncounted }, { payload }: PayloadAction<SettledEncouragement>) {
      const { shareId, given, countBefore: from } = payload;
      if (from !== null) {
        const earlier = uncounted[shareId]?.from === from ? uncounted[shareId].change : 0;
        uncounted[shareId] = { from, change: earlier + (given ? 1 : -1) };
      }
    },
  },
  extraReducers: builder =>
    builder
      .addCase(profileReceived, (state, { payload }) => {
        for (const post of payload.profile?.posts ?? []) {
          state.live[post.shareId] = post;
        }
      })
      .addCase(postsRecalled, ({ live }, { payload }) =>
        payload.forEach(shareId => delete live[shareId]),
      ),
});

export const { postReceived, postLost, encouragementSettled } = postsSlice.actions;
