import { useTranslation } from 'react-i18next';
import type { Group } from '../../../../libs/domain/groups/group';
import type { GroupMember } from '../../../../libs/domain/groups/roster';
import { report } from '../../../../libs/redux/community/people';
import { removeGroupMember } from '../../../../libs/redux/groups/membership';
import { ModerationMenu } from '../ModerationMenu';

export function MemberMenu({ member, group }: { member: GroupMember; group: Group }) {
  const { t } = useTranslation();
  const { uid, displayName: name } = member;
  return (
    <ModerationMenu
      title={name}
      group={group}
      person={member}
      removal={{
        title: t('groups.remove.title', { name }),
        body: t('groups.remove.body'),
        action: removeGroupMember(group.id, uid),
      }}
      report={{
        title: t('community.report.personTitle', { name }),
        actionFor: reason => report({ uid, postId: null, reason }),
      }}
    />
  );
}
