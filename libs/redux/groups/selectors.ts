import { shallowEqual } from 'react-redux';
import type { Group, GroupView } from '../../domain/groups/group';
import { membersAt, rosterEntryOf } from '../../domain/groups/roster';
import { isNewTo } from '../../domain/requests/page';
import { createLatestSelector, createSelector } from '../core/memoize';
import { selectHistory } from '../streak/selectors';
import { selectMember } from '../member/selectors';
import { selectNow } from '../core/statusSlice';
import type { RootState } from '../core/types';
import { selectProgressHidden } from './hiding';

export const selectGroupIds = createSelector([selectMember], member => member.groupIds, {
  memoizeOptions: { resultEqualityCheck: shallowEqual },
});

export const selectGroup = (state: RootState, groupId: string) => state.groups.byId[groupId];

export const selectOwnerBlocked = (state: RootState, groupId: string) =>
  selectMember(state).blockedIds.includes(selectGroup(state, groupId)?.ownerId ?? '');

/** In the order in which the member joined them. */
export const selectGroups = createSelector(
  [selectGroupIds, (state: RootState) => state.groups.byId],
  (groupIds, byId) => groupIds.flatMap(groupId => byId[groupId] ?? []),
);

const selectOwnEntry = createSelector([selectMember, selectHistory], rosterEntryOf);

/** The member's own line comes from the phone, so an unsent hold already shows in it. */
export const selectGroupMembers = createLatestSelector(
  [
    (_state: RootState, group: Group) => group.roster,
    (_state: RootState, _group: Group, ownUid: string) => ownUid,
    selectOwnEntry,
    (state: RootState, group: Group) => selectProgressHidden(state, group.id),
    selectNow,
    selectMember,
  ],
  (roster, ownUid, ownEntry, hidden, now, { displayName, blockedIds }) =>
    membersAt({ ...roster, [ownUid]: hidden ? { displayName } : ownEntry }, now, blockedIds),
);

export const selectSeenUpTo = (state: RootState, groupId: string) =>
  state.groupsSeen.entries[groupId] ?? 0;

/** How many requests and answers the member has not seen yet, at most a page. */
export const selectNewCount = (state: RootState, group: GroupView, uid: string) =>
  group.firstPage.requests.filter(request => isNewTo(uid, selectSeenUpTo(state, group.id), request))
    .length;

export const selectUnsavedGroupIds = createSelector(
  [selectGroupIds, (state: RootState) => state.groups.byId],
  (groupIds, byId) => groupIds.filter(groupId => !byId[groupId]),
  { memoizeOptions: { resultEqualityCheck: shallowEqual } },
);
