import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { AppText } from '../../../libs/components';
import { useAppSelector } from '../../../libs/core/store';
import { signInSchema } from '../../../libs/domain/credentials';
import { selectSignIn } from '../../../libs/redux/account/signInSlice';
import { PasswordField } from './PasswordField';

/** For a form in which the member proves who they are: its `password` entry, and the words for a failure. */
export function useIdentityCheck() {
  const { hasPassword } = useAppSelector(selectSignIn);
  return {
    entries: { password: hasPassword ? signInSchema.entries.password : v.string() },
    reasons: {
      wrongCredentials: hasPassword
        ? 'account.identity.wrongPassword'
        : 'account.identity.wrongAppleId',
      appleFailed: 'account.identity.appleFailed',
    } as const,
  };
}

interface Props<Values extends FieldValues, Parsed> {
  control: Control<Values, unknown, Parsed>;
  name: FieldPathByValue<Values, string>;
  label?: string;
}

/** Asks for the account's password, or says that Apple will ask. */
export function IdentityField<Values extends FieldValues, Parsed>(field: Props<Values, Parsed>) {
  const { t } = useTranslation();
  return useAppSelector(selectSignIn).hasPassword ? (
    <PasswordField
      label={t('account.password')}
      hint={t('account.identity.passwordHint')}
      {...field}
    />
  ) : (
    <AppText tone="muted">{t('account.identity.appleHint')}</AppText>
  );
}
