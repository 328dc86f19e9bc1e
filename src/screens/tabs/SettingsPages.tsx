import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { OfflineBanner, RowGroup, Screen } from '../../../libs/components';
import { useAppSelector } from '../../../libs/core/store';
import { selectOnline } from '../../../libs/redux/core/statusSlice';
import { AccountGroup } from '../account/settings/AccountGroup';
import { AppearanceGroup } from '../account/settings/AppearanceGroup';
import { ProfileGroup } from '../account/settings/ProfileGroup';
import { BlockedPeopleRow, PrivateProfileSwitch } from '../community/SettingsRows';
import { GlobeSwitch } from '../globe/GlobeSwitch';
import { LeaderboardSwitch } from '../leaderboard/LeaderboardSwitch';
import { PremiumGroup } from '../premium/PremiumGroup';
import { LockSwitch } from '../shared/lock/LockSwitch';
import { MethodRow } from '../times/calculation/MethodRow';
import { ObservanceGroup } from '../times/observance/ObservanceGroup';
import { LocationRow } from '../times/SettingsRows';

/** A page of choices that the server keeps. */
function SyncedPage({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const online = useAppSelector(selectOnline);
  return (
    <Screen>
      {children}
      {!online && <OfflineBanner body={t('settings.offline')} />}
    </Screen>
  );
}

export function TimesSettings() {
  return (
    <SyncedPage>
      <RowGroup>
        <LocationRow />
        <MethodRow />
      </RowGroup>
      <ObservanceGroup />
    </SyncedPage>
  );
}

export function ProfileSettings() {
  return (
    <SyncedPage>
      <ProfileGroup />
    </SyncedPage>
  );
}

export function PrivacySettings() {
  const { t } = useTranslation();
  return (
    <SyncedPage>
      <LockSwitch />
      <RowGroup title={t('settings.whoSees')}>
        <PrivateProfileSwitch />
        <LeaderboardSwitch />
        <GlobeSwitch />
        <BlockedPeopleRow />
      </RowGroup>
    </SyncedPage>
  );
}

export function AppearanceSettings() {
  return (
    <Screen>
      <AppearanceGroup />
    </Screen>
  );
}

export function PremiumSettings() {
  return (
    <Screen>
      <PremiumGroup />
    </Screen>
  );
}

export function AccountSettings() {
  return (
    <Screen>
      <AccountGroup />
    </Screen>
  );
}
