import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow, OfflineBanner, PageTitle, RowGroup, Screen } from '../../../libs/components';
import { useAppSelector } from '../../../libs/core/store';
import { selectOnline } from '../../../libs/redux/statusSlice';
import { AccountGroup } from './AccountGroup';
import { AppearanceGroup } from './AppearanceGroup';
import { PremiumGroup } from './PremiumGroup';
import { PrivacyGroup } from './PrivacyGroup';
import { ProfileGroup } from './ProfileGroup';
import { TimesGroup } from './TimesGroup';

export function SettingsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const online = useAppSelector(selectOnline);
  return (
    <Screen>
      <PageTitle title={t('common.tabs.Settings')} />
      {!online && <OfflineBanner body={t('settings.offline')} />}
      <ProfileGroup />
      <PrivacyGroup />
      <TimesGroup />
      <AppearanceGroup />
      <PremiumGroup />
      <AccountGroup />
      <RowGroup>
        <ListRow
          icon="information"
          hue="blue"
          title={t('settings.about.title')}
          description={t('settings.about.description')}
          onPress={() => navigation.navigate('About')}
        />
      </RowGroup>
    </Screen>
  );
}
