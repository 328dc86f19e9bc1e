import type { StaticScreenProps } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { AppText, Loadable, PromptCard } from '../../../../libs/components';
import { useAppDispatch, useAppSelector, useSession } from '../../../../libs/core/store';
import { useLiveResult } from '../../../../libs/core/useLive';
import { useWhileOnScreen } from '../../../../libs/core/useOnScreen';
import { catchUpOnEncouragements } from '../../../../libs/redux/community/encourage';
import { selectFollowStatus } from '../../../../libs/redux/community/follows';
import { peopleApi } from '../../../../libs/redux/community/peopleApi';
import {
  selectBlocked,
  selectProfile,
  selectProfilePosts,
  watchFollow,
} from '../../../../libs/redux/community/profile';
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
  const dispatch = useAppDispatch();
  const result = peopleApi.useProfileQuery(uid);
  const live = useLiveResult(result, uid);
  const profile = result.currentData;
  useWhileOnScreen(
    useCallback(() => {
      dispatch(catchUpOnEncouragements());
      return dispatch(watchFollow(uid));
    }, [dispatch, uid]),
  );
  const blocked = useAppSelector(state => selectBlocked(state, uid));
  const posts = useAppSelector(state => selectProfilePosts(state, uid), shallowEqual);
  const why = useAppSelector(state => selectWhyNoPosts(state, uid));
  return (
    <PostList posts={posts} live={live} footer={null}>
      {profile && !own && <ProfileMenu profile={profile} blocked={blocked} />}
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
