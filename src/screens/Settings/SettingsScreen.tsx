import { useTranslation } from 'react-i18next';
import { Button, PageTitle, Screen } from '../../../libs/components';
import { useSession } from '../../../libs/core/store';
import { useAttempt } from '../../../libs/core/useAttempt';
import { PremiumGroup } from './PremiumGroup';

export function SettingsScreen() {
  const { t } = useTranslation();
  const signOut = useAttempt(useSession().signOut);
  return (
    <Screen>
      <PageTitle title={t('common.tabs.Settings')} />
      <PremiumGroup />
      <Button
        kind="secondary"
        label={t('account.signOut')}
        onPress={signOut.run}
        busy={signOut.busy}
      />
    </Screen>
  );
}
