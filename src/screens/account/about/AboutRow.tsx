import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../../libs/components';

export function AboutRow() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  return (
    <ListRow
      icon="information"
      hue="blue"
      title={t('settings.about.title')}
      description={t('settings.about.description')}
      onPress={() => navigate('About')}
    />
  );
}
