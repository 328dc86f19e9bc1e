import type { PostKey } from '../../domain/community/post';
import type { Stop } from '../../ports/listening';
import type { RootState, Thunk } from '../store';
import { postLost, postReceived } from './postsSlice';

/** Undefined until it has been read; null once it may no longer be seen. */
export function selectPost({ posts, feed }: RootState, shareId: string) {
  return shareId in posts.live ? posts.live[shareId] : feed.saved[shareId];
}

export const watchPost =
  (key: PostKey): Thunk<Stop> =>
  (dispatch, _getState, { backend }) =>
    backend.community.watchPost(key, {
      next: post => dispatch(post ? postReceived(post) : postLost(key.shareId)),
    });
