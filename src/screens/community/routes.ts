import { route, type ParamsOf } from '../../../libs/core/route';
import { ActivityScreen } from './activity/ActivityScreen';
import { FindPeopleScreen } from './people/FindPeopleScreen';
import { BlockedPeopleScreen, PeopleScreen } from './people/PeopleScreen';
import { ProfileScreen } from './profile/ProfileScreen';

export const routes = {
  FindPeople: route(() => FindPeopleScreen, { title: 'community.actions.FindPeople' }),
  Profile: route(() => ProfileScreen, { title: 'community.profile.title' }),
  People: route(() => PeopleScreen, { title: 'community.people.title' }),
  BlockedPeople: route(() => BlockedPeopleScreen, { title: 'community.people.blocked.title' }),
  Activity: route(() => ActivityScreen, { title: 'community.activity.title' }),
};

declare module '../../../libs/core/route' {
  interface RouteParams extends ParamsOf<typeof routes> {}
}
