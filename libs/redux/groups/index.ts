import type { Feature, StateOf } from '../core/feature';
import type { RootState, Task } from '../core/types';
import { groupDropped, groupsSlice } from './groupsSlice';
import { selectGroupIds } from './selectors';

const slices = [groupsSlice];

declare module '../core/types' {
  interface RootState extends StateOf<typeof slices> {}
}

const selectFormerGroupId = (state: RootState) =>
  Object.keys(state.groups.byId).find(groupId => !selectGroupIds(state).includes(groupId));

// A roster leaves the phone with the membership, whether or not Groups is ever opened again.
const forgetFormerGroups: Task = ({ dispatch, observe }) =>
  observe(selectFormerGroupId, groupId => groupId && dispatch(groupDropped(groupId)));

export const groupsFeature: Feature = { slices, tasks: [forgetFormerGroups] };
