import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { Button, FormField, Sheet } from '../../../libs/components';
import { readWholeNumber, wholeNumberUpTo } from '../../../libs/domain/pray/wholeNumber';

interface Props {
  title: string;
  label: string;
  value: number;
  max: number;
  onSave(value: number): void;
  onClose(): void;
}

/** Asks for a whole number from 1 to `max`. */
export function NumberSheet({ title, label, value, max, onSave, onClose }: Props) {
  const { t } = useTranslation();
  const { control, handleSubmit, formState } = useForm({
    resolver: standardSchemaResolver(
      v.object({ number: v.pipe(v.string(), v.transform(readWholeNumber), wholeNumberUpTo(max)) }),
    ),
    defaultValues: { number: String(value) },
  });
  const save = handleSubmit(({ number }) => {
    onClose();
    onSave(number);
  });
  return (
    <Sheet title={title} onClose={onClose}>
      <FormField
        control={control}
        name="number"
        label={label}
        hint={t('pray.number.hint', { max })}
        error={formState.errors.number && t('pray.number.error', { max })}
        inputMode="numeric"
        autoFocus
        selectTextOnFocus
        onSubmitEditing={() => save()}
      />
      <Button label={t('common.save')} onPress={save} />
    </Sheet>
  );
}
