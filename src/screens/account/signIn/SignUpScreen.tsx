import { useTranslation } from 'react-i18next';
import { AppText, Column, LegalLinks, Screen } from '../../../../libs/components';
import { CredentialsForm } from './CredentialsForm';

export function SignUpScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <CredentialsForm purpose="signUp" />
      <Column>
        <AppText variant="caption" tone="muted" centered>
          {t('account.agreement')}
        </AppText>
        <LegalLinks />
      </Column>
    </Screen>
  );
}
