import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space } from '../../../../libs/common/metrics';
import {
  AppText,
  Banner,
  Column,
  ConfirmSheet,
  LiveList,
  Loadable,
  Screen,
  type LoadState,
} from '../../../../libs/components';
import { useAppDispatch, useSession } from '../../../../libs/core/store';
import { type Group } from '../../../../libs/domain/groups/group';
import { tallyOf, type GroupMember } from '../../../../libs/domain/groups/roster';
import { removeGroupMember } from '../../../../libs/redux/groups/membership';
import { useGroupMembers } from '../useGroupMembers';
import { GroupHero } from './GroupHero';
import { GroupLoader } from './GroupLoader';
import { InviteCard } from './InviteCard';
import { MemberRow } from './MemberRow';

function MemberList({ group, live }: { group: Group; live: LoadState }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { uid } = useSession().account;
  const members = useGroupMembers(group);
  const [removing, setRemoving] = useState<GroupMember | null>(null);
  return (
    <Screen fixed>
      <LiveList
        keyExtractor={person => person.uid}
        live={live}
        data={members}
        renderItem={({ item: member }) => (
          <MemberRow
            member={member}
            own={member.uid === uid}
            owner={member.uid === group.ownerId}
            onRemove={group.ownerId === uid && member.uid !== uid ? setRemoving : undefined}
          />
        )}
        ListHeaderComponent={
          <Column gap="lg">
            <Loadable state={live} saved>
              <GroupHero group={group} {...tallyOf(members)} />
            </Loadable>
            <InviteCard group={group} />
            {members.some(member => member.status === 'blocked') && (
              <Banner
                icon="account-cancel-outline"
                tone="warning"
                title={t('groups.detail.blockedTitle')}
                body={t('groups.detail.blockedBody')}
              />
            )}
            <AppText variant="section" tone="muted" role="heading" style={styles.aside}>
              {t('groups.detail.members', { count: members.length })}
            </AppText>
          </Column>
        }
        ListFooterComponent={
          <AppText variant="caption" tone="muted" style={[styles.aside, styles.footnote]}>
            {t(members.length > 1 ? 'groups.detail.ownDates' : 'groups.detail.alone')}
          </AppText>
        }
      />
      {removing && (
        <ConfirmSheet
          destructive
          title={t('groups.remove.title', { name: removing.displayName })}
          body={t('groups.remove.body')}
          confirmLabel={t('groups.remove.confirm')}
          onConfirm={() => dispatch(removeGroupMember(group.id, removing.uid))}
          onClose={() => setRemoving(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  aside: { paddingHorizontal: space.sm },
  footnote: { paddingTop: space.md },
});

export function GroupDetailScreen({ route }: StaticScreenProps<{ groupId: string }>) {
  return (
    <GroupLoader groupId={route.params.groupId}>
      {(group, live) => <MemberList group={group} live={live} />}
    </GroupLoader>
  );
}
