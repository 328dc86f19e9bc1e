import type { SessionTasks } from '../session/tasks';

export const groupsTasks: SessionTasks = {};
