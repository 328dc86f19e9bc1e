import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup, SwitchRow } from '../../../libs/components';
import { useAppDispatch, useAppSelector } from '../../../libs/core/store';
import { choose, selectMember } from '../../../libs/redux/practice/member';
import { GlobeSwitch } from './GlobeSwitch';
import { LeaderboardSwitch } from './LeaderboardSwitch';

export function PrivacyGroup() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const member = useAppSelector(selectMember);
  return (
    <RowGroup title={t('settings.whoSees')}>
      <SwitchRow
        icon="lock"
        hue="teal"
        title={t('settings.private')}
        description={t(member.isPrivate ? 'settings.privateOn' : 'settings.privateOff')}
        value={member.isPrivate}
        onChange={isPrivate => dispatch(choose({ isPrivate }))}
      />
      <LeaderboardSwitch />
      <GlobeSwitch />
      <ListRow
        icon="account-cancel"
        hue="coral"
        title={t('settings.blocked')}
        description={t('settings.blockedBody')}
        onPress={() => navigation.navigate('BlockedPeople')}
      />
    </RowGroup>
  );
}
