import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../libs/components';

export function EnterCity() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  return (
    <Button
      kind="secondary"
      icon="magnify"
      label={t('times.place.enterCity')}
      onPress={() => navigate('CitySearch')}
    />
  );
}
