import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow, SwitchRow } from '../../../libs/components';
import { useAppDispatch, useAppSelector } from '../../../libs/core/store';
import { choose, selectMember } from '../../../libs/redux/practice/member';

export function PrivateProfileSwitch() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const member = useAppSelector(selectMember);
  return (
    <SwitchRow
      icon="lock"
      hue="teal"
      title={t('settings.private')}
      description={t(member.isPrivate ? 'settings.privateOn' : 'settings.privateOff')}
      value={member.isPrivate}
      onChange={isPrivate => dispatch(choose({ isPrivate }))}
    />
  );
}

export function BlockedPeopleRow() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  return (
    <ListRow
      icon="account-cancel"
      hue="coral"
      title={t('settings.blocked')}
      description={t('settings.blockedBody')}
      onPress={() => navigate('BlockedPeople')}
    />
  );
}
