import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../Button/Button';
import { Row } from '../Layout/Layout';

export function LegalLinks() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row centered wrap>
      <Button
        compact
        kind="quiet"
        label={t('legal.terms.title')}
        onPress={() => navigation.navigate('Terms')}
      />
      <Button
        compact
        kind="quiet"
        label={t('legal.privacy.title')}
        onPress={() => navigation.navigate('Privacy')}
      />
    </Row>
  );
}
