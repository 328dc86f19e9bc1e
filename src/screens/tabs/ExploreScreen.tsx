import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow, PageTitle, RowGroup, Screen } from '../../../libs/components';

const GROUPS = [
  {
    audience: 'everyone',
    tools: [
      { name: 'Guides', icon: 'book-open-page-variant', hue: 'violet' },
      { name: 'Globe', icon: 'earth', hue: 'night' },
    ],
  },
  {
    audience: 'islam',
    tools: [
      { name: 'PrayerTimes', icon: 'weather-sunset', hue: 'amber' },
      { name: 'Compass', icon: 'compass', hue: 'teal' },
    ],
  },
] as const;

export function ExploreScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen>
      <PageTitle title={t('common.tabs.Explore')} subtitle={t('common.explore.subtitle')} />
      {GROUPS.map(({ audience, tools }) => (
        <RowGroup key={audience} title={t(`common.explore.${audience}`)}>
          {tools.map(({ name, ...badge }) => (
            <ListRow
              key={name}
              {...badge}
              title={t(`common.explore.${name}.title`)}
              description={t(`common.explore.${name}.description`)}
              onPress={() => navigation.navigate(name)}
            />
          ))}
        </RowGroup>
      ))}
    </Screen>
  );
}
