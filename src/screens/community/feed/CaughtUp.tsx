import { useTranslation } from 'react-i18next';
import { AppText, Icon, Row } from '../../../../libs/components';

export function CaughtUp() {
  const { t } = useTranslation();
  return (
    <Row centered>
      <Icon name="check-circle-outline" tone="muted" />
      <AppText variant="label" tone="muted">
        {t('community.feed.end')}
      </AppText>
    </Row>
  );
}
