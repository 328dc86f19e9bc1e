import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, ConfirmSheet, ListRow, RowGroup } from '../../../../libs/components';
import { useDeviceDispatch } from '../../../../libs/core/deviceStore';
import { useAppSelector, useSession } from '../../../../libs/core/store';
import { selectUnsentCount } from '../../../../libs/redux/core/outbox/outboxSlice';
import { emailForgotten, emailRemembered } from '../../../../libs/redux/device/emailsSlice';

type Leaving = 'switch' | 'signOut';

function LeaveSheet({ way, onClose }: { way: Leaving; onClose(): void }) {
  const { t } = useTranslation();
  const { account, signOut } = useSession();
  const deviceDispatch = useDeviceDispatch();
  const unsent = useAppSelector(selectUnsentCount);
  // An Apple account's email is no use at the password form.
  const email = way === 'switch' && account.provider === 'password' && account.email;
  function leave() {
    deviceDispatch(email ? emailRemembered(email) : emailForgotten(account.email));
    return signOut();
  }
  return (
    <ConfirmSheet
      title={t(`settings.${way}.question`)}
      body={t(email ? 'settings.switch.body' : 'settings.signOut.body')}
      confirmLabel={t(`settings.${way}.title`)}
      onConfirm={leave}
      onClose={onClose}
    >
      {unsent > 0 && <AppText>{t('settings.unsent')}</AppText>}
    </ConfirmSheet>
  );
}

export function AccountGroup() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { email, provider } = useSession().account;
  const [leaving, setLeaving] = useState<Leaving | null>(null);
  return (
    <>
      <RowGroup
        title={t('settings.account')}
        footnote={
          provider === 'apple'
            ? t('settings.signedInWithApple')
            : t('settings.signedInAs', { email })
        }
      >
        <ListRow
          icon="tray-arrow-down"
          hue="blue"
          title={t('settings.export.title')}
          description={t('settings.export.description')}
          onPress={() => navigation.navigate('Export')}
        />
        <ListRow
          icon="swap-horizontal"
          hue="violet"
          title={t('settings.switch.title')}
          description={t('settings.switch.description')}
          onPress={() => setLeaving('switch')}
        />
        <ListRow
          icon="logout"
          hue="night"
          title={t('settings.signOut.title')}
          description={t('settings.signOut.description')}
          onPress={() => setLeaving('signOut')}
        />
        <ListRow
          icon="delete"
          hue="coral"
          tone="error"
          title={t('settings.deletion.title')}
          description={t('settings.deletion.description')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </RowGroup>
      {leaving && <LeaveSheet way={leaving} onClose={() => setLeaving(null)} />}
    </>
  );
}
