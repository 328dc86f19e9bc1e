import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { HeaderMenu, type MenuItem } from '../../../../libs/components';
import { useAppDispatch } from '../../../../libs/core/store';
import type { Profile } from '../../../../libs/domain/community/people';
import { report } from '../../../../libs/redux/community/people';
import { PersonActionSheet, type PersonAction } from '../../shared/PersonActionSheet';
import { ReportSheet } from '../../shared/ReportSheet';

export function ProfileMenu({ profile, blocked }: { profile: Profile; blocked: boolean }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [sheet, setSheet] = useState<PersonAction | 'report' | null>(null);
  const close = () => setSheet(null);
  const blockAction = blocked ? 'unblock' : 'block';
  const items: (MenuItem | false)[] = [
    profile.incoming === 'accepted' && {
      icon: 'account-minus',
      hue: 'night',
      title: t('community.profile.removeFollower'),
      onPress: () => setSheet('remove'),
    },
    {
      icon: 'flag',
      hue: 'amber',
      title: t('community.report.action'),
      onPress: () => setSheet('report'),
    },
    {
      icon: 'cancel',
      hue: 'coral',
      title: t(`community.${blockAction}.action`),
      onPress: () => setSheet(blockAction),
    },
  ];
  return (
    <>
      <HeaderMenu title={profile.displayName} items={items} />
      {sheet === 'report' ? (
        <ReportSheet
          title={t('community.report.personTitle', { name: profile.displayName })}
          onSend={reason => dispatch(report({ uid: profile.uid, postId: null, reason }))}
          onClose={close}
        />
      ) : (
        sheet && <PersonActionSheet action={sheet} person={profile} onClose={close} />
      )}
    </>
  );
}
