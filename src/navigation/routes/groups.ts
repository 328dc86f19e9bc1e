import { GroupDetailScreen } from '../../screens/GroupDetail/GroupDetailScreen';
import { GroupSettingsScreen } from '../../screens/GroupDetail/GroupSettingsScreen';
import { CreateGroupScreen } from '../../screens/Groups/CreateGroupScreen';
import { GroupsScreen } from '../../screens/Groups/GroupsScreen';
import { JoinGroupScreen } from '../../screens/Groups/JoinGroupScreen';
import { route } from '../route';

export const groupsRoutes = {
  Groups: route(GroupsScreen, { title: 'groups.title' }),
  CreateGroup: route(CreateGroupScreen, { title: 'groups.create.title' }),
  JoinGroup: route(JoinGroupScreen, { title: 'groups.join.title' }),
  GroupDetail: route(GroupDetailScreen, { title: 'groups.detail.title' }),
  GroupSettings: route(GroupSettingsScreen, { title: 'groups.settings.title' }),
};
