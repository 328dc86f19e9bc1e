import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup } from '../../../../libs/components';
import { LeaveSheet, type Leaving } from './LeaveSheet';
import { SignInGroup } from './SignInGroup';

export function AccountGroup() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<Leaving | null>(null);
  return (
    <>
      <SignInGroup />
      <RowGroup>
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
