import * as endpoints from '../../domain/groups/endpoints';
import type { Group } from '../../domain/groups/group';
import { notify } from '../core/notices';
import { waitUntil } from '../core/tasks';
import type { Thunk } from '../core/types';
import { groupReceived } from './groupsSlice';
import { selectGroup, selectGroupIds } from './selectors';

const entered =
  (group: Group): Thunk<Promise<string>> =>
  async dispatch => {
    await dispatch(waitUntil(state => selectGroupIds(state).includes(group.id)));
    dispatch(groupReceived(group));
    return group.id;
  };

const exited = (groupId: string) => waitUntil(state => !selectGroup(state, groupId));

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
  async (dispatch, _getState, { backend }) => {
    await backend.call(endpoints.renewInviteCode, { groupId });
    dispatch(notify({ text: 'groups.renew.done', tone: 'success' }));
  };

export const removeGroupMember =
  (groupId: string, memberId: string): Thunk<Promise<void>> =>
  (_dispatch, _getState, { backend }) =>
    backend.call(endpoints.removeGroupMember, { groupId, memberId });
