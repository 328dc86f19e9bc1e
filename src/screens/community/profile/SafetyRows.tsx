import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup } from '../../../../libs/components';
import type { Profile } from '../../../../libs/domain/community/people';
import { StepSheet, type Step } from '../people/StepSheet';
import { ReportSheet } from '../ReportSheet';

export function SafetyRows({ profile, blocked }: { profile: Profile; blocked: boolean }) {
  const { t } = useTranslation();
  const [sheet, setSheet] = useState<Step | 'report' | null>(null);
  const close = () => setSheet(null);
  const blockStep = blocked ? 'unblock' : 'block';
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
          title={t(`community.${blockStep}.action`)}
          onPress={() => setSheet(blockStep)}
        />
      </RowGroup>
      {sheet === 'report' ? (
        <ReportSheet person={profile} postId={null} onClose={close} />
      ) : (
        sheet && <StepSheet step={sheet} person={profile} onClose={close} />
      )}
    </>
  );
}
