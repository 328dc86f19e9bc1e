import { useTranslation } from 'react-i18next';
import { PromptCard, Screen } from '../../../libs/components';

export function GroupsScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <PromptCard
        icon="account-group"
        title={t('groups.empty.title')}
        body={t('groups.empty.body')}
      />
    </Screen>
  );
}
