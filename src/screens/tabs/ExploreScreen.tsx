import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow, PageTitle, RowGroup, Screen } from '../../../libs/components';
import { ExploreTools } from './ExploreTools';

export function ExploreScreen() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  return (
    <Screen>
      <PageTitle title={t('common.tabs.Explore')} subtitle={t('common.explore.subtitle')} />
      <RowGroup>
        <ListRow
          icon="earth"
          hue="night"
          title={t('common.explore.Globe.title')}
          description={t('common.explore.Globe.description')}
          onPress={() => navigate('Globe')}
        />
      </RowGroup>
      <ExploreTools />
    </Screen>
  );
}
