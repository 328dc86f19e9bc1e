import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, FormField, InlineError } from '../../../libs/components';
import { invitationSchema } from '../../../libs/domain/groups/endpoints';

interface Props {
  submitLabel: string;
  onSubmit(code: string): unknown;
  busy?: boolean;
  error?: string | null;
}

/** Takes a code, a link or a whole invitation. */
export function InviteCodeForm({ submitLabel, onSubmit, busy, error }: Props) {
  const { t } = useTranslation();
  const { control, handleSubmit, formState } = useForm({
    resolver: standardSchemaResolver(invitationSchema),
    defaultValues: { code: '' },
    // Validating on each keystroke would show an error while the code is still being typed.
    reValidateMode: 'onSubmit',
  });
  const submit = handleSubmit(({ code }) => onSubmit(code));
  return (
    <>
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
      <InlineError message={formState.errors.code ? null : error} />
      <Button label={submitLabel} onPress={submit} busy={busy} />
    </>
  );
}
