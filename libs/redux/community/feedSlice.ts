import { createSlice, current, type PayloadAction } from '@reduxjs/toolkit';
import { createTransform } from 'redux-persist';
import * as v from 'valibot';
import {
  AUTHORS_PER_QUERY,
  authorsSchema,
  cursorAt,
  cursorSchema,
  newestFirst,
  type Authors,
  type FeedCursor,
  type FeedPage,
} from '../../domain/community/feed';
import {
  FEED_LIFETIME_MS,
  postSchema,
  visiblePosts,
  type Post,
  type PostRecord,
} from '../../domain/community/post';
import { DAY_MS } from '../../domain/localDate';
import { cached } from '../core/storage/persist';
import type { RootState } from '../core/types';

/** Even at 5,000 characters each, this many stay under Android's limit for one stored value. */
const SAVED_POSTS = 60;
/** After this long, a first page costs less than catching up. */
const CATCH_UP_MS = 3 * DAY_MS;

const schema = v.object({
  /** Null, like `posts`, until the server has answered once. */
  authors: v.nullable(authorsSchema),
  /** Newest first: every post as far as `next`. */
  posts: v.nullable(v.array(postSchema)),
  next: v.nullable(cursorSchema),
  /** Every change before this hour is in `posts`. Null when the feed must start over from a first page. */
  syncedTo: v.nullable(v.number()),
});

type FeedState = v.InferOutput<typeof schema>;

const initialState: FeedState = { authors: null, posts: null, next: null, syncedTo: null };

// It works on plain copies, since sorting immer's drafts is many times slower.
function updatePosts(state: FeedState, update = (known: Post[]) => known) {
  const { authors, next, posts } = current(state);
  state.posts = [...new Map(update(posts ?? []).map(post => [post.postId, post])).values()]
    .filter(post => authors && post.userId in authors && (!next || newestFirst(post, next) <= 0))
    .sort(newestFirst);
}

const slice = createSlice({
  name: 'feed',
  initialState,
  reducers: {
    authorsReceived(state, { payload: authors }: PayloadAction<Authors>) {
      const { authors: known, syncedTo } = state;
      state.authors = authors;
      if (state.posts) {
        updatePosts(state);
      }
      if (syncedTo !== null) {
        const all = Object.entries(authors);
        const hasNewAuthor = all.some(([uid]) => known?.[uid] === undefined);
        const isFarBehind = all.filter(([, hour]) => hour > syncedTo).length > AUTHORS_PER_QUERY;
        // A slow fan-out can tell of a post from before `syncedTo`.
        const newHours = all.filter(([uid, hour]) => known?.[uid] !== hour).map(([, hour]) => hour);
        state.syncedTo = hasNewAuthor || isFarBehind ? null : Math.min(syncedTo, ...newHours);
      }
    },
    firstPageReceived(state, { payload }: PayloadAction<FeedPage & { syncedTo: number }>) {
      Object.assign(state, payload);
      updatePosts(state);
    },
    olderPageReceived(state, { payload }: PayloadAction<FeedPage>) {
      state.next = payload.next;
      updatePosts(state, known => [...payload.posts, ...known]);
    },
    /** `changes` hold every post as far as `reach`, which saves paging to there. */
    changesReceived(state, action: PayloadAction<{ changes: PostRecord[]; reach: FeedCursor }>) {
      const { changes, reach } = action.payload;
      const changedIds = new Set(changes.map(({ id }) => id));
      // Version 1's posts have no date of change, so where the feed ends in those, it is paged.
      if (state.next && changedIds.has(state.next.postId) && newestFirst(state.next, reach) < 0) {
        state.next = reach;
      }
      updatePosts(state, known => [
        ...known.filter(({ postId }) => !changedIds.has(postId)),
        ...visiblePosts(changes),
      ]);
      state.syncedTo = Math.max(state.syncedTo ?? 0, ...changes.map(post => post.changedAt ?? 0));
    },
    feedOpened(state, { payload: now }: PayloadAction<number>) {
      if (now - (state.syncedTo ?? 0) > CATCH_UP_MS) {
        state.syncedTo = null;
      }
    },
    /** Forgets what has expired, and has paging carry on from the last post that was saved. */
    feedRestored(state, { payload: now }: PayloadAction<number>) {
      const lastSaved = state.posts?.[SAVED_POSTS - 1];
      state.next = lastSaved ? cursorAt(lastSaved) : state.next;
      state.posts &&= state.posts.filter(post => post.createdAt > now - FEED_LIFETIME_MS);
    },
  },
});

export const feedSlice = cached(slice, {
  schema,
  migrations: {
    2: ({ known, saved }) => ({
      posts:
        known && Object.values(v.parse(v.record(v.string(), postSchema), saved)).sort(newestFirst),
    }),
  },
  transforms: [
    createTransform((posts: Post[] | null) => posts && posts.slice(0, SAVED_POSTS), null, {
      whitelist: ['posts'],
    }),
  ],
});

export const {
  authorsReceived,
  firstPageReceived,
  olderPageReceived,
  changesReceived,
  feedOpened,
  feedRestored,
} = slice.actions;

export const selectIsInFeed = (state: RootState, uid: string) =>
  state.feed.authors?.[uid] !== undefined;
