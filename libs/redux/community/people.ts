import { answerRequest, removeFollower, setBlocked } from '../../domain/community/people';
import { sendReport, type Complaint } from '../../domain/community/report';
import { notify } from '../core/notices';
import { waitUntil } from '../core/tasks';
import type { Thunk } from '../core/types';
import { followLane } from './follows';
import { followReceived } from './followsSlice';
import { peopleApi } from './peopleApi';
import { selectBlocked } from './profile';

/** Reads again whatever is on show about a person, after the server has changed how they stand with the member. */
const refetchAbout =
  (uid: string): Thunk<Promise<unknown>> =>
  dispatch => {
    dispatch(peopleApi.util.invalidateTags(['People', { type: 'Profile', id: uid }]));
    return Promise.all(dispatch(peopleApi.util.getRunningQueriesThunk()));
  };

export const answerFollowRequest =
  (uid: string, accept: boolean): Thunk<Promise<void>> =>
  async (dispatch, _getState, { backend }) => {
    await backend.call(answerRequest, { uid, accept });
    await dispatch(refetchAbout(uid));
  };

export const dismissFollower =
  (uid: string): Thunk<Promise<void>> =>
  async (dispatch, _getState, { backend }) => {
    await backend.call(removeFollower, { uid });
    await dispatch(refetchAbout(uid));
  };

const changeBlock =
  (uid: string, blocked: boolean): Thunk<Promise<void>> =>
  async (dispatch, _getState, { backend }) => {
    await backend.call(setBlocked, { uid, blocked });
    if (blocked) {
      dispatch(followLane.withdraw(uid));
      dispatch(followReceived({ uid, status: 'none' }));
    }
    await dispatch(refetchAbout(uid));
    await dispatch(waitUntil(state => selectBlocked(state, uid) === blocked));
  };

export const blockPerson = (uid: string) => changeBlock(uid, true);

export const unblockPerson = (uid: string) => changeBlock(uid, false);

export const report =
  (complaint: Complaint): Thunk<Promise<void>> =>
  async (dispatch, _getState, { backend }) => {
    await backend.call(sendReport, complaint);
    dispatch(notify({ text: 'community.report.sent', tone: 'success' }));
  };
