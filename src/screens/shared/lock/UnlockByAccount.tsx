import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { Button, InlineError, PromptCard } from '../../../../libs/components';
import { useAppDispatch } from '../../../../libs/core/store';
import { useAttempt } from '../../../../libs/core/useAttempt';
import { confirmIdentity } from '../../../../libs/redux/account/signIn';
import { saveLockSetting } from '../../../../libs/redux/lock/setting';
import { IdentityField, useIdentityCheck } from '../IdentityField';

/** The way in on a phone whose passcode was removed. */
export function UnlockByAccount() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const identity = useIdentityCheck();
  const { control, handleSubmit } = useForm({
    resolver: standardSchemaResolver(v.object(identity.entries)),
    defaultValues: { password: '' },
  });
  const release = useAttempt(
    async ({ password }: { password: string }) => {
      await dispatch(confirmIdentity(password));
      await dispatch(saveLockSetting('off'));
    },
    { ...identity.reasons, noSpace: 'lock.noSpace' },
  );
  return (
    <PromptCard
      icon="lock-alert-outline"
      title={t('lock.accountTitle')}
      body={t('lock.accountBody')}
    >
      <IdentityField control={control} name="password" />
      <InlineError message={release.error} />
      <Button label={t('lock.release')} busy={release.busy} onPress={handleSubmit(release.run)} />
    </PromptCard>
  );
}
