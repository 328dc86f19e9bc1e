import { useCallback, useMemo } from 'react';
import { useSession } from '../../../../libs/core/store';
import { useWhileOnScreen } from '../../../../libs/core/useOnScreen';
import type { PostKey } from '../../../../libs/domain/community/post';
import { recheckEncouragement } from '../../../../libs/redux/community/encourage';
import { selectPost, watchPost } from '../../../../libs/redux/community/posts';

/** Listens to a post. One that the phone already has costs nothing to scroll past: it goes live once it is looked at. */
export function useLivePost(key: PostKey | undefined, lookedAt: boolean) {
  const { store } = useSession();
  const { postId, shareId } = key ?? {};
  const cameUnread = useMemo(
    () => !!shareId && !selectPost(store.getState(), shareId),
    [store, shareId],
  );
  const live = cameUnread || lookedAt;
  const listen = useCallback(() => {
    if (live && postId && shareId) {
      store.dispatch(recheckEncouragement(shareId));
      return store.dispatch(watchPost({ postId, shareId }));
    }
  }, [store, postId, shareId, live]);
  useWhileOnScreen(listen);
}
