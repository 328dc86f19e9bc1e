import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, Card, FormField, InlineError, Screen } from '../../../libs/components';
import * as endpoints from '../../../libs/domain/groups/endpoints';
import { joinGroup } from '../../../libs/redux/groups/membership';
import { useEnterGroup } from './useEnterGroup';
import { WhatMembersSee } from './WhatMembersSee';

export function JoinGroupScreen() {
  const { t } = useTranslation();
  const enter = useEnterGroup();
  const { control, handleSubmit, formState } = useForm({
    resolver: standardSchemaResolver(endpoints.joinGroup.input),
    defaultValues: { code: '' },
    // A code that is being corrected is incomplete at every key but the last.
    reValidateMode: 'onSubmit',
  });
  const submit = handleSubmit(({ code }) => enter.run(joinGroup(code)));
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
        <InlineError message={formState.errors.code ? null : enter.error} />
        <Button label={t('groups.join.submit')} onPress={submit} busy={enter.busy} />
      </Card>
    </Screen>
  );
}
