import { route, type ParamsOf } from '../../../libs/core/route';
import { LeaderboardScreen } from './LeaderboardScreen';

export const routes = {
  Leaderboard: route(() => LeaderboardScreen, { title: 'leaderboard.title' }),
};

declare module '../../../libs/core/route' {
  interface RouteParams extends ParamsOf<typeof routes> {}
}
