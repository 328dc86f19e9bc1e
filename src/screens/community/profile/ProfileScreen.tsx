import type { StaticScreenProps } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { AppText, Loadable, PromptCard } from '../../../../libs/components';
import { useAppSelector, useSession } from '../../../../libs/core/store';
import { useLive } from '../../../../libs/core/useLive';
import { selectFollowStatus } from '../../../../libs/redux/community/follows';
import {
  selectBlocked,
  selectProfile,
  selectProfilePosts,
  watchProfile,
} from '../../../../libs/redux/community/profile';
import type { RootState } from '../../../../libs/redux/store';
import { PostList } from '../feed/PostList';
import { BlockAndReportRows } from './BlockAndReportRows';
import { OtherProfileHeader } from './OtherProfileHeader';
import { OwnProfileHeader } from './OwnProfileHeader';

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
  const live = useLive(useMemo(() => watchProfile(uid), [uid]));
  const profile = useAppSelector(state => selectProfile(state, uid));
  const blocked = useAppSelector(state => selectBlocked(state, uid));
  const posts = useAppSelector(state => selectProfilePosts(state, uid), shallowEqual);
  const why = useAppSelector(state => selectWhyNoPosts(state, uid));
  return (
    <PostList
      posts={posts}
      live={live}
      footer={profile && !own && <BlockAndReportRows profile={profile} blocked={blocked} />}
    >
      {own ? (
        <OwnProfileHeader />
      ) : (
        <OtherProfileHeader person={profile ?? params} profile={profile} blocked={blocked} />
      )}
      <Loadable state={live} saved={profile !== undefined}>
        {posts.length > 0 ? (
          <AppText variant="section" tone="muted" role="heading">
            {t('community.profile.recent')}
          </AppText>
        ) : (
          <PromptCard
            icon={PROMPT_ICONS[why]}
            title={t(`community.profile.${why}.title`)}
            body={t(`community.profile.${why}.body`)}
          />
        )}
      </Loadable>
    </PostList>
  );
}
