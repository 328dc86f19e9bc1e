import { GroupsScreen } from '../../screens/Groups/GroupsScreen';
import { route } from '../route';

export const groupsRoutes = {
  Groups: route(GroupsScreen, { title: 'groups.title' }),
};
