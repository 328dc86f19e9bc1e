import type { Feature, StateOf } from '../core/feature';
import { createSelector } from '../core/memoize';
import type { RootState, Task } from '../core/types';
import { selectMember } from '../member/selectors';
import { exportGroups } from './exportGroups';
import {
  groupDropped,
  groupsSeenSlice,
  groupsSlice,
  groupVersionsSlice,
  matesBlocked,
} from './groupsSlice';
import { sendHiding } from './hiding';
import { selectGroupIds } from './selectors';

const slices = [groupsSlice, groupVersionsSlice, groupsSeenSlice];

declare module '../core/types' {
  interface RootState extends StateOf<typeof slices> {}
}

const selectFormerGroupId = (state: RootState) =>
  Object.keys(state.groups.byId).find(groupId => !selectGroupIds(state).includes(groupId));

// A roster leaves the phone with the membership, whether or not Groups is ever opened again.
const forgetFormerGroups: Task = ({ dispatch, observe }) =>
  observe(selectFormerGroupId, groupId => groupId && dispatch(groupDropped(groupId)));

const selectHoldsBlockedMate = createSelector(
  [(state: RootState) => state.groups.byId, (state: RootState) => selectMember(state).blockedIds],
  (byId, blockedIds) =>
    Object.values(byId).some(({ roster, firstPage }) =>
      blockedIds.some(
        uid =>
          'streak' in (roster[uid] ?? {}) ||
          firstPage.requests.some(({ authorId }) => authorId === uid),
      ),
    ),
);

const forgetBlockedMates: Task = ({ dispatch, getState, observe }) =>
  observe(
    selectHoldsBlockedMate,
    holds => holds && dispatch(matesBlocked(selectMember(getState()).blockedIds)),
  );

export const groupsFeature: Feature = {
  slices,
  senders: [sendHiding],
  tasks: [forgetFormerGroups, forgetBlockedMates],
  exportData: exportGroups,
};
