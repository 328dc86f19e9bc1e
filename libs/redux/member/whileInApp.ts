import { selectForeground, selectLanguage } from '../core/statusSlice';
import { during } from '../core/tasks';
import type { Task } from '../core/types';
import { selectMembership } from './selectors';

/** Like `foregroundTasks`, for work that needs no server and so must not wait for it to have the member's record. */
export const whileInApp = (...tasks: Task[]) =>
  during(
    state =>
      selectMembership(state) === 'member' && selectForeground(state) && selectLanguage(state),
    ...tasks,
  );
