import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { IconButton, PageTitle } from '../../../libs/components';
import { useAppSelector, useSession } from '../../../libs/core/store';
import { selectMember } from '../../../libs/redux/member/selectors';
import { ActivityBell } from '../community/activity/ActivityBell';
import { Feed } from '../community/feed/Feed';
import { YourGroups } from '../groups/YourGroups';
import { CommunityShortcuts } from './CommunityShortcuts';

export function CommunityScreen() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { uid } = useSession().account;
  const { displayName } = useAppSelector(selectMember);
  return (
    <Feed>
      <PageTitle title={t('common.tabs.Community')} subtitle={t('community.subtitle')}>
        <ActivityBell />
        <IconButton
          tinted
          icon="account-outline"
          label={t('community.profile.own')}
          onPress={() => navigate('Profile', { uid, displayName })}
        />
      </PageTitle>
      <YourGroups />
      <CommunityShortcuts />
    </Feed>
  );
}
