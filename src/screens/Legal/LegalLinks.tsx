import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, Row } from '../../../libs/components';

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
