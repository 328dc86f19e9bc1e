import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Button,
  Card,
  FormField,
  InlineError,
  PromptCard,
  Screen,
} from '../../../../libs/components';
import { useServices } from '../../../../libs/core/services';
import { useAttempt } from '../../../../libs/core/useAttempt';
import { resetSchema } from '../../../../libs/domain/credentials';
import { EMAIL_INPUT } from './emailInput';

export function ResetPasswordScreen({ route }: StaticScreenProps<{ email: string }>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { auth } = useServices();
  const [sentTo, setSentTo] = useState<string>();
  const { control, handleSubmit } = useForm({
    resolver: standardSchemaResolver(resetSchema),
    defaultValues: route.params,
  });
  const attempt = useAttempt(async (email: string) => {
    await auth.sendPasswordReset(email);
    setSentTo(email);
  });
  const submit = handleSubmit(({ email }) => attempt.run(email));
  return (
    <Screen>
      {sentTo ? (
        <PromptCard
          icon="email-outline"
          title={t('account.reset.sentTitle')}
          body={t('account.reset.sentBody', { email: sentTo })}
        >
          <Button label={t('account.reset.done')} onPress={navigation.goBack} />
        </PromptCard>
      ) : (
        <Card>
          <AppText tone="muted">{t('account.reset.lead')}</AppText>
          <FormField
            control={control}
            name="email"
            label={t('account.email')}
            {...EMAIL_INPUT}
            enterKeyHint="send"
            onSubmitEditing={() => submit()}
          />
          <InlineError message={attempt.error} />
          <Button label={t('account.reset.send')} onPress={submit} busy={attempt.busy} />
        </Card>
      )}
    </Screen>
  );
}
