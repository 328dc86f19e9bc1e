import { useState, type ComponentProps } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormField, IconButton } from '../../../libs/components';

type Props<Values extends FieldValues, Parsed> = ComponentProps<
  typeof FormField<Values, Parsed>
> & {
  /** For choosing a password. */
  isNew?: boolean;
};

export function PasswordField<Values extends FieldValues, Parsed>({
  isNew,
  ...field
}: Props<Values, Parsed>) {
  const { t } = useTranslation();
  const [revealed, setRevealed] = useState(false);
  return (
    <FormField
      hint={isNew ? t('account.passwordHint') : undefined}
      secureTextEntry={!revealed}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          icon={revealed ? 'eye-off-outline' : 'eye-outline'}
          tone="muted"
          label={t(revealed ? 'account.hidePassword' : 'account.showPassword')}
          onPress={() => setRevealed(!revealed)}
        />
      }
      {...field}
    />
  );
}
