import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import {
  feedSchema,
  trimmed,
  withLatest,
  withOlder,
  type Feed,
  type FeedCursor,
  type FeedItem,
  type PostReference,
} from '../../domain/community/feed';
import { postSchema } from '../../domain/community/post';
import { cached } from '../core/storage/persist';
import { followReceived } from './followsSlice';
import { postLost, postReceived } from './postsSlice';

/** Even at 5,000 characters each, this many stay under Android's limit for one stored value. */
const SAVED_POSTS = 60;

const schema = v.object({
  /** Null until the server has answered once. */
  known: v.nullable(feedSchema),
  /** Copies of the latest posts by `shareId`, for a restart or a spell offline. */
  saved: v.record(v.string(), postSchema),
});

type FeedState = v.InferOutput<typeof schema>;

const initialState: FeedState = { known: null, saved: {} };

const worthSaving = (feed: Feed | null) =>
  new Set(feed?.items.slice(0, SAVED_POSTS).map(item => item.post?.shareId));

function replaceFeed(state: FeedState, feed: Feed) {
  state.known = feed;
  const wanted = worthSaving(feed);
  for (const shareId of Object.keys(state.saved)) {
    if (!wanted.has(shareId)) {
      delete state.saved[shareId];
    }
  }
}

function dropPosts(state: FeedState, matches: (post: PostReference) => boolean) {
  const items = state.known?.items.filter(({ post }) => post && !matches(post)) ?? [];
  if (state.known && items.length < state.known.items.length) {
    replaceFeed(state, { ...state.known, items });
  }
}

const slice = createSlice({
  name: 'feed',
  initialState,
  reducers: {
    latestReceived: (state, { payload }: PayloadAction<FeedItem[]>) =>
      replaceFeed(state, withLatest(state.known, payload)),
    olderReceived(state, { payload }: PayloadAction<{ after: FeedCursor; page: FeedItem[] }>) {
      // The feed may have started over while the page was on its way.
      if (state.known && state.known.readTo?.id === payload.after.id) {
        replaceFeed(state, withOlder(state.known, payload.page));
      }
    },
    feedTrimmed(state, { payload: now }: PayloadAction<number>) {
      if (state.known) {
        replaceFeed(state, trimmed(state.known, SAVED_POSTS, now));
      }
    },
  },
  extraReducers: builder =>
    builder
      .addCase(postReceived, (state, { payload: post }) => {
        if (worthSaving(state.known).has(post.shareId)) {
          state.saved[post.shareId] = post;
        }
      })
      .addCase(postLost, (state, { payload }) => dropPosts(state, post => post.shareId === payload))
      .addCase(followReceived, (state, { payload: { uid, status } }) => {
        if (status === 'none') {
          dropPosts(state, post => post.authorId === uid);
        }
      }),
});

export const feedSlice = cached(slice, { schema });

export const { latestReceived, olderReceived, feedTrimmed } = slice.actions;
