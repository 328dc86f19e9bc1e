import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow, SwitchRow } from '../../../libs/components';
import { useAppDispatch, useAppSelector } from '../../../libs/core/store';
import { selectChoicePending, selectMember } from '../../../libs/redux/member/selectors';
import { updateMember } from '../../../libs/redux/member/updateMember';

export function PrivateProfileSwitch() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const member = useAppSelector(selectMember);
  const pending = useAppSelector(state => selectChoicePending(state, 'isPrivate'));
  return (
    <SwitchRow
      icon="lock"
      hue="teal"
      title={t('settings.private')}
      description={t(member.isPrivate ? 'settings.privateOn' : 'settings.privateOff')}
      pending={pending}
      value={member.isPrivate}
      onChange={isPrivate => dispatch(updateMember({ isPrivate }))}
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
