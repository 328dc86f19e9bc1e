import type { Persistence } from '../persistence';

export const leaderboardReducers = (_persistence: Persistence) => ({});
