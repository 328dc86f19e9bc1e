import { route } from '../../../libs/core/route';
import { LeaderboardScreen } from './LeaderboardScreen';

export const routes = {
  Leaderboard: route(LeaderboardScreen, { title: 'leaderboard.title' }),
};
