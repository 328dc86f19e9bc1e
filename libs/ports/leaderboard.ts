export interface LeaderboardBackend {}
