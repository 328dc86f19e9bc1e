import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, FormField, InlineError, ListRow, Sheet } from '../../../../libs/components';
import { useAppDispatch } from '../../../../libs/core/store';
import { useAttempt } from '../../../../libs/core/useAttempt';
import * as endpoints from '../../../../libs/domain/groups/endpoints';
import type { Group } from '../../../../libs/domain/groups/group';
import { renameGroup } from '../../../../libs/redux/groups/membership';

function RenameSheet({ group, onClose }: { group: Group; onClose(): void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const rename = useAttempt((name: string) => dispatch(renameGroup(group.id, name)).then(onClose));
  const { control, handleSubmit } = useForm({
    resolver: standardSchemaResolver(endpoints.renameGroup.input),
    defaultValues: { groupId: group.id, name: group.name },
  });
  const submit = handleSubmit(({ name }) => rename.run(name));
  return (
    <Sheet title={t('groups.rename.action')} onClose={onClose}>
      <FormField
        control={control}
        name="name"
        label={t('groups.create.name')}
        autoCapitalize="words"
        enterKeyHint="done"
        onSubmitEditing={() => submit()}
      />
      <InlineError message={rename.error} />
      <Button label={t('common.save')} onPress={submit} busy={rename.busy} />
    </Sheet>
  );
}

export function RenameRow({ group }: { group: Group }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="pencil"
        title={t('groups.rename.action')}
        description={group.name}
        onPress={() => setOpen(true)}
      />
      {open && <RenameSheet group={group} onClose={() => setOpen(false)} />}
    </>
  );
}
