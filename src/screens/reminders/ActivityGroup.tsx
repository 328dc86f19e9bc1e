import { useTranslation } from 'react-i18next';
import { RowGroup, SwitchRow } from '../../../libs/components';
import { useAppDispatch, useAppSelector } from '../../../libs/core/store';
import { switchActivityNotifications } from '../../../libs/redux/reminders/choices';
import { selectTellsOfActivity } from '../../../libs/redux/reminders/selectors';

export function ActivityGroup() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <RowGroup title={t('reminders.activity.group')} footnote={t('reminders.activity.hint')}>
      <SwitchRow
        icon="hand-heart"
        hue="rose"
        title={t('reminders.activity.title')}
        description={t('reminders.activity.description')}
        value={useAppSelector(selectTellsOfActivity)}
        onChange={on => dispatch(switchActivityNotifications(on))}
      />
    </RowGroup>
  );
}
