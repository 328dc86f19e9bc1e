import { useTranslation } from 'react-i18next';
import { PageTitle, Screen } from '../../../libs/components';
import { GlobeCard } from '../explore/GlobeCard';
import { ExploreTools } from './ExploreTools';

export function ExploreScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <PageTitle title={t('common.tabs.Explore')} subtitle={t('common.explore.subtitle')} />
      <GlobeCard />
      <ExploreTools />
    </Screen>
  );
}
