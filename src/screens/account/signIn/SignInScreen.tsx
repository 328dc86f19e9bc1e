import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, Screen } from '../../../../libs/components';
import { CredentialsForm } from './CredentialsForm';

export function SignInScreen({ route }: StaticScreenProps<{ email: string }>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const renderResetLink = (typedEmail: () => string) => (
    <Button
      kind="quiet"
      label={t('account.reset.link')}
      onPress={() => navigation.navigate('ResetPassword', { email: typedEmail() })}
    />
  );
  return (
    <Screen>
      <CredentialsForm purpose="signIn" email={route.params.email} renderFooter={renderResetLink} />
    </Screen>
  );
}
