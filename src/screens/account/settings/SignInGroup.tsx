import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup } from '../../../../libs/components';
import { useAppSelector } from '../../../../libs/core/store';
import { selectSignIn } from '../../../../libs/redux/account/signInSlice';

export function EmailRow() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { email, emailVerified } = useAppSelector(selectSignIn);
  return (
    <ListRow
      icon={emailVerified ? 'email-outline' : 'email-alert-outline'}
      hue={emailVerified ? 'teal' : 'amber'}
      title={t(emailVerified ? 'account.emailPage.change' : 'account.emailPage.confirm')}
      description={email ?? undefined}
      onPress={() => navigate('AccountEmail')}
    />
  );
}

export function SignInGroup() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { email, hasPassword, hasApple } = useAppSelector(selectSignIn);
  // Apple may withhold the address, and a password needs one.
  if (!email) {
    return null;
  }
  const withApple = hasPassword ? t('account.ways.both') : t('account.ways.apple', { email });
  return (
    <RowGroup title={t('account.ways.title')} footnote={hasApple ? withApple : undefined}>
      {hasPassword && <EmailRow />}
      <ListRow
        icon="key-variant"
        hue="night"
        title={t(hasPassword ? 'account.passwordPage.change' : 'account.passwordPage.set')}
        onPress={() => navigate('AccountPassword')}
      />
    </RowGroup>
  );
}
