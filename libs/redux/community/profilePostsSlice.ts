import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Post } from '../../domain/community/post';
import { changesReceived } from './feedSlice';

/** The posts on each profile, by its member. They are never saved. */
export const profilePostsSlice = createSlice({
  name: 'profilePosts',
  initialState: {} as Record<string, Post[]>,
  reducers: {
    profilePostsReceived(state, { payload }: PayloadAction<{ uid: string; posts: Post[] }>) {
      state[payload.uid] = payload.posts;
    },
    profilePostsDropped(state, { payload: uid }: PayloadAction<string>) {
      delete state[uid];
    },
  },
  extraReducers: builder =>
    builder.addCase(changesReceived, (state, { payload: { changes } }) => {
      for (const { id, userId = '', shareId } of changes) {
        if (!shareId && state[userId]) {
          state[userId] = state[userId].filter(post => post.postId !== id);
        }
      }
    }),
});

export const { profilePostsReceived, profilePostsDropped } = profilePostsSlice.actions;
