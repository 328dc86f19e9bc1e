import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../libs/components';
import { useServices } from '../../../libs/core/services';
import { useAppSelector } from '../../../libs/core/store';
import { formatList, formatTimeOfDay } from '../../../libs/localization/formats';
import { selectReminderObstacle } from '../../../libs/redux/reminders/access';
import {
  selectAlertCount,
  selectDailyIsOn,
  selectDailyTimes,
  selectTellsOfActivity,
} from '../../../libs/redux/reminders/selectors';

function useReminderSummary() {
  const { t } = useTranslation();
  const uses24Hours = useServices().clock.uses24Hours();
  const isOn = useAppSelector(selectDailyIsOn);
  const times = useAppSelector(selectDailyTimes);
  const alertCount = useAppSelector(selectAlertCount);
  const tellsOfActivity = useAppSelector(selectTellsOfActivity);
  const obstacle = useAppSelector(selectReminderObstacle);
  if (obstacle && obstacle !== 'exact') {
    return t('reminders.blocked.title');
  }
  const daily =
    times.length === 1 && times[0].weekdays.length === 7
      ? t('reminders.dailyAt', { time: formatTimeOfDay(times[0].at, uses24Hours) })
      : t('reminders.dailyCount', { count: times.length });
  const parts = [
    isOn && daily,
    alertCount > 0 && t('reminders.alerts.count', { count: alertCount }),
    tellsOfActivity && t('reminders.activity.title'),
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
