import { Screen } from '../../../libs/components';
import { PrayerSettingsPending } from '../shared/PrayerSettingsPending';
import { PauseBanner } from '../shared/PauseBanner';
import { PlaceOffer } from '../shared/PlaceOffer';
import { ActivityGroup } from './ActivityGroup';
import { AlertGroups } from './AlertGroups';
import { DailyGroup } from './DailyGroup';
import { PermissionBanner } from './PermissionBanner';
import { QuietGroup } from './QuietGroup';
import { Upcoming } from './Upcoming';

export function RemindersScreen() {
  return (
    <Screen>
      <PermissionBanner />
      <PauseBanner />
      <PlaceOffer />
      <DailyGroup />
      <AlertGroups />
      <PrayerSettingsPending />
      <QuietGroup />
      <ActivityGroup />
      <Upcoming />
    </Screen>
  );
}
