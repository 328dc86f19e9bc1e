import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Column, Loadable, PromptCard, RowGroup, Screen } from '../../../libs/components';
import { useAppSelector } from '../../../libs/core/store';
import { useLive } from '../../../libs/core/useLive';
import { selectGroupIds, selectGroups } from '../../../libs/redux/groups/selectors';
import { watchGroups } from '../../../libs/redux/groups/watchGroups';
import { GroupRow } from './GroupRow';

function CreateOrJoinButtons() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  return (
    <Column gap="md">
      <Button
        icon="plus"
        label={t('groups.create.title')}
        onPress={() => navigate('CreateGroup')}
      />
      <Button
        kind="secondary"
        icon="key-outline"
        label={t('groups.join.title')}
        onPress={() => navigate('JoinGroup')}
      />
    </Column>
  );
}

export function GroupsScreen() {
  const { t } = useTranslation();
  const groupIds = useAppSelector(selectGroupIds);
  const groups = useAppSelector(selectGroups);
  const live = useLive(useMemo(() => watchGroups(groupIds), [groupIds]));
  return (
    <Screen live={live}>
      <Loadable state={live} saved={groups.length > 0 || groupIds.length === 0}>
        {groups.length > 0 ? (
          <>
            <RowGroup title={t('groups.yours')}>
              {groups.map(group => (
                <GroupRow key={group.id} group={group} />
              ))}
            </RowGroup>
            <CreateOrJoinButtons />
          </>
        ) : (
          <PromptCard
            icon="account-group"
            title={t('groups.empty.title')}
            body={t('groups.empty.body')}
          >
            <CreateOrJoinButtons />
          </PromptCard>
        )}
      </Loadable>
    </Screen>
  );
}
