import { useCallback, useMemo } from 'react';
import { useSession } from '../../../../libs/core/store';
import { useWhileOnScreen } from '../../../../libs/core/useOnScreen';
import type { PostKey } from '../../../../libs/domain/community/post';
import { recheckEncouragement } from '../../../../libs/redux/community/encourage';
import { selectPost, watchPost } from '../../../../libs/redux/community/posts';

/** Subscribes to a post. A cached one is subscribed to only once viewed, so scrolling past it costs no read. */
export function useLivePost(key: PostKey | undefined, viewed: boolean) {
  const { store } = useSession();
  const { postId, shareId } = key ?? {};
  const wasNotCached = useMemo(
    () => !!shareId && !selectPost(store.getState(), shareId),
    [store, shareId],
  );
  const live = wasNotCached || viewed;
  const listen = useCallback(() => {
    if (live && postId && shareId) {
      store.dispatch(recheckEncouragement(shareId));
      return store.dispatch(watchPost({ postId, shareId }));
    }
  }, [store, postId, shareId, live]);
  useWhileOnScreen(listen);
}
