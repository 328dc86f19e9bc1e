import { deniedAsMissing } from '../core/liveQuery';
import { stopAll } from '../core/tasks';
import type { LiveQuery } from '../core/types';
import { groups } from '../../domain/groups/group';
import { groupDropped, groupReceived } from './groupsSlice';

/** One listener a group. It is ready once they have all answered. */
export const watchGroups =
  (groupIds: string[]): LiveQuery =>
  progress =>
  (dispatch, _getState, { backend }) => {
    const unanswered = new Set(groupIds);
    function reportIfReady() {
      if (unanswered.size === 0) {
        progress.next();
      }
    }
    reportIfReady();
    return stopAll(
      ...groupIds.map(groupId =>
        backend.watch(
          groups,
          groupId,
          deniedAsMissing({
            ...progress,
            next(group) {
              dispatch(group ? groupReceived(group) : groupDropped(groupId));
              unanswered.delete(groupId);
              reportIfReady();
            },
          }),
        ),
      ),
    );
  };
