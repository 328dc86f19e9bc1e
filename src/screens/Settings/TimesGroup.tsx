import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup, SwitchRow } from '../../../libs/components';
import { useAppDispatch, useAppSelector } from '../../../libs/core/store';
import { selectPlace } from '../../../libs/redux/times/place';
import { selectReminderObstacle } from '../../../libs/redux/times/reminders';
import { changePrayerSettings, selectPrayerSettings } from '../../../libs/redux/times/settings';
import { MethodRow } from '../Calculation/MethodRow';
import { useTimeOfDay } from '../Reminders/useTimeOfDay';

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

export function TimesGroup() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const dispatch = useAppDispatch();
  const place = useAppSelector(selectPlace);
  const settings = useAppSelector(selectPrayerSettings);
  const reminderSummary = useReminderSummary();
  return (
    <RowGroup title={t('times.settings.title')}>
      <ListRow
        icon="bell"
        hue="rose"
        title={t('times.reminders.title')}
        description={reminderSummary}
        onPress={() => navigate('Reminders')}
      />
      <ListRow
        icon="map-marker"
        hue="blue"
        title={t('times.place.title')}
        description={place?.name ?? t('times.place.none')}
        onPress={() => navigate('Location')}
      />
      <MethodRow />
      <SwitchRow
        icon="mosque"
        hue="night"
        title={t('times.settings.showOnToday')}
        description={t('times.settings.showOnTodayHint')}
        value={settings.showOnToday}
        onChange={showOnToday => dispatch(changePrayerSettings({ showOnToday }))}
      />
    </RowGroup>
  );
}
