import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Button,
  Card,
  FormField,
  IconButton,
  InlineError,
} from '../../../../libs/components';
import { useServices } from '../../../../libs/core/services';
import { useAttempt } from '../../../../libs/core/useAttempt';
import { signInSchema, signUpSchema } from '../../../../libs/domain/credentials';
import { EMAIL_INPUT } from './emailInput';

interface Props {
  purpose: 'signIn' | 'signUp';
  email?: string;
  renderFooter?(typedEmail: () => string): ReactNode;
}

export function CredentialsForm({ purpose, email = '', renderFooter }: Props) {
  const { t } = useTranslation();
  const isNew = purpose === 'signUp';
  const attempt = useAttempt(useServices().auth[purpose]);
  const [revealed, setRevealed] = useState(false);
  const { control, handleSubmit, setFocus, getValues } = useForm({
    resolver: standardSchemaResolver(isNew ? signUpSchema : signInSchema),
    defaultValues: { email, password: '' },
  });
  const submit = handleSubmit(credentials => attempt.run(credentials));
  return (
    <>
      <Card>
        <AppText tone="muted">{t(`account.${purpose}Lead`)}</AppText>
        <FormField
          control={control}
          name="email"
          label={t('account.email')}
          {...EMAIL_INPUT}
          enterKeyHint="next"
          onSubmitEditing={() => setFocus('password')}
        />
        <FormField
          control={control}
          name="password"
          label={t('account.password')}
          hint={isNew ? t('account.passwordHint') : undefined}
          secureTextEntry={!revealed}
          autoComplete={isNew ? 'new-password' : 'current-password'}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="go"
          onSubmitEditing={() => submit()}
          trailing={
            <IconButton
              icon={revealed ? 'eye-off-outline' : 'eye-outline'}
              tone="muted"
              label={t(revealed ? 'account.hidePassword' : 'account.showPassword')}
              onPress={() => setRevealed(!revealed)}
            />
          }
        />
        <InlineError message={attempt.error} />
        <Button label={t(`account.${purpose}`)} onPress={submit} busy={attempt.busy} />
      </Card>
      {renderFooter?.(() => getValues('email'))}
    </>
  );
}
