import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import {
  Button,
  Card,
  ConfirmSheet,
  InlineError,
  ListRow,
  RowGroup,
  Screen,
} from '../../../../libs/components';
import { useAppDispatch } from '../../../../libs/core/store';
import { useAttempt } from '../../../../libs/core/useAttempt';
import { deleteOwnAccount } from '../../../../libs/redux/account/deletion';
import { IdentityField, useIdentityCheck } from '../../shared/IdentityField';

const CONSEQUENCES = [
  { name: 'records', icon: 'notebook-remove', hue: 'coral' },
  { name: 'groups', icon: 'account-group', hue: 'violet' },
  { name: 'subscription', icon: 'storefront-outline', hue: 'amber' },
] as const;

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const identity = useIdentityCheck();
  const [confirming, setConfirming] = useState(false);
  const { control, handleSubmit, getValues } = useForm({
    resolver: standardSchemaResolver(v.object(identity.entries)),
    defaultValues: { password: '' },
  });
  const deletion = useAttempt(() => dispatch(deleteOwnAccount(getValues('password'))), {
    ...identity.reasons,
    network: 'settings.deletion.unconfirmed',
    timeout: 'settings.deletion.unconfirmed',
  });
  return (
    <Screen>
      <RowGroup footnote={t('settings.deletion.exportFirst')}>
        {CONSEQUENCES.map(({ name, ...badge }) => (
          <ListRow
            key={name}
            {...badge}
            title={t(`settings.deletion.${name}.title`)}
            description={t(`settings.deletion.${name}.body`)}
          />
        ))}
      </RowGroup>
      <Card>
        <IdentityField control={control} name="password" />
        <InlineError message={deletion.error} />
        <Button
          kind="danger"
          label={t('settings.deletion.action')}
          onPress={handleSubmit(() => setConfirming(true))}
          busy={deletion.busy}
        />
      </Card>
      {confirming && (
        <ConfirmSheet
          destructive
          title={t('settings.deletion.question')}
          body={t('settings.deletion.warning')}
          confirmLabel={t('settings.deletion.confirm')}
          // The sheet closes at once, so that a wrong password is shown beside its field.
          onConfirm={() => {
            deletion.run();
          }}
          onClose={() => setConfirming(false)}
        />
      )}
    </Screen>
  );
}
