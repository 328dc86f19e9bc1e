import { route, type ParamsOf } from '../../../libs/core/route';
import { CreateGroupScreen } from './CreateGroupScreen';
import { GroupDetailScreen } from './detail/GroupDetailScreen';
import { GroupsScreen } from './GroupsScreen';
import { InvitationScreen } from './invitations/InvitationScreen';
import { InviteScreen } from './invitations/InviteScreen';
import { JoinGroupScreen } from './JoinGroupScreen';
import { GroupSettingsScreen } from './settings/GroupSettingsScreen';

export const routes = {
  Groups: route(() => GroupsScreen, { title: 'groups.title' }),
  CreateGroup: route(() => CreateGroupScreen, { title: 'groups.create.title' }),
  JoinGroup: route(() => JoinGroupScreen, { title: 'groups.join.title' }),
  GroupDetail: route(() => GroupDetailScreen, { title: 'groups.detail.title' }),
  GroupSettings: route(() => GroupSettingsScreen, { title: 'groups.settings.title' }),
  GroupInvite: route(() => InviteScreen, { title: 'groups.invite.title' }),
  Invitation: route(() => InvitationScreen, { title: 'groups.invitation.title', modal: true }),
};

declare module '../../../libs/core/route' {
  interface RouteParams extends ParamsOf<typeof routes> {}
}
