import { useTranslation } from 'react-i18next';
import { RowGroup, SwitchRow } from '../../../libs/components';
import { useAppDispatch, useAppSelector } from '../../../libs/core/store';
import { choose, selectMember } from '../../../libs/redux/practice/member';

export function PrivacyGroup() {
  const { t } = useTranslation();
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
    </RowGroup>
  );
}
