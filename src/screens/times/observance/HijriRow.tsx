import { useTranslation } from 'react-i18next';
import { AppText } from '../../../../libs/components';
import { useAppDispatch, useAppSelector } from '../../../../libs/core/store';
import {
  HIJRI_SHIFTS,
  usualHijriShiftIn,
  type HijriShift,
} from '../../../../libs/domain/times/hijri';
import { formatHijriDate } from '../../../../libs/localization/formats';
import { selectTurnedDate } from '../../../../libs/redux/times/day';
import { selectCountry } from '../../../../libs/redux/times/observance';
import { changePrayerSettings, selectPrayerSettings } from '../../../../libs/redux/times/settings';
import { ChoiceRow } from '../calculation/ChoiceRow';

export function HijriRow() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const date = useAppSelector(state => selectTurnedDate(state, 'islam'));
  const usual = usualHijriShiftIn(useAppSelector(selectCountry));
  const chosen = useAppSelector(selectPrayerSettings).hijriShift;
  const nameOf = (shift: HijriShift) =>
    shift === 0
      ? t('traditions.hijri.same')
      : t(`traditions.hijri.${shift > 0 ? 'ahead' : 'behind'}`, { count: Math.abs(shift) });
  const automatic = {
    value: null,
    label: t('times.calculation.automatic', { name: nameOf(usual) }),
    description: t('times.calculation.automaticHint'),
  };
  const choices = HIJRI_SHIFTS.map(value => ({
    value,
    label: nameOf(value),
    description: t('traditions.hijri.now', { date: formatHijriDate(date, value) }),
  }));
  return (
    <ChoiceRow
      icon="moon-waxing-crescent"
      hue="night"
      title={t('traditions.hijri.title')}
      options={[automatic, ...choices]}
      value={chosen}
      onChoose={hijriShift => dispatch(changePrayerSettings({ hijriShift }))}
    >
      <AppText tone="muted">{t('traditions.hijri.hint')}</AppText>
    </ChoiceRow>
  );
}
