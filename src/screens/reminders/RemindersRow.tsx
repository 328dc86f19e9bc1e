import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../libs/components';
import { useAppSelector } from '../../../libs/core/store';
import { selectPlace } from '../../../libs/redux/times/place';
import { selectReminderObstacle } from '../../../libs/redux/times/reminders';
import { selectPrayerSettings } from '../../../libs/redux/times/settings';
import { useTimeOfDay } from './useTimeOfDay';

function useReminderSummary() {
  const { t } = useTranslation();
  const timeOfDay = useTimeOfDay();
  const { remindAt, alerts } = useAppSelector(selectPrayerSettings);
  const place = useAppSelector(selectPlace);
  const lacking = useAppSelector(selectReminderObstacle);
  if (lacking && lacking !== 'exact') {
    return t('times.reminders.blocked.title');
  }
  const parts = [
    remindAt && t('times.reminders.dailyAt', { time: timeOfDay(remindAt) }),
    place && alerts.length > 0 && t('times.reminders.alertCount', { count: alerts.length }),
  ];
  return parts.filter(Boolean).join(', ') || t('times.reminders.off');
}

export function RemindersRow() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const summary = useReminderSummary();
  return (
    <ListRow
      icon="bell"
      hue="rose"
      title={t('times.reminders.title')}
      description={summary}
      onPress={() => navigate('Reminders')}
    />
  );
}
