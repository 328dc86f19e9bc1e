import { ActivityScreen } from '../../screens/Activity/ActivityScreen';
import { FindPeopleScreen } from '../../screens/FindPeople/FindPeopleScreen';
import { BlockedPeopleScreen, PeopleScreen } from '../../screens/People/PeopleScreen';
import { ProfileScreen } from '../../screens/Profile/ProfileScreen';
import { route } from '../route';

export const communityRoutes = {
  FindPeople: route(FindPeopleScreen, { title: 'community.actions.FindPeople' }),
  Profile: route(ProfileScreen, { title: 'community.profile.title' }),
  People: route(PeopleScreen, { title: 'community.people.title' }),
  BlockedPeople: route(BlockedPeopleScreen, { title: 'community.people.blocked.title' }),
  Activity: route(ActivityScreen, { title: 'community.activity.title' }),
};
