import { route, type ParamsOf } from '../../../libs/core/route';
import { CreateGroupScreen } from './CreateGroupScreen';
import { GroupDetailScreen } from './detail/GroupDetailScreen';
import { GroupSettingsScreen } from './detail/GroupSettingsScreen';
import { GroupsScreen } from './GroupsScreen';
import { JoinGroupScreen } from './JoinGroupScreen';

export const routes = {
  Groups: route(GroupsScreen, { title: 'groups.title' }),
  CreateGroup: route(CreateGroupScreen, { title: 'groups.create.title' }),
  JoinGroup: route(JoinGroupScreen, { title: 'groups.join.title' }),
  GroupDetail: route(GroupDetailScreen, { title: 'groups.detail.title' }),
  GroupSettings: route(GroupSettingsScreen, { title: 'groups.settings.title' }),
};

declare module '../../../libs/core/route' {
  interface RouteParams extends ParamsOf<typeof routes> {}
}
