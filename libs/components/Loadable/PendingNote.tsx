import { useTranslation } from 'react-i18next';
import { AppText } from '../AppText/AppText';
import { Icon } from '../Icon/Icon';
import { Row } from '../Layout/Layout';

/** Stands beside a change that has not reached the server yet. */
export function PendingNote() {
  const { t } = useTranslation();
  return (
    <Row gap="xs">
      <Icon name="cloud-upload-outline" size={16} tone="warning" />
      <AppText variant="caption" tone="warning">
        {t('common.pending')}
      </AppText>
    </Row>
  );
}
