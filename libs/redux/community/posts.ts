import { feedPosts, visiblePost, type PostKey } from '../../domain/community/post';
import type { Stop } from '../../ports/listening';
import { deniedAsMissing } from '../core/liveQuery';
import type { RootState, Thunk } from '../core/types';
import { postLost, postReceived } from './postsSlice';

/** Undefined until it has been read; null once it may no longer be seen. */
export function selectPost({ posts, feed }: RootState, shareId: string) {
  return shareId in posts.live ? posts.live[shareId] : feed.saved[shareId];
}

export const watchPost =
  (key: PostKey): Thunk<Stop> =>
  (dispatch, _getState, { backend }) =>
    backend.watch(
      feedPosts,
      key.postId,
      deniedAsMissing({
        next(record) {
          const post = visiblePost(record);
          dispatch(post?.shareId === key.shareId ? postReceived(post) : postLost(key.shareId));
        },
      }),
    );
