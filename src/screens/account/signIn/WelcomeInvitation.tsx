import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, IconButton, Sheet } from '../../../../libs/components';
import { useDeviceDispatch, useDeviceSelector } from '../../../../libs/core/deviceStore';
import {
  invitationAnswered,
  invitationReceived,
} from '../../../../libs/redux/device/invitationSlice';
import { InviteCodeForm } from '../../shared/InviteCodeForm';

/** Takes an invitation from someone who is signed out, or says that theirs is waiting. */
export function WelcomeInvitation() {
  const { t } = useTranslation();
  const dispatch = useDeviceDispatch();
  const waiting = useDeviceSelector(state => state.invitation.code !== null);
  const [asking, setAsking] = useState(false);
  if (waiting) {
    return (
      <Banner
        icon="email-heart-outline"
        title={t('groups.invitation.waitingTitle')}
        body={t('groups.invitation.waitingBody')}
      >
        <IconButton
          icon="close"
          tone="muted"
          label={t('groups.invitation.forget')}
          onPress={() => dispatch(invitationAnswered())}
        />
      </Banner>
    );
  }
  return (
    <>
      <Button
        compact
        kind="quiet"
        icon="email-heart-outline"
        label={t('groups.invitation.have')}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <Sheet title={t('groups.invitation.title')} onClose={() => setAsking(false)}>
          <InviteCodeForm
            submitLabel={t('common.continue')}
            onSubmit={code => {
              setAsking(false);
              dispatch(invitationReceived(code));
            }}
          />
        </Sheet>
      )}
    </>
  );
}
