import type { SessionTasks } from '../session/tasks';

export const timesTasks: SessionTasks = {};
