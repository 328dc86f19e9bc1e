import { useTranslation } from 'react-i18next';
import { RowGroup, SwitchRow } from '../../../../libs/components';
import { useAppDispatch, useAppSelector } from '../../../../libs/core/store';
import { branchesOf } from '../../../../libs/domain/times/branches';
import { selectOwnTradition } from '../../../../libs/redux/times/holyDays';
import { selectSchedule } from '../../../../libs/redux/times/observance';
import { changePrayerSettings, selectPrayerSettings } from '../../../../libs/redux/times/settings';
import { PrayerSettingsPending } from '../../shared/PrayerSettingsPending';
import { BranchRow } from './BranchRow';
import { HijriRow } from './HijriRow';
import { ScheduleRow } from './ScheduleRow';

/** Whose day and year the member follows, and how much of them Today shows. */
export function ObservanceGroup() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const settings = useAppSelector(selectPrayerSettings);
  const schedule = useAppSelector(selectSchedule);
  const tradition = useAppSelector(selectOwnTradition);
  return (
    <>
      <RowGroup>
        <ScheduleRow />
        {tradition && branchesOf(tradition).length > 0 && <BranchRow tradition={tradition} />}
        {[schedule, tradition].includes('islam') && <HijriRow />}
      </RowGroup>
      <RowGroup>
        <SwitchRow
          icon="clock-outline"
          hue="teal"
          title={t('times.settings.showOnToday')}
          description={t('times.settings.showOnTodayHint')}
          value={settings.showOnToday}
          onChange={showOnToday => dispatch(changePrayerSettings({ showOnToday }))}
        />
        <SwitchRow
          icon="star-four-points"
          hue="amber"
          title={t('holyDays.show')}
          description={t('holyDays.showHint')}
          value={settings.showHolyDays}
          onChange={showHolyDays => dispatch(changePrayerSettings({ showHolyDays }))}
        />
      </RowGroup>
      <PrayerSettingsPending />
    </>
  );
}
