import type { ParamsOf, Routes } from '../../libs/core/route';
import { routes as account, type signedOutRoutes } from '../screens/account/routes';
import { routes as community } from '../screens/community/routes';
import { routes as content } from '../screens/content/routes';
import { routes as globe } from '../screens/globe/routes';
import { routes as groups } from '../screens/groups/routes';
import { routes as journal } from '../screens/journal/routes';
import { routes as leaderboard } from '../screens/leaderboard/routes';
import { routes as premium } from '../screens/premium/routes';
import { routes as reminders } from '../screens/reminders/routes';
import { routes as times } from '../screens/times/routes';

const memberRoutes = {
  ...account,
  ...community,
  ...content,
  ...globe,
  ...groups,
  ...journal,
  ...leaderboard,
  ...premium,
  ...reminders,
  ...times,
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends ParamsOf<typeof memberRoutes & typeof signedOutRoutes> {}
  }
}

function memberRoutesWhere(modal: boolean): Routes {
  const routes: Routes = memberRoutes;
  return Object.fromEntries(Object.entries(routes).filter(([, route]) => !!route.modal === modal));
}

/** Every tab's stack holds all of these, so any screen can open any other without leaving its tab. */
export const pushedRoutes = memberRoutesWhere(false);

export const modalRoutes = memberRoutesWhere(true);
