import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../libs/components';

export function PrayerListButton() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  return (
    <Button
      compact
      kind="secondary"
      icon="hand-heart-outline"
      label={t('requests.title')}
      onPress={() => navigate('PrayerList')}
    />
  );
}
