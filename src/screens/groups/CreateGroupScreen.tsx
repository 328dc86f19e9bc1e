import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText, Button, Card, FormField, InlineError, Screen } from '../../../libs/components';
import { useServices } from '../../../libs/core/services';
import * as endpoints from '../../../libs/domain/groups/endpoints';
import { createGroup } from '../../../libs/redux/groups/membership';
import { useCreateOrJoinGroup } from './useCreateOrJoinGroup';
import { WhatMembersSee } from './WhatMembersSee';

export function CreateGroupScreen() {
  const { t } = useTranslation();
  const { newId } = useServices();
  const [requestId] = useState(() => newId());
  const create = useCreateOrJoinGroup();
  const { control, handleSubmit } = useForm({
    resolver: standardSchemaResolver(endpoints.createGroup.input),
    defaultValues: { requestId, name: '' },
  });
  const submit = handleSubmit(({ name }) => create.run(createGroup(requestId, name)));
  return (
    <Screen>
      <Card>
        <AppText tone="muted">{t('groups.create.lead')}</AppText>
        <FormField
          control={control}
          name="name"
          label={t('groups.create.name')}
          hint={t('groups.create.hint')}
          autoCapitalize="words"
          enterKeyHint="go"
          onSubmitEditing={() => submit()}
        />
        <InlineError message={create.error} />
        <Button label={t('groups.create.submit')} onPress={submit} busy={create.busy} />
      </Card>
      <WhatMembersSee />
    </Screen>
  );
}
