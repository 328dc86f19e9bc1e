import { POSTS_PER_PAGE, type PostRecord } from '../../domain/community/post';
import type { Query } from '../../ports/backend';
import { createSelector } from '../core/memoize';
import type { RootState } from '../core/types';

const selectPostsByShareId = createSelector(
  [(state: RootState) => state.feed.posts, (state: RootState) => state.profilePosts],
  (feed, profiles) => {
    const latest = new Map(feed?.map(post => [post.shareId, post]));
    for (const post of Object.values(profiles).flat()) {
      if (post.revision >= (latest.get(post.shareId)?.revision ?? 0)) {
        latest.set(post.shareId, post);
      }
    }
    return latest;
  },
);

/** The latest copy of a post, from the feed or a profile. */
export const selectPost = (state: RootState, shareId: string) =>
  selectPostsByShareId(state).get(shareId);

type Filters = NonNullable<Query<PostRecord>['where']>;

export const newestPosts = (...where: Filters): Query<PostRecord> => ({
  where,
  orderBy: [
    ['createdAt', 'desc'],
    ['postId', 'desc'],
  ],
});

export const pageOfPosts = (...where: Filters) => ({
  ...newestPosts(...where),
  limit: POSTS_PER_PAGE,
});
