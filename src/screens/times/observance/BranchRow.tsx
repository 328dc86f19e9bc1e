import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../../../../libs/core/store';
import type { Tradition } from '../../../../libs/domain/member';
import { branchesOf, branchFor } from '../../../../libs/domain/times/branches';
import { selectCountry } from '../../../../libs/redux/times/observance';
import { changePrayerSettings, selectPrayerSettings } from '../../../../libs/redux/times/settings';
import { ChoiceRow } from '../calculation/ChoiceRow';

export function BranchRow({ tradition }: { tradition: Tradition }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const usual = branchFor(tradition, useAppSelector(selectCountry));
  const { branches } = useAppSelector(selectPrayerSettings);
  const automatic = {
    value: null,
    label: t('times.calculation.automatic', {
      name: usual && t(`holyDays.branches.${usual}.name`),
    }),
    description: t('times.calculation.automaticHint'),
  };
  const choices = branchesOf(tradition).map(value => ({
    value,
    label: t(`holyDays.branches.${value}.name`),
    description: t(`holyDays.branches.${value}.detail`),
  }));
  return (
    <ChoiceRow<string | null>
      icon="calendar-star"
      hue="rose"
      title={t('holyDays.branch')}
      options={[automatic, ...choices]}
      value={branches[tradition] ?? null}
      onChoose={branch => dispatch(changePrayerSettings({ branches: { [tradition]: branch } }))}
    />
  );
}
