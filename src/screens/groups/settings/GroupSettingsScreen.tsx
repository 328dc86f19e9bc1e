import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet, ListRow, Loadable, RowGroup, Screen } from '../../../../libs/components';
import { useAppDispatch, useSession } from '../../../../libs/core/store';
import { formatInviteCode } from '../../../../libs/domain/groups/inviteCode';
import { deleteGroup, leaveGroup, renewInviteCode } from '../../../../libs/redux/groups/membership';
import { GroupLoader, useBackToCommunity } from '../GroupLoader';
import { HandOverRow } from './HandOverRow';
import { HideProgress } from './HideProgress';
import { RenameRow } from './RenameRow';

const ACTIONS = {
  renew: renewInviteCode,
  leave: leaveGroup,
  leaveAsOwner: leaveGroup,
  delete: deleteGroup,
};

type Action = keyof typeof ACTIONS;

export function GroupSettingsScreen({ route }: StaticScreenProps<{ groupId: string }>) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const dispatch = useAppDispatch();
  const backToCommunity = useBackToCommunity();
  const { groupId } = route.params;
  const { uid } = useSession().account;
  const [confirming, setConfirming] = useState<Action | null>(null);

  async function run(action: Action) {
    await dispatch(ACTIONS[action](groupId));
    if (action !== 'renew') {
      backToCommunity();
    }
  }

  return (
    <>
      <GroupLoader groupId={groupId}>
        {(group, live) => {
          const owner = group.ownerId === uid;
          return (
            <Screen live={live}>
              <Loadable state={live} saved>
                <RowGroup>
                  <ListRow
                    icon="qrcode"
                    hue="rose"
                    title={t('groups.invite.title')}
                    description={formatInviteCode(group.inviteCode)}
                    onPress={() => navigate('GroupInvite', { groupId })}
                  />
                </RowGroup>
              </Loadable>
              <HideProgress groupId={groupId} />
              {owner && (
                <RowGroup>
                  <RenameRow group={group} />
                  {Object.keys(group.roster).length > 1 && <HandOverRow group={group} />}
                  <ListRow
                    icon="key-change"
                    hue="blue"
                    title={t('groups.renew.action')}
                    onPress={() => setConfirming('renew')}
                  />
                </RowGroup>
              )}
              <RowGroup>
                <ListRow
                  icon="exit-to-app"
                  hue="amber"
                  title={t('groups.leave.action')}
                  onPress={() => setConfirming(owner ? 'leaveAsOwner' : 'leave')}
                />
                {owner && (
                  <ListRow
                    icon="trash-can-outline"
                    hue="coral"
                    tone="error"
                    title={t('groups.delete.action')}
                    onPress={() => setConfirming('delete')}
                  />
                )}
              </RowGroup>
            </Screen>
          );
        }}
      </GroupLoader>
      {confirming && (
        <ConfirmSheet
          destructive={confirming !== 'renew'}
          title={t(`groups.${confirming}.title`)}
          body={t(`groups.${confirming}.body`)}
          confirmLabel={t(`groups.${confirming}.confirm`)}
          onConfirm={() => run(confirming)}
          onClose={() => setConfirming(null)}
        />
      )}
    </>
  );
}
