import type { LeaderboardBackend } from '../../../libs/ports/leaderboard';
import type { Connection } from './connection';

export function leaderboardBackend(_connection: Connection): LeaderboardBackend {
  return {};
}
