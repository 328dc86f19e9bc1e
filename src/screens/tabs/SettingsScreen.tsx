import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow, PageTitle, RowGroup, Screen } from '../../../libs/components';
import { AboutRow } from '../account/about/AboutRow';
import { LanguageRow } from '../account/settings/LanguageChoice';
import { QuoteChoiceRow } from '../content/quotes/QuoteChoice';
import { RemindersRow } from '../reminders/RemindersRow';
import { RestDaysRow } from '../shared/RestDaysRow';

const BADGES = {
  Times: { icon: 'sun-clock', hue: 'amber' },
  Profile: { icon: 'account', hue: 'teal' },
  Privacy: { icon: 'lock', hue: 'night' },
  Appearance: { icon: 'palette', hue: 'violet' },
  Premium: { icon: 'creation', hue: 'amber' },
  Account: { icon: 'key-variant', hue: 'coral' },
} as const;

function PageRow({ page }: { page: keyof typeof BADGES }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  return (
    <ListRow
      {...BADGES[page]}
      title={t(`settings.pages.${page}.title`)}
      description={t(`settings.pages.${page}.description`)}
      onPress={() => navigate(`${page}Settings`)}
    />
  );
}

export function SettingsScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <PageTitle title={t('common.tabs.Settings')} />
      <RowGroup>
        <RemindersRow />
        <RestDaysRow />
        <PageRow page="Times" />
        <QuoteChoiceRow />
      </RowGroup>
      <RowGroup>
        <PageRow page="Profile" />
        <PageRow page="Privacy" />
        <PageRow page="Appearance" />
        <LanguageRow />
      </RowGroup>
      <RowGroup>
        <PageRow page="Premium" />
        <PageRow page="Account" />
        <AboutRow />
      </RowGroup>
    </Screen>
  );
}
