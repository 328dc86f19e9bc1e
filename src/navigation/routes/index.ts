import type { ParamsOf, Routes } from '../route';
import { accountRoutes } from './account';
import { communityRoutes } from './community';
import { contentRoutes } from './content';
import { legalRoutes, type entranceRoutes } from './entrance';
import { globeRoutes } from './globe';
import { groupsRoutes } from './groups';
import { journalRoutes } from './journal';
import { leaderboardRoutes } from './leaderboard';
import { premiumRoutes } from './premium';
import { timesRoutes } from './times';

const memberRoutes = {
  ...journalRoutes,
  ...premiumRoutes,
  ...timesRoutes,
  ...contentRoutes,
  ...communityRoutes,
  ...groupsRoutes,
  ...leaderboardRoutes,
  ...globeRoutes,
  ...accountRoutes,
  ...legalRoutes,
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends ParamsOf<typeof memberRoutes & typeof entranceRoutes> {}
  }
}

function memberRoutesWhere(modal: boolean): Routes {
  const routes: Routes = memberRoutes;
  return Object.fromEntries(Object.entries(routes).filter(([, route]) => !!route.modal === modal));
}

/** Every tab's stack holds all of these, so any screen can open any other without leaving its tab. */
export const pushedRoutes = memberRoutesWhere(false);

export const modalRoutes = memberRoutesWhere(true);
