import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Post } from '../../domain/community/post';

interface PostsState {
  /** By `shareId`; null for one that may no longer be seen. */
  live: Record<string, Post | null>;
}

const initialState: PostsState = { live: {} };

/** Every post seen since launch, in the feed or on a profile. It is never saved. */
export const postsSlice = createSlice({
  name: 'posts',
  initialState,
  reducers: {
    postReceived(state, { payload: post }: PayloadAction<Post>) {
      state.live[post.shareId] = post;
    },
    postLost(state, { payload: shareId }: PayloadAction<string>) {
      state.live[shareId] = null;
    },
    /** Posts that have left the member's feed, and must be read again before they are shown anywhere. */
    postsRevoked: ({ live }, { payload: shareIds }: PayloadAction<string[]>) =>
      shareIds.forEach(shareId => delete live[shareId]),
  },
});

export const { postReceived, postLost, postsRevoked } = postsSlice.actions;
