import type { SessionTasks } from '../session/tasks';

export const premiumTasks: SessionTasks = {};
