import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { Button, IconButton, Loadable, PageTitle, PromptCard } from '../../../libs/components';
import { useAppSelector, useSession } from '../../../libs/core/store';
import { useLive } from '../../../libs/core/useLive';
import {
  selectFeed,
  selectFeedAtHand,
  selectFeedCursor,
  selectFeedKnown,
  watchFeed,
} from '../../../libs/redux/community/feed';
import { selectMember } from '../../../libs/redux/practice/member';
import { ActionStrip } from './ActionStrip';
import { ActivityBell } from './ActivityBell';
import { CaughtUp, OlderPosts } from './FeedEnd';
import { PostList } from './PostList';

export function CommunityScreen() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { uid } = useSession().account;
  const { displayName } = useAppSelector(selectMember);
  const live = useLive(watchFeed);
  const reachable = live.status === 'ready' || live.status === 'loading';
  const posts = useAppSelector(reachable ? selectFeed : selectFeedAtHand, shallowEqual);
  const known = useAppSelector(selectFeedKnown);
  const cursor = useAppSelector(selectFeedCursor);
  const empty = useAppSelector(selectFeed).length === 0 && !cursor;
  return (
    <PostList
      posts={posts}
      live={live}
      footer={reachable && !empty && (cursor ? <OlderPosts after={cursor} /> : <CaughtUp />)}
    >
      <PageTitle title={t('common.tabs.Community')} subtitle={t('community.subtitle')}>
        <ActivityBell />
        <IconButton
          tinted
          icon="account-outline"
          label={t('community.profile.own')}
          onPress={() => navigate('Profile', { uid, displayName })}
        />
      </PageTitle>
      <ActionStrip />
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
