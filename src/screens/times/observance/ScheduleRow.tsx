import { useTranslation } from 'react-i18next';
import { AppText, TRADITION_BADGES } from '../../../../libs/components';
import { useAppDispatch, useAppSelector } from '../../../../libs/core/store';
import { TRADITIONS } from '../../../../libs/domain/member';
import { selectUsualSchedule } from '../../../../libs/redux/times/observance';
import { changePrayerSettings, selectPrayerSettings } from '../../../../libs/redux/times/settings';
import { ChoiceRow } from '../calculation/ChoiceRow';

export function useTraditionChoices() {
  const { t } = useTranslation();
  return TRADITIONS.map(value => ({ value, label: t(`common.traditions.${value}`) }));
}

export function ScheduleRow() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const choices = useTraditionChoices();
  const usual = useAppSelector(selectUsualSchedule);
  const chosen = useAppSelector(selectPrayerSettings).schedule;
  const automatic = {
    value: null,
    label: t('times.calculation.automatic', { name: t(`common.traditions.${usual}`) }),
    description: t('traditions.schedule.automaticHint'),
  };
  return (
    <ChoiceRow
      {...TRADITION_BADGES[chosen ?? usual]}
      title={t('traditions.schedule.title')}
      options={[automatic, ...choices]}
      value={chosen}
      onChoose={schedule => dispatch(changePrayerSettings({ schedule }))}
    >
      <AppText tone="muted">{t('traditions.schedule.hint')}</AppText>
    </ChoiceRow>
  );
}
