import { useRecyclingState } from '@shopify/flash-list';
import { useEffect } from 'react';
import { useAppDispatch, useAppSelector } from '../../../libs/core/store';
import { useOnScreen } from '../../../libs/core/useOnScreen';
import type { PostKey } from '../../../libs/domain/community/post';
import { selectPost, watchPost } from '../../../libs/redux/community/posts';
import { selectRefreshCount } from '../../../libs/redux/statusSlice';

/**
 * Listens to a post while the list has a card for it. One that the phone already has costs
 * nothing to scroll past: it goes live once it is looked at.
 */
export function useLivePost({ postId, shareId }: PostKey, lookedAt: boolean) {
  const dispatch = useAppDispatch();
  const onScreen = useOnScreen();
  const refreshCount = useAppSelector(selectRefreshCount);
  const post = useAppSelector(state => selectPost(state, shareId));
  const [unread] = useRecyclingState(!post, [shareId]);
  const live = onScreen && (unread || lookedAt);
  useEffect(
    () => (live ? dispatch(watchPost({ postId, shareId })) : undefined),
    [dispatch, postId, shareId, live, refreshCount],
  );
  return post;
}
