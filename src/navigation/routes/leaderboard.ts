export const leaderboardRoutes = {};
