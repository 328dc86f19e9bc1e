import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup } from '../../../../libs/components';
import type { Profile } from '../../../../libs/domain/community/people';
import { PersonActionSheet, type PersonAction } from '../people/PersonActionSheet';
import { ReportSheet } from '../ReportSheet';

export function BlockAndReportRows({ profile, blocked }: { profile: Profile; blocked: boolean }) {
  const { t } = useTranslation();
  const [sheet, setSheet] = useState<PersonAction | 'report' | null>(null);
  const close = () => setSheet(null);
  const blockAction = blocked ? 'unblock' : 'block';
  return (
    <>
      <RowGroup>
        {profile.incoming === 'accepted' && (
          <ListRow
            icon="account-minus"
            hue="night"
            title={t('community.profile.removeFollower')}
            onPress={() => setSheet('remove')}
          />
        )}
        <ListRow
          icon="flag"
          hue="amber"
          title={t('community.report.action')}
          onPress={() => setSheet('report')}
        />
        <ListRow
          icon="cancel"
          hue="coral"
          title={t(`community.${blockAction}.action`)}
          onPress={() => setSheet(blockAction)}
        />
      </RowGroup>
      {sheet === 'report' ? (
        <ReportSheet person={profile} postId={null} onClose={close} />
      ) : (
        sheet && <PersonActionSheet action={sheet} person={profile} onClose={close} />
      )}
    </>
  );
}
