import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, Column, Loadable, PromptCard, RowGroup, Screen } from '../../../libs/components';
import { GroupRow } from './GroupRow';
import { useLiveGroups } from './useLiveGroups';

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
  const { groups, live, known } = useLiveGroups();
  return (
    <Screen live={live}>
      <Loadable state={live} saved={known}>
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
