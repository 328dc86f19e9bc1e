import { createSelector } from '@reduxjs/toolkit';
import { POSTS_PER_PAGE, type PostRecord } from '../../domain/community/post';
import type { Query } from '../../ports/backend';
import type { RootState } from '../core/types';

const selectPostsByShareId = createSelector(
  [(state: RootState) => state.feed.posts, (state: RootState) => state.profilePosts],
  (feed, profiles) =>
    new Map(
      [...(feed ?? []), ...Object.values(profiles).flat()]
        .sort((a, b) => a.revision - b.revision)
        .map(post => [post.shareId, post]),
    ),
);

/** The latest copy of a post, from the feed or a profile. */
export const selectPost = (state: RootState, shareId: string) =>
  selectPostsByShareId(state).get(shareId);

export const pageOfPosts = (
  ...where: NonNullable<Query<PostRecord>['where']>
): Query<PostRecord> => ({
  where,
  orderBy: [
    ['createdAt', 'desc'],
    ['postId', 'desc'],
  ],
  limit: POSTS_PER_PAGE,
});
