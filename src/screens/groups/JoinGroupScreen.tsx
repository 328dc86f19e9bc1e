import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, Card, FormField, InlineError, Screen } from '../../../libs/components';
import * as endpoints from '../../../libs/domain/groups/endpoints';
import { joinGroup } from '../../../libs/redux/groups/membership';
import { useCreateOrJoinGroup } from './useCreateOrJoinGroup';
import { WhatMembersSee } from './WhatMembersSee';

export function JoinGroupScreen() {
  const { t } = useTranslation();
  const join = useCreateOrJoinGroup();
  const { control, handleSubmit, formState } = useForm({
    resolver: standardSchemaResolver(endpoints.joinGroup.input),
    defaultValues: { code: '' },
    // Validating on each keystroke would show an error while the code is still being typed.
    reValidateMode: 'onSubmit',
  });
  const submit = handleSubmit(({ code }) => join.run(joinGroup(code)));
  return (
    <Screen>
      <WhatMembersSee />
      <Card>
        <FormField
          control={control}
          name="code"
          label={t('groups.join.code')}
          hint={t('groups.join.hint')}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="go"
          onSubmitEditing={() => submit()}
        />
        <InlineError message={formState.errors.code ? null : join.error} />
        <Button label={t('groups.join.submit')} onPress={submit} busy={join.busy} />
      </Card>
    </Screen>
  );
}
