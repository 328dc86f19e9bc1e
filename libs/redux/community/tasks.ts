import type { SessionTasks } from '../session/tasks';

export const communityTasks: SessionTasks = {};
