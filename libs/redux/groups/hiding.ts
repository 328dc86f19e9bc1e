import { setProgressHidden } from '../../domain/groups/endpoints';
import { sender } from '../core/outbox/sender';
import type { RootState } from '../core/types';
import { hidingLane as lane } from '../member/audience';
import { selectMember } from '../member/selectors';

export const hideProgress = (groupId: string, hidden: boolean) =>
  lane.queue(groupId, { groupId, hidden });

const selectSaved = (state: RootState, groupId: string) =>
  selectMember(state).hiddenGroupIds.includes(groupId);

export const selectProgressHidden = (state: RootState, groupId: string) =>
  lane.selectWaiting(state).find(choice => choice.groupId === groupId)?.hidden ??
  selectSaved(state, groupId);

export const selectHidingPending = (state: RootState, groupId: string) =>
  lane.selectIsPending(state, choice => choice.groupId === groupId);

export const sendHiding = sender(lane, {
  send: ({ payload, madeAt }, { backend }) =>
    backend.call(setProgressHidden, { ...payload, chosenAt: madeAt }),
  isReflected: ({ payload: { groupId, hidden } }, state, isTaken) =>
    !isTaken ||
    selectSaved(state, groupId) === hidden ||
    !selectMember(state).groupIds.includes(groupId),
});
