import { useTranslation } from 'react-i18next';
import { PageTitle, Screen } from '../../../libs/components';
import { ActionStrip } from './ActionStrip';

export function CommunityScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <PageTitle title={t('common.tabs.Community')} />
      <ActionStrip />
    </Screen>
  );
}
