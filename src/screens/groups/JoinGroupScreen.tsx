import { useTranslation } from 'react-i18next';
import { Card, Screen } from '../../../libs/components';
import { joinGroup } from '../../../libs/redux/groups/membership';
import { InviteCodeForm } from '../shared/InviteCodeForm';
import { useCreateOrJoinGroup } from './useCreateOrJoinGroup';
import { WhatMembersSee } from './WhatMembersSee';

export function JoinGroupScreen() {
  const { t } = useTranslation();
  const { run, busy, error } = useCreateOrJoinGroup();
  return (
    <Screen>
      <WhatMembersSee />
      <Card>
        <InviteCodeForm
          submitLabel={t('groups.join.submit')}
          onSubmit={code => run(joinGroup(code))}
          busy={busy}
          error={error}
        />
      </Card>
    </Screen>
  );
}
