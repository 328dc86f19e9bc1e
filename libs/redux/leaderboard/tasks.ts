import type { SessionTasks } from '../session/tasks';

export const leaderboardTasks: SessionTasks = {};
