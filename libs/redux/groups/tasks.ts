import type { SessionTasks, Task } from '../session/tasks';
import type { RootState } from '../store';
import { groupDropped } from './groupsSlice';
import { selectGroupIds } from './selectors';

const selectFormerGroupId = (state: RootState) =>
  Object.keys(state.groups.byId).find(groupId => !selectGroupIds(state).includes(groupId));

// A roster leaves the phone with the membership, whether or not Groups is ever opened again.
const forgetFormerGroups: Task = ({ dispatch, observe }) =>
  observe(selectFormerGroupId, groupId => groupId && dispatch(groupDropped(groupId)));

export const groupsTasks: SessionTasks = { always: [forgetFormerGroups] };
