import { useEffect, useMemo } from 'react';
import { useAppSelector, useSession } from '../../../libs/core/store';
import { useOnScreen } from '../../../libs/core/useOnScreen';
import type { PostKey } from '../../../libs/domain/community/post';
import { selectPost, watchPost } from '../../../libs/redux/community/posts';
import { selectRefreshCount } from '../../../libs/redux/statusSlice';

/** Listens to a post. One that the phone already has costs nothing to scroll past: it goes live once it is looked at. */
export function useLivePost(key: PostKey | undefined, lookedAt: boolean) {
  const { store } = useSession();
  const { postId, shareId } = key ?? {};
  const refreshCount = useAppSelector(selectRefreshCount);
  const cameUnread = useMemo(
    () => !!shareId && !selectPost(store.getState(), shareId),
    [store, shareId],
  );
  const live = useOnScreen() && (cameUnread || lookedAt);
  useEffect(
    () => (live && postId && shareId ? store.dispatch(watchPost({ postId, shareId })) : undefined),
    [store, postId, shareId, live, refreshCount],
  );
}
