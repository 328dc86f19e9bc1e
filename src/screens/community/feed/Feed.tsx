import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Loadable, PromptCard } from '../../../../libs/components';
import { useAppSelector } from '../../../../libs/core/store';
import { useLive } from '../../../../libs/core/useLive';
import { useOnceOnScreen } from '../../../../libs/core/useOnScreen';
import type { FeedCursor } from '../../../../libs/domain/community/feed';
import { feedRows } from '../../../../libs/domain/community/feedRows';
import {
  loadOlderPosts,
  selectFeed,
  selectFeedCursor,
  selectFeedKnown,
  watchFeed,
} from '../../../../libs/redux/community/feed';
import { watchNothing } from '../../../../libs/redux/core/liveQuery';
import { selectMember } from '../../../../libs/redux/member/selectors';
import { CaughtUp } from './CaughtUp';
import { PostList } from './PostList';

/** Posts by the people whom the member follows. `children` is the list header. */
export function Feed({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const live = useLive(watchFeed, useOnceOnScreen);
  const reachable = live.status === 'ready' || live.status === 'loading';
  const posts = useAppSelector(selectFeed);
  const known = useAppSelector(selectFeedKnown);
  const cursor = useAppSelector(selectFeedCursor);
  const { timeZone, groupIds } = useAppSelector(selectMember);
  const hasMore = reachable && !!cursor;
  const rows = useMemo(() => feedRows(posts, timeZone, hasMore), [posts, timeZone, hasMore]);
  const [neared, setNeared] = useState<FeedCursor | null>(null);
  const due = hasMore && neared === cursor && cursor;
  const older = useLive(useMemo(() => (due ? loadOlderPosts(due) : watchNothing), [due]));
  const empty = posts.length === 0 && !cursor;
  return (
    <PostList
      rows={rows}
      live={live}
      saved={known}
      header={children}
      onNearEnd={() => setNeared(cursor)}
      intro={
        empty && (
          <PromptCard
            icon="account-heart-outline"
            title={t(
              groupIds.length > 0
                ? 'community.feed.emptyWithGroupsTitle'
                : 'community.feed.emptyTitle',
            )}
            body={t('community.feed.emptyBody')}
          >
            <Button label={t('community.feed.findPeople')} onPress={() => navigate('FindPeople')} />
          </PromptCard>
        )
      }
      footer={
        reachable &&
        known &&
        !empty &&
        (cursor ? <Loadable state={older} saved={false} /> : <CaughtUp />)
      }
    />
  );
}
