import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  ConfirmSheet,
  InlineError,
  RowGroup,
  SwitchRow,
} from '../../../../libs/components';
import { useDeviceDispatch } from '../../../../libs/core/deviceStore';
import { useAppDispatch, useAppSelector, useSession } from '../../../../libs/core/store';
import { useAttempt } from '../../../../libs/core/useAttempt';
import { selectSignIn } from '../../../../libs/redux/account/signInSlice';
import { selectUnsentCount } from '../../../../libs/redux/core/outbox/outboxSlice';
import { emailForgotten, emailRemembered } from '../../../../libs/redux/device/emailsSlice';
import { selectDrafts } from '../../../../libs/redux/journal/selectors';
import { discardDrafts } from '../../../../libs/redux/journal/writing';
import { ensureUnlocked } from '../../../../libs/redux/lock/unlocking';
import { LOCK_REASONS } from '../../shared/lock/reasons';

export type Leaving = 'switch' | 'signOut';

export function LeaveSheet({ way, onClose }: { way: Leaving; onClose(): void }) {
  const { t } = useTranslation();
  const { signOut } = useSession();
  const dispatch = useAppDispatch();
  const deviceDispatch = useDeviceDispatch();
  const { email, hasPassword } = useAppSelector(selectSignIn);
  const unsent = useAppSelector(selectUnsentCount);
  const drafts = useAppSelector(selectDrafts).length;
  const [discarding, setDiscarding] = useState(false);
  const choice = useAttempt(async (discard: boolean) => {
    if (discard) {
      await dispatch(ensureUnlocked(t('lock.discardReason')));
    }
    setDiscarding(discard);
  }, LOCK_REASONS);

  // An Apple account's email is no use at the password form.
  const remembered = way === 'switch' && hasPassword && email;
  async function leave() {
    if (discarding) {
      await dispatch(discardDrafts());
    }
    deviceDispatch(remembered ? emailRemembered(remembered) : emailForgotten(email));
    await signOut();
  }

  return (
    <ConfirmSheet
      title={t(`settings.${way}.question`)}
      body={t(remembered ? 'settings.switch.body' : 'settings.signOut.body')}
      confirmLabel={t(`settings.${way}.title`)}
      destructive={discarding}
      onConfirm={leave}
      onClose={onClose}
    >
      {unsent > 0 && <AppText>{t('settings.unsent')}</AppText>}
      {drafts > 0 && (
        <>
          <AppText>
            {t(discarding ? 'settings.drafts.gone' : 'settings.drafts.kept', { count: drafts })}
          </AppText>
          <RowGroup>
            <SwitchRow
              title={t('settings.drafts.discard', { count: drafts })}
              value={discarding}
              onChange={choice.run}
            />
          </RowGroup>
          <InlineError message={choice.error} />
        </>
      )}
    </ConfirmSheet>
  );
}
