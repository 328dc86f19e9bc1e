import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { AppText, Button, Card, InlineError, Screen } from '../../../../libs/components';
import { useAppDispatch, useAppSelector } from '../../../../libs/core/store';
import { useAttempt } from '../../../../libs/core/useAttempt';
import { signUpSchema } from '../../../../libs/domain/credentials';
import { setPassword } from '../../../../libs/redux/account/signIn';
import { selectSignIn } from '../../../../libs/redux/account/signInSlice';
import { notify } from '../../../../libs/redux/core/notices';
import { IdentityField, useIdentityCheck } from '../../shared/IdentityField';
import { PasswordField } from '../../shared/PasswordField';

export function PasswordScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { email, hasPassword } = useAppSelector(selectSignIn);
  const identity = useIdentityCheck();
  const { control, handleSubmit } = useForm({
    resolver: standardSchemaResolver(
      v.object({ ...identity.entries, newPassword: signUpSchema.entries.password }),
    ),
    defaultValues: { password: '', newPassword: '' },
  });
  const change = useAttempt(
    async ({ password, newPassword }: Record<'password' | 'newPassword', string>) => {
      await dispatch(setPassword(password, newPassword));
      dispatch(notify({ text: 'account.passwordPage.saved', tone: 'success' }));
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    },
    identity.reasons,
  );
  return (
    <Screen>
      <Card>
        <AppText tone="muted">
          {hasPassword
            ? t('account.passwordPage.changeLead')
            : t('account.passwordPage.setLead', { email })}
        </AppText>
        <IdentityField
          control={control}
          name="password"
          label={t('account.passwordPage.current')}
        />
        <PasswordField
          isNew
          control={control}
          name="newPassword"
          label={t('account.passwordPage.new')}
        />
        <InlineError message={change.error} />
        <Button
          label={t('account.passwordPage.save')}
          busy={change.busy}
          onPress={handleSubmit(change.run)}
        />
      </Card>
    </Screen>
  );
}
