import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText, Button, Card, FormField, InlineError } from '../../../../libs/components';
import { useServices } from '../../../../libs/core/services';
import { useAttempt } from '../../../../libs/core/useAttempt';
import { signInSchema, signUpSchema } from '../../../../libs/domain/credentials';
import { PasswordField } from '../../shared/PasswordField';
import { EMAIL_INPUT } from './emailInput';
import { EmailSuggestion } from './EmailSuggestion';

interface Props {
  purpose: 'signIn' | 'signUp';
  email?: string;
  renderFooter?(typedEmail: () => string): ReactNode;
}

export function CredentialsForm({ purpose, email = '', renderFooter }: Props) {
  const { t } = useTranslation();
  const isNew = purpose === 'signUp';
  const attempt = useAttempt(useServices().auth[purpose], {
    wrongCredentials: 'account.maybeApple',
  });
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
        {isNew && <EmailSuggestion control={control} />}
        <PasswordField
          isNew={isNew}
          control={control}
          name="password"
          label={t('account.password')}
          enterKeyHint="go"
          onSubmitEditing={() => submit()}
        />
        <InlineError message={attempt.error} />
        <Button label={t(`account.${purpose}`)} onPress={submit} busy={attempt.busy} />
      </Card>
      {renderFooter?.(() => getValues('email'))}
    </>
  );
}
