import {
  answerRequest,
  listPeople,
  removeFollower,
  setBlocked,
  type PeopleList,
  type Person,
} from '../../domain/community/people';
import { sendReport, type Complaint } from '../../domain/community/report';
import { notify } from '../noticesSlice';
import { selectMember } from '../practice/member';
import { memberUpdated } from '../practice/practiceSlice';
import type { RootState, Thunk } from '../store';
import { followLane } from './follows';
import { followReceived, pageReceived, peopleFound, personUnlisted } from './peopleSlice';
import { loadProfile, selectProfile } from './profile';

export const selectPeople = (state: RootState, list: PeopleList) => state.people.lists[list];

export const searchPeople =
  (prefix: string): Thunk<Promise<Person[]>> =>
  async (dispatch, _getState, { backend }) => {
    const people = await backend.community.searchPeople(prefix);
    dispatch(peopleFound(people));
    return people;
  };

/** Reads a page, and those after it that are already on show. */
export const loadPeople =
  (list: PeopleList, from: string | null): Thunk<Promise<void>> =>
  async (dispatch, getState, { backend }) => {
    const { people, next } = await backend.call(listPeople, { list, from });
    dispatch(pageReceived({ list, from, people, next }));
    if (next && selectPeople(getState(), list)?.people.some(({ uid }) => uid >= next)) {
      await dispatch(loadPeople(list, next));
    }
  };

/** Shows a change that the server has made. If their profile cannot be read again now, its next visit does it. */
const relationChanged =
  (uid: string, ...listsLeft: PeopleList[]): Thunk<Promise<void>> =>
  async (dispatch, getState) => {
    if (selectProfile(getState(), uid)) {
      await dispatch(loadProfile(uid)).catch(() => {});
    }
    listsLeft.forEach(list => dispatch(personUnlisted({ list, uid })));
  };

export const answerFollowRequest =
  (uid: string, accept: boolean): Thunk<Promise<void>> =>
  async (dispatch, _getState, { backend }) => {
    await backend.call(answerRequest, { uid, accept });
    await dispatch(relationChanged(uid, 'requests'));
  };

export const dismissFollower =
  (uid: string): Thunk<Promise<void>> =>
  async (dispatch, _getState, { backend }) => {
    await backend.call(removeFollower, { uid });
    await dispatch(relationChanged(uid, 'followers'));
  };

const saveBlock =
  (uid: string, blocked: boolean): Thunk<Promise<void>> =>
  async (dispatch, getState, { backend }) => {
    await backend.call(setBlocked, { uid, blocked });
    const others = selectMember(getState()).blockedIds.filter(id => id !== uid);
    dispatch(memberUpdated({ blockedIds: blocked ? [...others, uid] : others }));
  };

export const blockPerson =
  (uid: string): Thunk<Promise<void>> =>
  async dispatch => {
    await dispatch(saveBlock(uid, true));
    dispatch(followLane.withdraw(uid));
    dispatch(followReceived({ uid, status: 'none' }));
    await dispatch(relationChanged(uid, 'followers', 'following', 'requests'));
  };

export const unblockPerson =
  (uid: string): Thunk<Promise<void>> =>
  async dispatch => {
    await dispatch(saveBlock(uid, false));
    await dispatch(relationChanged(uid, 'blocked'));
  };

export const report =
  (complaint: Complaint): Thunk<Promise<void>> =>
  async (dispatch, _getState, { backend }) => {
    await backend.call(sendReport, complaint);
    dispatch(notify({ text: 'community.report.sent', tone: 'success' }));
  };
