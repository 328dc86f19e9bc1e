import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, PromptCard, RowGroup } from '../../../../libs/components';
import { useAppDispatch, useAppSelector } from '../../../../libs/core/store';
import {
  appleOnlyNoted,
  selectSignIn,
  selectSignInNote,
} from '../../../../libs/redux/account/signInSlice';
import { EmailRow } from './SignInGroup';

/** On Today: an address that is not confirmed yet, or a password that Apple may have replaced. */
export function SignInNote() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const dispatch = useAppDispatch();
  const { email } = useAppSelector(selectSignIn);
  const note = useAppSelector(selectSignInNote);
  if (note === 'unconfirmed') {
    return (
      <RowGroup>
        <EmailRow />
      </RowGroup>
    );
  }
  if (!note) {
    return null;
  }
  return (
    <PromptCard
      icon="apple"
      title={t('account.appleOnly.title')}
      body={t('account.appleOnly.body', { email })}
    >
      <Button label={t('account.passwordPage.set')} onPress={() => navigate('AccountPassword')} />
      <Button
        kind="quiet"
        label={t('account.appleOnly.dismiss')}
        onPress={() => dispatch(appleOnlyNoted())}
      />
    </PromptCard>
  );
}
