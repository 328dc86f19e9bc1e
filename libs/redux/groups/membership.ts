import * as endpoints from '../../domain/groups/endpoints';
import type { GroupView } from '../../domain/groups/group';
import { removeRequest } from '../../domain/requests/endpoints';
import { notify } from '../core/notices';
import { waitUntil } from '../core/tasks';
import type { Thunk } from '../core/types';
import { selectGroup, selectGroupIds } from './selectors';

const entered =
  (group: endpoints.GroupSummary): Thunk<Promise<string>> =>
  async dispatch => {
    await dispatch(waitUntil(state => selectGroupIds(state).includes(group.id)));
    return group.id;
  };

const exited = (groupId: string) => waitUntil(state => !selectGroup(state, groupId));

/** Waits until the open screen's view of a group shows a change. */
const shown = (groupId: string, isChanged: (group: GroupView) => boolean) =>
  waitUntil(state => {
    const group = selectGroup(state, groupId);
    return !group || isChanged(group);
  });

/** Resolves to the group's id. */
export const createGroup =
  (requestId: string, name: string): Thunk<Promise<string>> =>
  async (dispatch, _getState, { backend }) =>
    dispatch(entered(await backend.call(endpoints.createGroup, { requestId, name })));

/** Resolves to the group's id. */
export const joinGroup =
  (code: string): Thunk<Promise<string>> =>
  async (dispatch, _getState, { backend }) =>
    dispatch(entered(await backend.call(endpoints.joinGroup, { code })));

export const leaveGroup =
  (groupId: string): Thunk<Promise<void>> =>
  async (dispatch, _getState, { backend }) => {
    await backend.call(endpoints.leaveGroup, { groupId });
    await dispatch(exited(groupId));
  };

export const deleteGroup =
  (groupId: string): Thunk<Promise<void>> =>
  async (dispatch, _getState, { backend }) => {
    await backend.call(endpoints.deleteGroup, { groupId });
    await dispatch(exited(groupId));
  };

export const renewInviteCode =
  (groupId: string): Thunk<Promise<void>> =>
  async (dispatch, getState, { backend }) => {
    const oldCode = selectGroup(getState(), groupId)?.inviteCode;
    await backend.call(endpoints.renewInviteCode, { groupId });
    await dispatch(shown(groupId, group => group.inviteCode !== oldCode));
    dispatch(notify({ text: 'groups.renew.done', tone: 'success' }));
  };

export const removeGroupMember =
  (groupId: string, memberId: string): Thunk<Promise<void>> =>
  async (dispatch, _getState, { backend }) => {
    await backend.call(endpoints.removeGroupMember, { groupId, memberId });
    await dispatch(shown(groupId, group => !group.roster[memberId]));
  };

export const renameGroup =
  (groupId: string, name: string): Thunk<Promise<void>> =>
  async (dispatch, _getState, { backend }) => {
    await backend.call(endpoints.renameGroup, { groupId, name });
    await dispatch(shown(groupId, group => group.name === name));
  };

export const handOverGroup =
  (groupId: string, memberId: string): Thunk<Promise<void>> =>
  async (dispatch, _getState, { backend }) => {
    await backend.call(endpoints.handOverGroup, { groupId, memberId });
    await dispatch(shown(groupId, group => group.ownerId === memberId));
  };

export const removeGroupRequest =
  (groupId: string, requestId: string): Thunk<Promise<void>> =>
  async (dispatch, _getState, { backend }) => {
    await backend.call(removeRequest, { groupId, requestId });
    await dispatch(
      shown(groupId, group => group.firstPage.requests.every(({ id }) => id !== requestId)),
    );
  };
