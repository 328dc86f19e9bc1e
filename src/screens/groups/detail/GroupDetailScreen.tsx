import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space } from '../../../../libs/common/metrics';
import {
  AppText,
  Button,
  Column,
  LiveList,
  Loadable,
  Screen,
  Segments,
  type LoadState,
} from '../../../../libs/components';
import type { GroupView } from '../../../../libs/domain/groups/group';
import { tallyOf, type GroupMember } from '../../../../libs/domain/groups/roster';
import type { GroupRequest } from '../../../../libs/domain/requests/page';
import { GroupLoader } from '../GroupLoader';
import { RequestCard } from '../requests/RequestCard';
import { RequestsFooter } from '../requests/RequestsFooter';
import { useGroupRequests } from '../requests/useGroupRequests';
import { useGroupMembers } from '../useGroupMembers';
import { GroupHero } from './GroupHero';
import { MemberRow } from './MemberRow';

const isMember = (row: GroupMember | GroupRequest) => 'uid' in row;

function GroupDetail({ group, live }: { group: GroupView; live: LoadState }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const [section, setSection] = useState<'requests' | 'members'>('requests');
  const members = useGroupMembers(group);
  const { requests, seenUpTo, older } = useGroupRequests(group);
  const groupId = group.id;
  const showsRequests = section === 'requests';
  return (
    <Screen fixed>
      <LiveList<GroupMember | GroupRequest>
        live={live}
        data={showsRequests ? requests : members}
        keyExtractor={row => (isMember(row) ? row.uid : row.id)}
        getItemType={row => (isMember(row) ? 'member' : 'request')}
        renderItem={({ item }) =>
          isMember(item) ? (
            <MemberRow member={item} group={group} />
          ) : (
            <RequestCard request={item} group={group} seenUpTo={seenUpTo} />
          )
        }
        ListHeaderComponent={
          <Column gap="md">
            <Loadable state={live} saved>
              <GroupHero group={group} {...tallyOf(members)} />
            </Loadable>
            <Segments<typeof section>
              label={t('groups.detail.sections')}
              options={[
                { value: 'requests', label: t('groups.detail.requests') },
                { value: 'members', label: t('groups.detail.members', { count: members.length }) },
              ]}
              value={section}
              onChange={setSection}
            />
            {(!showsRequests || members.length === 1) && (
              <Button
                kind={members.length === 1 ? 'primary' : 'secondary'}
                icon="account-plus-outline"
                label={t('groups.invite.title')}
                onPress={() => navigate('GroupInvite', { groupId })}
              />
            )}
            {showsRequests && (
              <Button
                kind="secondary"
                icon="plus"
                label={t('requests.ask')}
                onPress={() => navigate('RequestEditor', { groupId })}
              />
            )}
          </Column>
        }
        ListFooterComponent={
          <Column style={styles.footer}>
            {showsRequests ? (
              <RequestsFooter empty={requests.length === 0} older={older} />
            ) : (
              <AppText variant="caption" tone="muted" centered>
                {t(members.length > 1 ? 'groups.detail.ownDates' : 'groups.detail.alone')}
              </AppText>
            )}
          </Column>
        }
      />
    </Screen>
  );
}

export function GroupDetailScreen({ route }: StaticScreenProps<{ groupId: string }>) {
  return (
    <GroupLoader groupId={route.params.groupId}>
      {(group, live) => <GroupDetail key={group.id} group={group} live={live} />}
    </GroupLoader>
  );
}

const styles = StyleSheet.create({ footer: { paddingTop: space.md } });
