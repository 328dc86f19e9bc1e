import type { Persistence } from '../persistence';
import { laterRowsSlice, leaderboardSlice } from './slices';

export const leaderboardReducers = (persistence: Persistence) => ({
  leaderboard: persistence.cached(leaderboardSlice),
  leaderboardLaterRows: laterRowsSlice.reducer,
});
