import { useTranslation } from 'react-i18next';
import { Column, PromptCard } from '../../../libs/components';

export function ConfirmingCard() {
  const { t } = useTranslation();
  return (
    <Column role="status">
      <PromptCard
        icon="progress-check"
        title={t('premium.confirming.title')}
        body={t('premium.confirming.body')}
      />
    </Column>
  );
}
