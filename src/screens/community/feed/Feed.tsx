import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { Button, Loadable, PromptCard } from '../../../../libs/components';
import { useAppSelector } from '../../../../libs/core/store';
import { useLive } from '../../../../libs/core/useLive';
import {
  selectFeed,
  selectOfflineFeed,
  selectFeedCursor,
  selectFeedKnown,
  watchFeed,
} from '../../../../libs/redux/community/feed';
import { CaughtUp, OlderPosts } from './FeedFooter';
import { PostList } from './PostList';

/** Posts by the member and the people they follow. `children` is the list header. */
export function Feed({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const live = useLive(watchFeed);
  const reachable = live.status === 'ready' || live.status === 'loading';
  const posts = useAppSelector(reachable ? selectFeed : selectOfflineFeed, shallowEqual);
  const known = useAppSelector(selectFeedKnown);
  const cursor = useAppSelector(selectFeedCursor);
  const empty = useAppSelector(selectFeed).length === 0 && !cursor;
  return (
    <PostList
      posts={posts}
      live={live}
      footer={reachable && !empty && (cursor ? <OlderPosts after={cursor} /> : <CaughtUp />)}
    >
      {children}
      <Loadable state={live} saved={known}>
        {empty && (
          <PromptCard
            icon="account-heart-outline"
            title={t('community.feed.emptyTitle')}
            body={t('community.feed.emptyBody')}
          >
            <Button label={t('community.feed.findPeople')} onPress={() => navigate('FindPeople')} />
          </PromptCard>
        )}
      </Loadable>
    </PostList>
  );
}
