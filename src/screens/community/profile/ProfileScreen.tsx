import type { StaticScreenProps } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, PromptCard } from '../../../../libs/components';
import { useAppSelector, useSession } from '../../../../libs/core/store';
import { useLive, useLiveResult } from '../../../../libs/core/useLive';
import { selectIsInFeed } from '../../../../libs/redux/community/feedSlice';
import { selectFollowStatus } from '../../../../libs/redux/community/follows';
import { peopleApi } from '../../../../libs/redux/community/peopleApi';
import {
  selectBlocked,
  selectProfile,
  selectProfilePosts,
  watchProfilePosts,
} from '../../../../libs/redux/community/profile';
import { watchNothing } from '../../../../libs/redux/core/liveQuery';
import type { RootState } from '../../../../libs/redux/core/types';
import { PostList } from '../feed/PostList';
import { OtherProfileHeader } from './OtherProfileHeader';
import { OwnProfileHeader } from './OwnProfileHeader';
import { ProfileMenu } from './ProfileMenu';

const PROMPT_ICONS = {
  gone: 'account-off-outline',
  blocked: 'cancel',
  private: 'lock-outline',
  requested: 'lock-clock',
  quiet: 'candle',
} as const;

function selectWhyNoPosts(state: RootState, uid: string): keyof typeof PROMPT_ICONS {
  const profile = selectProfile(state, uid);
  if (!profile) {
    return 'gone';
  }
  if (selectBlocked(state, uid)) {
    return 'blocked';
  }
  if (profile.practice) {
    return 'quiet';
  }
  return selectFollowStatus(state, uid) === 'none' ? 'private' : 'requested';
}

export function ProfileScreen({
  route: { params },
}: StaticScreenProps<{ uid: string; displayName: string }>) {
  const { t } = useTranslation();
  const { uid } = params;
  const own = useSession().account.uid === uid;
  const result = peopleApi.useProfileQuery(uid);
  const liveProfile = useLiveResult(result, uid);
  const profile = result.currentData;
  const blocked = useAppSelector(state => selectBlocked(state, uid));
  const isOpen = !!profile?.practice && !blocked;
  // The end of a follow drops the posts, so they are asked for again.
  const followed = useAppSelector(state => selectIsInFeed(state, uid));
  const { query } = useMemo(
    () => ({ followed, query: isOpen ? watchProfilePosts(uid) : watchNothing }),
    [uid, isOpen, followed],
  );
  const livePosts = useLive(query);
  const posts = useAppSelector(state => (isOpen ? selectProfilePosts(state, uid) : undefined));
  const why = useAppSelector(state => selectWhyNoPosts(state, uid));
  return (
    <PostList
      rows={posts?.map(post => ({ kind: 'post', key: post.shareId, post })) ?? []}
      live={isOpen && !posts ? livePosts : liveProfile}
      saved={isOpen ? !!posts : profile !== undefined}
      header={
        own ? (
          <OwnProfileHeader />
        ) : (
          <OtherProfileHeader person={profile ?? params} profile={profile} blocked={blocked} />
        )
      }
      intro={
        posts?.length ? (
          <AppText variant="section" tone="muted" role="heading">
            {t('community.profile.recent')}
          </AppText>
        ) : (
          <PromptCard
            icon={PROMPT_ICONS[why]}
            title={t(`community.profile.${why}.title`)}
            body={t(`community.profile.${why}.body`)}
          />
        )
      }
    >
      {profile && !own && <ProfileMenu profile={profile} blocked={blocked} />}
    </PostList>
  );
}
