import type { SessionTasks } from '../session/tasks';

export const globeTasks: SessionTasks = {};
