import type { SessionTasks } from '../session/tasks';

export const journalTasks: SessionTasks = {};
