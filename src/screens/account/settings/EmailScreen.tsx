import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import {
  AppText,
  Banner,
  Button,
  Card,
  FormField,
  InlineError,
  PromptCard,
  Screen,
} from '../../../../libs/components';
import { useServices } from '../../../../libs/core/services';
import { useAppDispatch, useAppSelector } from '../../../../libs/core/store';
import { useAttempt } from '../../../../libs/core/useAttempt';
import { resetSchema } from '../../../../libs/domain/credentials';
import { refused } from '../../../../libs/ports/errors';
import { changeEmail, refreshSignIn } from '../../../../libs/redux/account/signIn';
import { selectSignIn } from '../../../../libs/redux/account/signInSlice';
import { notify } from '../../../../libs/redux/core/notices';
import { IdentityField, useIdentityCheck } from '../../shared/IdentityField';
import { EMAIL_INPUT } from '../signIn/emailInput';

function ConfirmCard({ email }: { email: string }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { auth } = useServices();
  const sending = useAttempt(async () => {
    await auth.sendVerification();
    dispatch(notify({ text: 'account.emailPage.linkSent', values: { email }, tone: 'success' }));
  });
  // For a link opened on another device, which brings no return to this app.
  const checking = useAttempt(
    async () => {
      if (!(await dispatch(refreshSignIn())).emailVerified) {
        throw refused('notYet');
      }
    },
    { notYet: 'account.emailPage.notYet' },
  );
  return (
    <PromptCard
      icon="email-alert-outline"
      title={t('account.emailPage.confirm')}
      body={t('account.emailPage.confirmBody', { email })}
    >
      <Button label={t('account.emailPage.sendLink')} busy={sending.busy} onPress={sending.run} />
      <InlineError message={sending.error} />
      <Button
        kind="quiet"
        label={t('account.emailPage.opened')}
        busy={checking.busy}
        onPress={checking.run}
      />
      <InlineError message={checking.error} />
    </PromptCard>
  );
}

function ChangeCard({ current, onSent }: { current: string; onSent(email: string): void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const identity = useIdentityCheck();
  const another = v.pipe(resetSchema.entries.email, v.notValue(current, 'account.emailPage.same'));
  const { control, handleSubmit } = useForm({
    resolver: standardSchemaResolver(v.object({ email: another, ...identity.entries })),
    defaultValues: { email: '', password: '' },
  });
  const change = useAttempt(
    async ({ email, password }: { email: string; password: string }) => {
      await dispatch(changeEmail(password, email));
      onSent(email);
    },
    { ...identity.reasons, emailInUse: 'account.emailPage.taken' },
  );
  return (
    <Card>
      <AppText variant="heading" role="heading">
        {t('account.emailPage.another')}
      </AppText>
      <FormField
        control={control}
        name="email"
        label={t('account.emailPage.new')}
        {...EMAIL_INPUT}
      />
      <IdentityField control={control} name="password" />
      <InlineError message={change.error} />
      <Button
        kind="secondary"
        label={t('account.emailPage.change')}
        busy={change.busy}
        onPress={handleSubmit(change.run)}
      />
    </Card>
  );
}

export function EmailScreen() {
  const { t } = useTranslation();
  const { email, emailVerified } = useAppSelector(selectSignIn);
  const current = email ?? '';
  const [sentTo, setSentTo] = useState<string>();
  if (sentTo) {
    return (
      <Screen>
        <PromptCard
          icon="email-outline"
          title={t('account.reset.sentTitle')}
          body={t('account.emailPage.changeSent', { email: sentTo, current })}
        />
      </Screen>
    );
  }
  return (
    <Screen>
      {emailVerified ? (
        <Banner icon="email-outline" title={current} body={t('account.emailPage.current')} />
      ) : (
        <ConfirmCard email={current} />
      )}
      <ChangeCard current={current} onSent={setSentTo} />
    </Screen>
  );
}
