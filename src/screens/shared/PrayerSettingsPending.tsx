import { PendingNote } from '../../../libs/components';
import { useAppSelector } from '../../../libs/core/store';
import { prayerSettingsLane } from '../../../libs/redux/times/settings';

export function PrayerSettingsPending() {
  return useAppSelector(prayerSettingsLane.selectIsPending) ? <PendingNote /> : null;
}
