import { lastChosenAt, pathsOf, withChanges } from '../../domain/choices';
import { requestChangeSchema, withChange, type RequestEdits } from '../../domain/requests/change';
import { saveRequest } from '../../domain/requests/endpoints';
import { blankRequest, isOpen, MAX_OPEN_REQUESTS } from '../../domain/requests/request';
import { unreachable } from '../../ports/errors';
import { readTime } from '../core/clock';
import { createSelector } from '../core/memoize';
import { notify } from '../core/notices';
import { outboxLane } from '../core/outbox/lane';
import { sender } from '../core/outbox/sender';
import type { RootState, Thunk } from '../core/types';
import { selectMember } from '../member/selectors';
import { requestsReceived } from './listSlice';

const lane = outboxLane('prayerRequest', { schema: requestChangeSchema });

/** The member's requests, deleted ones included, with unsent changes laid over them. */
export const selectOwnRequests = createSelector(
  [
    (state: RootState) => state.prayerList.byId,
    lane.selectEntries,
    (state: RootState) => selectMember(state).groupIds,
    (_state: RootState, uid: string) => uid,
  ],
  (saved, entries, groupIds, uid) => {
    const byId = { ...saved };
    for (const { payload: change, madeAt } of entries) {
      const before = byId[change.id] ?? blankRequest(change.id, uid, change.createdAt);
      byId[change.id] = withChange(before, change, groupIds, madeAt);
    }
    return Object.values(byId);
  },
);

/** Newest first. */
export const selectPrayerList = createSelector([selectOwnRequests], requests =>
  requests.filter(request => request.text).sort((a, b) => b.createdAt - a.createdAt),
);

export const selectListKnown = (state: RootState) => state.prayerList.heardUpTo !== null;

export const selectListFull = (state: RootState, uid: string) =>
  selectPrayerList(state, uid).filter(isOpen).length >= MAX_OPEN_REQUESTS;

export const selectRequestPending = (state: RootState, id: string) =>
  lane.selectIsPending(state, change => change.id === id);

/** Adds a request or changes one. Changes that are still unsent merge, so only their outcome is sent. */
export const editRequest =
  (id: string, edits: RequestEdits): Thunk =>
  (dispatch, getState) => {
    const now = dispatch(readTime());
    const waiting = lane.selectWaiting(getState()).find(change => change.id === id);
    const paths = pathsOf(edits);
    const seen = { ...getState().prayerList.byId[id]?.chosenAt, ...waiting?.chosenAt };
    const madeAt = Math.max(now, lastChosenAt(seen, Object.keys(seen), now) + 1);
    const earlier = { ...waiting?.edits, ...(edits.withdrawn && { sharing: {} }) };
    dispatch(
      lane.queue(id, {
        id,
        createdAt: waiting?.createdAt ?? now,
        edits: edits.deleted ? edits : withChanges(earlier, edits),
        chosenAt: {
          ...waiting?.chosenAt,
          ...Object.fromEntries(paths.map(path => [path, madeAt])),
        },
      }),
    );
  };

export const deleteRequest = (id: string) => editRequest(id, { deleted: true });

export const withdrawRequest = (id: string) => editRequest(id, { withdrawn: true });

export const reopenRequest =
  (id: string): Thunk =>
  (dispatch, getState, { account }) => {
    const isFull = (state: RootState) => selectListFull(state, account.uid);
    if (isFull(getState())) {
      dispatch(notify({ text: 'requests.full.body', tone: 'error', whileTrue: isFull }));
    } else {
      dispatch(editRequest(id, { answer: null }));
    }
  };

export const sendRequestChange = sender(lane, {
  async send({ payload }, { backend, dispatch }) {
    dispatch(requestsReceived([await backend.call(saveRequest, payload)]));
  },
  isUrgent: ({ edits: { deleted, withdrawn, sharing = {} } }) =>
    deleted ?? withdrawn ?? Object.values(sharing).includes(false),
  redate(change, shift, _state, checkedAt) {
    // A merged change may hold times from before the clock went wrong, which must stay.
    const corrected = (at: number) => (at + shift < checkedAt ? at : at + shift);
    const stamps = Object.entries(change.chosenAt).map(([path, at]) => [path, corrected(at)]);
    return {
      ...change,
      createdAt: corrected(change.createdAt),
      chosenAt: Object.fromEntries(stamps),
    };
  },
  onRefused({ edits }, reason) {
    if (reason === 'listFull' && edits.text) {
      // Another phone filled the list first. The words wait here until there is room.
      throw unreachable(reason);
    }
    return { text: 'common.changeRefused' };
  },
});
