import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet, ListRow, Loadable, RowGroup, Screen } from '../../../../libs/components';
import { useAppDispatch, useSession } from '../../../../libs/core/store';
import { deleteGroup, leaveGroup, renewInviteCode } from '../../../../libs/redux/groups/membership';
import { WhatMembersSee } from '../WhatMembersSee';
import { GroupGate, useBackToGroups } from './GroupGate';
import { InviteCard } from './InviteCard';

const STEPS = {
  renew: renewInviteCode,
  leave: leaveGroup,
  leaveAsOwner: leaveGroup,
  delete: deleteGroup,
};

type Step = keyof typeof STEPS;

export function GroupSettingsScreen({ route }: StaticScreenProps<{ groupId: string }>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const backToGroups = useBackToGroups();
  const { groupId } = route.params;
  const { uid } = useSession().account;
  const [asking, setAsking] = useState<Step | null>(null);

  async function take(step: Step) {
    await dispatch(STEPS[step](groupId));
    if (step !== 'renew') {
      backToGroups();
    }
  }

  return (
    <>
      <GroupGate groupId={groupId}>
        {(group, live) => {
          const owner = group.ownerId === uid;
          return (
            <Screen live={live}>
              <Loadable state={live} saved>
                <InviteCard group={group} />
              </Loadable>
              <RowGroup>
                {owner && (
                  <ListRow
                    icon="key-change"
                    hue="blue"
                    title={t('groups.renew.action')}
                    onPress={() => setAsking('renew')}
                  />
                )}
                <ListRow
                  icon="exit-to-app"
                  hue="amber"
                  title={t('groups.leave.action')}
                  onPress={() => setAsking(owner ? 'leaveAsOwner' : 'leave')}
                />
                {owner && (
                  <ListRow
                    icon="trash-can-outline"
                    hue="coral"
                    tone="error"
                    title={t('groups.delete.action')}
                    onPress={() => setAsking('delete')}
                  />
                )}
              </RowGroup>
              <WhatMembersSee />
            </Screen>
          );
        }}
      </GroupGate>
      {asking && (
        <ConfirmSheet
          destructive={asking !== 'renew'}
          title={t(`groups.${asking}.title`)}
          body={t(`groups.${asking}.body`)}
          confirmLabel={t(`groups.${asking}.confirm`)}
          onConfirm={() => take(asking)}
          onClose={() => setAsking(null)}
        />
      )}
    </>
  );
}
