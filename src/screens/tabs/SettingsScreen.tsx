import { useTranslation } from 'react-i18next';
import { OfflineBanner, PageTitle, RowGroup, Screen } from '../../../libs/components';
import { useAppSelector } from '../../../libs/core/store';
import { selectOnline } from '../../../libs/redux/core/statusSlice';
import { AboutRow } from '../account/about/AboutRow';
import { AccountGroup } from '../account/settings/AccountGroup';
import { AppearanceGroup } from '../account/settings/AppearanceGroup';
import { ProfileGroup } from '../account/settings/ProfileGroup';
import { BlockedPeopleRow, PrivateProfileSwitch } from '../community/SettingsRows';
import { GlobeSwitch } from '../globe/GlobeSwitch';
import { LeaderboardSwitch } from '../leaderboard/LeaderboardSwitch';
import { PremiumGroup } from '../premium/PremiumGroup';
import { RemindersRow } from '../reminders/RemindersRow';
import { MethodRow } from '../times/calculation/MethodRow';
import { LocationRow, ShowOnTodaySwitch } from '../times/SettingsRows';

export function SettingsScreen() {
  const { t } = useTranslation();
  const online = useAppSelector(selectOnline);
  return (
    <Screen>
      <PageTitle title={t('common.tabs.Settings')} />
      {!online && <OfflineBanner body={t('settings.offline')} />}
      <ProfileGroup />
      <RowGroup title={t('settings.whoSees')}>
        <PrivateProfileSwitch />
        <LeaderboardSwitch />
        <GlobeSwitch />
        <BlockedPeopleRow />
      </RowGroup>
      <RowGroup title={t('times.settings.title')}>
        <RemindersRow />
        <LocationRow />
        <MethodRow />
        <ShowOnTodaySwitch />
      </RowGroup>
      <AppearanceGroup />
      <PremiumGroup />
      <AccountGroup />
      <RowGroup>
        <AboutRow />
      </RowGroup>
    </Screen>
  );
}
