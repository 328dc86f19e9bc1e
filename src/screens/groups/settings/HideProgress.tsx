import { useTranslation } from 'react-i18next';
import { RowGroup, SwitchRow } from '../../../../libs/components';
import { useAppDispatch, useAppSelector } from '../../../../libs/core/store';
import {
  hideProgress,
  selectHidingPending,
  selectProgressHidden,
} from '../../../../libs/redux/groups/hiding';

export function HideProgress({ groupId }: { groupId: string }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <RowGroup footnote={t('groups.hide.footnote')}>
      <SwitchRow
        icon="eye-off"
        hue="night"
        title={t('groups.hide.title')}
        value={useAppSelector(state => selectProgressHidden(state, groupId))}
        pending={useAppSelector(state => selectHidingPending(state, groupId))}
        onChange={hidden => dispatch(hideProgress(groupId, hidden))}
      />
    </RowGroup>
  );
}
