import type { SessionTasks } from '../session/tasks';

export const contentTasks: SessionTasks = {};
