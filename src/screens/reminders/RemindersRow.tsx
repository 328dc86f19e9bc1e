import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../libs/components';
import { useServices } from '../../../libs/core/services';
import { useAppSelector } from '../../../libs/core/store';
import { formatList, formatTimeOfDay } from '../../../libs/localization/formats';
import { selectPlace } from '../../../libs/redux/times/place';
import { selectReminderObstacle } from '../../../libs/redux/reminders/reminders';
import { selectPrayerSettings } from '../../../libs/redux/times/settings';

function useReminderSummary() {
  const { t } = useTranslation();
  const uses24Hours = useServices().clock.uses24Hours();
  const { remindAt, alerts } = useAppSelector(selectPrayerSettings);
  const place = useAppSelector(selectPlace);
  const obstacle = useAppSelector(selectReminderObstacle);
  if (obstacle && obstacle !== 'exact') {
    return t('reminders.blocked.title');
  }
  const parts = [
    remindAt && t('reminders.dailyAt', { time: formatTimeOfDay(remindAt, uses24Hours) }),
    place && alerts.length > 0 && t('reminders.alertCount', { count: alerts.length }),
  ];
  return formatList(parts, 'comma') || t('reminders.off');
}

export function RemindersRow() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const summary = useReminderSummary();
  return (
    <ListRow
      icon="bell"
      hue="rose"
      title={t('reminders.title')}
      description={summary}
      onPress={() => navigate('Reminders')}
    />
  );
}
