import { useTranslation } from 'react-i18next';
import { useTheme } from '../../../libs/common/theme';
import {
  Button,
  ListRow,
  PRAYER_BADGES,
  RowGroup,
  Screen,
  SwitchRow,
} from '../../../libs/components';
import { useServices } from '../../../libs/core/services';
import { useAppDispatch, useAppSelector } from '../../../libs/core/store';
import { useFormatTime } from '../../../libs/core/useFormatTime';
import { PRAYERS } from '../../../libs/domain/times/calculation';
import { formatList, formatTimeOfDay } from '../../../libs/localization/formats';
import { switchAlert, switchDailyReminder } from '../../../libs/redux/reminders/reminders';
import { selectPlace } from '../../../libs/redux/times/place';
import { selectTimesToday } from '../../../libs/redux/times/schedule';
import { changePrayerSettings, selectPrayerSettings } from '../../../libs/redux/times/settings';
import { PlacePrompt } from '../shared/PlacePrompt';
import { PrayerSettingsPending } from '../shared/PrayerSettingsPending';
import { PermissionBanner } from './PermissionBanner';

function DailyGroup() {
  const { t } = useTranslation();
  const { clock, TimePicker } = useServices();
  const { scheme } = useTheme();
  const dispatch = useAppDispatch();
  const timeOfDay = (time: string) => formatTimeOfDay(time, clock.uses24Hours());
  const { remindAt } = useAppSelector(selectPrayerSettings);
  const label = t('reminders.time');
  return (
    <RowGroup footnote={t('reminders.dailyHint')}>
      <SwitchRow
        icon="candle"
        title={t('reminders.daily')}
        description={t('reminders.dailyDescription')}
        value={remindAt !== null}
        onChange={on => dispatch(switchDailyReminder(on))}
      />
      {remindAt && (
        <ListRow
          title={label}
          trailing={
            <TimePicker
              label={label}
              value={remindAt}
              onChange={time => dispatch(changePrayerSettings({ remindAt: time }))}
              scheme={scheme}
              renderButton={open => (
                <Button
                  compact
                  kind="secondary"
                  label={timeOfDay(remindAt)}
                  accessibilityLabel={formatList([label, timeOfDay(remindAt)], 'space')}
                  onPress={open}
                />
              )}
            />
          }
        />
      )}
    </RowGroup>
  );
}

function AlertsGroup() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const formatTime = useFormatTime();
  const { alerts } = useAppSelector(selectPrayerSettings);
  const place = useAppSelector(selectPlace);
  const day = useAppSelector(selectTimesToday);
  if (!place || !day) {
    return <PlacePrompt body={t('reminders.alertsNeedPlace')} />;
  }
  return (
    <RowGroup
      title={t('reminders.alerts')}
      footnote={t('reminders.alertsHint', { place: place.name })}
    >
      {PRAYERS.map(prayer => (
        <SwitchRow
          key={prayer}
          {...PRAYER_BADGES[prayer]}
          title={t(`times.prayers.${prayer}`)}
          description={formatTime(day[prayer], day.timeZone)}
          value={alerts.includes(prayer)}
          onChange={on => dispatch(switchAlert(prayer, on))}
        />
      ))}
    </RowGroup>
  );
}

export function RemindersScreen() {
  return (
    <Screen>
      <PermissionBanner />
      <DailyGroup />
      <AlertsGroup />
      <PrayerSettingsPending />
    </Screen>
  );
}
