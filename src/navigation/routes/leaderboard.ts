import { LeaderboardScreen } from '../../screens/Leaderboard/LeaderboardScreen';
import { route } from '../route';

export const leaderboardRoutes = {
  Leaderboard: route(LeaderboardScreen, { title: 'leaderboard.title' }),
};
