import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../../libs/components';
import { correctedEmail } from '../../../../libs/domain/account/emailSlips';
import type { Credentials } from '../../../../libs/domain/credentials';

/** Whoever reads a mistyped address could reset the account's password. */
export function EmailSuggestion({ control }: { control: Control<Credentials> }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'email' });
  const email = fieldState.isTouched && correctedEmail(field.value);
  return email ? (
    <Button
      kind="secondary"
      label={t('account.didYouMean', { email })}
      onPress={() => field.onChange(email)}
    />
  ) : null;
}
